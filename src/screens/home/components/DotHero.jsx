import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {SunPhotograph} from '../../../components/graphics/SunPhotograph';
import {HeroCard} from '../../../components/HeroCard';
import {SunCredit} from '../../../components/SunCredit';
import {SwitchTrack} from '../../../components/SwitchTrack';
import {Touchable} from '../../../components/Touchable';
import {ANIMATION_DURATION_MS} from '../../../constants/theme';
import {useEngine, useServices, useSettings} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {useEasedValue} from '../../../hooks/useEasedValue';
import {useIsShortLandscape} from '../../../hooks/useIsShortLandscape';
import {clamp} from '../../../utils/clamp';
import {selectDisplayedStatus, selectReadoutState, selectSunState} from '../selectHeroState';
import {HeroActions} from './HeroActions';

const SUN_HEIGHT_RATIO = 0.29;
const SUN_SIZE = {min: 160, max: 300};
const HELD_DOT_OPACITY = 0.55;

function StatusSwitch({status}) {
  const {t} = useTranslator();
  const {updateSettings} = useServices().settings;
  const {enabled} = useSettings();
  return (
    <View className="flex-row items-center gap-2">
      <View
        className={`h-2 w-2 rounded-full ${status === 'active' ? 'bg-success' : 'bg-outline'}`}
      />
      <AppText variant="label" accessibilityLiveRegion="polite" className="flex-1">
        {t(`status.${status}`)}
      </AppText>
      <Touchable
        role="switch"
        aria-label={t('home.switchLabel')}
        aria-checked={enabled}
        onPress={() => updateSettings({enabled: !enabled})}
        className="h-12 justify-center"
      >
        <SwitchTrack isOn={enabled} />
      </Touchable>
    </View>
  );
}

function HeroSun() {
  const {t, formatPercent} = useTranslator();
  const {height} = useWindowDimensions();
  const {status, coveragePct, coverageBeforeBreak} = useEngine(selectSunState);
  const coverage = useEasedValue(coveragePct / 100, {
    durationMs: ANIMATION_DURATION_MS.dot,
    initialValue: coverageBeforeBreak,
  });
  return (
    <SunPhotograph
      size={clamp(height * SUN_HEIGHT_RATIO, SUN_SIZE.min, SUN_SIZE.max)}
      coverage={coverage}
      dotOpacity={status === 'active' ? 1 : HELD_DOT_OPACITY}
      label={t('home.preview', {percent: formatPercent(coveragePct)})}
    />
  );
}

function DotReadout() {
  const {t, formatCountdown, formatMinutes, formatPercent, formatTimeOfDay} = useTranslator();
  const {anchor, pace} = useSettings();
  const hero = useEngine(selectReadoutState);

  const isPaused = hero.status === 'paused';
  const percent = formatPercent(hero.coveragePct);
  const time = formatCountdown(hero.countdownSec);
  const detail = t(`home.detail.${hero.detailName}`, {
    percent,
    time,
    duration: formatMinutes(hero.durationMin),
    pace: t(`pace.names.${pace}`),
    position: t(`pace.anchors.${anchor}`),
  });

  return (
    <View className="items-center gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
        <AppText variant="display" isCounter>
          {isPaused ? time : percent}
        </AppText>
        <AppText color="textMuted" className="shrink text-center">
          {t(isPaused ? 'home.pauseLabel' : 'home.coverageLabel')}
        </AppText>
      </View>
      <AppText color="textMuted" isCounter className="text-center">
        {detail}
      </AppText>
      {hero.bedtimeEnd !== null && (
        <Badge
          icon="bedtime"
          label={t('home.bedtime', {time: formatTimeOfDay(hero.bedtimeEnd)})}
          className="mt-1.5"
        />
      )}
    </View>
  );
}

export function DotHero() {
  const status = useEngine(selectDisplayedStatus);
  const isShortLandscape = useIsShortLandscape();
  if (isShortLandscape) {
    return (
      <HeroCard className="flex-row items-center gap-4 px-4 pb-3 pt-1">
        <View className="w-60">
          <HeroSun />
          <SunCredit />
        </View>
        <View className="flex-1 gap-2">
          <StatusSwitch status={status} />
          <DotReadout />
          <HeroActions status={status} />
        </View>
      </HeroCard>
    );
  }
  return (
    <HeroCard className="gap-3 px-4 pb-3 pt-2">
      <StatusSwitch status={status} />
      <View className="pointer-events-none -mb-3 -mt-6">
        <HeroSun />
      </View>
      <DotReadout />
      <HeroActions status={status} />
      <SunCredit />
    </HeroCard>
  );
}
