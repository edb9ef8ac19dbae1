import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {ProBanner} from '../../components/ProBanner';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {SliderRow} from '../../components/SliderRow';
import {useEngine, useIsPro} from '../../context/ServicesContext';
import {useTranslator} from '../../context/TranslatorContext';
import {isSettingReadOnly} from '../../engine/freeLimits';
import {useSettingsDraft} from '../../hooks/useSettingsDraft';

// Beyond this count the markers shrink, so that they stay on one line and the sliders do not move.
const MAX_LARGE_MARKER_COUNT = 5;

function AllowanceCard() {
  const {t} = useTranslator();
  const remainingPauseCount = useEngine(snapshot => snapshot.remainingPauseCount);
  const pausesPerDay = useEngine(({config}) => config.settings.pausesPerDay);
  const isLarge = pausesPerDay <= MAX_LARGE_MARKER_COUNT;
  return (
    <HeroCard className="items-center gap-1 p-6">
      <View className={`mb-3 h-12 w-full flex-row justify-center ${isLarge ? 'gap-2' : 'gap-1'}`}>
        {Array.from({length: pausesPerDay}, (_, index) => {
          const isAvailable = index < remainingPauseCount;
          return (
            <View
              key={index}
              className={`flex-1 items-center justify-center rounded-full ${isLarge ? 'max-w-12' : 'max-w-4'} ${isAvailable ? 'bg-primary' : 'border border-outline'}`}
            >
              {isLarge && <Icon name="pause" color={isAvailable ? 'onPrimary' : 'outline'} />}
            </View>
          );
        })}
      </View>
      <AppText variant="header" className="text-center">
        {remainingPauseCount === 0
          ? t('pause.noneLeft')
          : t('pause.leftToday', {count: remainingPauseCount})}
      </AppText>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('pauseRules.resetHint')}
      </AppText>
    </HeroCard>
  );
}

function ReadOnlyRow({label, valueText}) {
  const {t} = useTranslator();
  const navigation = useNavigation();
  return (
    <Row
      title={label}
      aria-label={t('common.locked', {label: `${label}, ${valueText}`})}
      onPress={() => navigation.navigate('Pro')}
    >
      <AppText color="textMuted">{valueText}</AppText>
      <Icon name="lock" color="textMuted" size={12} />
    </Row>
  );
}

export function PauseRulesScreen() {
  const {t, formatMinutes} = useTranslator();
  const {settings, bindSetting} = useSettingsDraft();
  const isReadOnly = isSettingReadOnly('pausesPerDay', useIsPro());
  const RuleRow = isReadOnly ? ReadOnlyRow : SliderRow;
  return (
    <Screen>
      <ScreenHeader title={t('pauseRules.title')} />
      <ScrollContent>
        <AllowanceCard />
        <RowGroup>
          <RuleRow
            label={t('pauseRules.perDay')}
            valueText={String(settings.pausesPerDay)}
            {...bindSetting('pausesPerDay')}
          />
          <RuleRow
            label={t('pauseRules.length')}
            valueText={formatMinutes(settings.pauseLenMin)}
            {...bindSetting('pauseLenMin')}
          />
        </RowGroup>
        {isReadOnly && (
          <ProBanner title={t('pauseRules.proTitle')} body={t('pauseRules.proBody')} />
        )}
        <RowGroup>
          <Row
            icon="pause"
            title={t('pauseRules.explanationTitle')}
            subtitle={t('pauseRules.explanationBody')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
