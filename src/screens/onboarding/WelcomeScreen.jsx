import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FooterLayout} from '../../components/FooterLayout';
import {SunPhotograph} from '../../components/graphics/SunPhotograph';
import {Screen} from '../../components/Screen';
import {SunCredit} from '../../components/SunCredit';
import {GUTTER} from '../../constants/theme';

const MAX_SUN_SIZE = 420;
const SUN_HEIGHT_RATIO = 0.42;
const COVERAGE = {min: 0.12, max: 0.92, reducedMotion: 0.6};
const GROWTH_DURATION_MS = 4500;

function useLoopingCoverage() {
  const isMotionReduced = useReducedMotion();
  const coverage = useSharedValue(isMotionReduced ? COVERAGE.reducedMotion : COVERAGE.min);
  useEffect(() => {
    if (isMotionReduced) return;
    const options = {duration: GROWTH_DURATION_MS, easing: Easing.inOut(Easing.quad)};
    coverage.set(withRepeat(withTiming(COVERAGE.max, options), -1, true));
  }, [coverage, isMotionReduced]);
  return coverage;
}

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const {width, height} = useSafeAreaFrame();
  const coverage = useLoopingCoverage();
  const sunSize = Math.min(MAX_SUN_SIZE, width - 2 * GUTTER, height * SUN_HEIGHT_RATIO);
  const footer = (
    <>
      <Button
        label={t('welcome.action')}
        onPress={() => navigation.navigate('PermissionStep', {stepIndex: 0})}
      />
      <AppText variant="caption" color="textMuted" className="mt-1 text-center">
        {t('welcome.privacy')}
      </AppText>
      <SunCredit />
    </>
  );

  return (
    <Screen isNight>
      <FooterLayout footer={footer}>
        <View className="grow justify-center">
          <SunPhotograph size={sunSize} coverage={coverage} label={t('welcome.illustration')} />
        </View>
        <View className="gap-3 px-2 pb-2">
          <AppText role="heading" variant="headline">
            {t('welcome.title')}
          </AppText>
          <AppText variant="lead" color="textMuted">
            {t('welcome.body')}
          </AppText>
        </View>
      </FooterLayout>
    </Screen>
  );
}
