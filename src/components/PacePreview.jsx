import {useMemo} from 'react';
import {View} from 'react-native';
import {useTranslator} from '../context/TranslatorContext';
import {forecastPace} from '../engine/forecast';
import {getPace} from '../engine/pace';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {PaceCurve} from './graphics/PaceCurve';
import {PhonePreview} from './graphics/PhonePreview';
import {HeroCard} from './HeroCard';

const CURVE_SAMPLE_COUNT = 24;
const PHONE_HEIGHT = 168;
// The card is pinned above the controls, so its text must leave room for them.
const MAX_FONT_SCALE = 1.3;

/** The dot at full size on a phone, beside its pace in words and, where it fits, as a curve. */
export function PacePreview({settings}) {
  const {t, formatMinutes, formatPercent} = useTranslator();
  const isLargeText = useIsLargeText();
  const {growMin, clearMin} = getPace(settings);
  const forecast = useMemo(
    () => forecastPace({growMin, clearMin}, CURVE_SAMPLE_COUNT),
    [growMin, clearMin],
  );
  const previewLabel = t('pace.preview', {
    style: t(`pace.styles.${settings.style}`),
    size: formatPercent(settings.maxSizePct),
    position: t(`pace.anchors.${settings.anchor}`),
  });

  return (
    <HeroCard className="flex-row items-center gap-4 px-4 py-3.5">
      <View accessible role="img" aria-label={previewLabel}>
        <PhonePreview height={PHONE_HEIGHT} settings={settings} />
      </View>
      {/* The height is fixed, so that text that wraps during a drag does not move the slider. */}
      <View className="flex-1 justify-center" style={{height: PHONE_HEIGHT}}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('pace.fullIn', {duration: formatMinutes(forecast.totalityMin)})}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('pace.clearIn', {duration: formatMinutes(clearMin)})}
        </AppText>
        {!isLargeText && <PaceCurve forecast={forecast} />}
      </View>
    </HeroCard>
  );
}
