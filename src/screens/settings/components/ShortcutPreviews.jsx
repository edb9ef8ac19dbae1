import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {GoalRing} from '../../../components/graphics/GoalRing';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {useEngine} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {createWidgetView} from '../../../views/widgetView';

/** The widget with today's real figures. */
export function WidgetPreview() {
  const translator = useTranslator();
  const view = useEngine(snapshot => createWidgetView(snapshot, translator));
  return (
    <HeroCard className="items-center p-5">
      <View
        accessible
        aria-label={view.contentDescription}
        className="flex-row items-center gap-4 rounded-card bg-surface p-3.5 pr-6"
      >
        <GoalRing
          size={80}
          progress={view.goalProgress ?? 0}
          overflowProgress={view.overflowProgress}
        >
          <SunDisc size={54} coverage={view.coverage} />
        </GoalRing>
        <View className="shrink">
          <AppText variant="caption" color="textMuted">
            {view.title}
          </AppText>
          <AppText variant="header">{view.screenTimeText}</AppText>
          <AppText variant="caption" color="textMuted">
            {view.goalText}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {view.coverageText}
          </AppText>
        </View>
      </View>
    </HeroCard>
  );
}

export function TilePreview() {
  const {t} = useTranslator();
  return (
    <HeroCard className="items-center p-5">
      <View
        aria-hidden
        className="min-w-40 flex-row items-center gap-3 rounded-card bg-primary p-4"
      >
        <Icon name="dot" color="onPrimary" size={22} />
        <View>
          <AppText variant="label" color="onPrimary">
            {t('tile.active')}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {t('common.appName')}
          </AppText>
        </View>
      </View>
    </HeroCard>
  );
}
