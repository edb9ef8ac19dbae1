import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PhoneFrame} from '../../../components/graphics/PhoneFrame';
import {PhonePreview} from '../../../components/graphics/PhonePreview';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {DEFAULT_SETTINGS} from '../../../constants/settings';
import {useTranslator} from '../../../context/TranslatorContext';
import {clamp} from '../../../utils/clamp';

// The height that the header, the text and the buttons of a step need.
const RESERVED_HEIGHT = 530;
const PHONE_HEIGHT = {min: 110, max: 280};
const ILLUSTRATED_COVERAGE_PCT = 42;

function OverlayIllustration({height}) {
  return <PhonePreview height={height} settings={DEFAULT_SETTINGS} />;
}

/** The dot over one app, and absent from an exempt one. */
function UsageAccessIllustration({height}) {
  return (
    <View className="flex-row gap-5">
      <OverlayIllustration height={height} />
      <PhoneFrame height={height}>
        <View className="absolute inset-0 items-center justify-center">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-successSurface">
            <Icon name="check" color="success" />
          </View>
        </View>
      </PhoneFrame>
    </View>
  );
}

function NotificationIllustration() {
  const {t, formatPercent, formatMinutes} = useTranslator();
  return (
    <View className="w-full max-w-72 flex-row gap-3 rounded-card bg-surfaceMuted p-4">
      <SunDisc size={36} coverage={ILLUSTRATED_COVERAGE_PCT / 100} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={1}>
          {t('notification.running', {percent: formatPercent(ILLUSTRATED_COVERAGE_PCT)})}
        </AppText>
        <AppText variant="control" color="primary" maxFontSizeMultiplier={1} className="mt-1">
          {t('pause.start', {duration: formatMinutes(DEFAULT_SETTINGS.pauseLenMin)})}
        </AppText>
      </View>
    </View>
  );
}

const ILLUSTRATIONS = {
  overlay: OverlayIllustration,
  usageAccess: UsageAccessIllustration,
  notifications: NotificationIllustration,
};

export function PermissionIllustration({permissionName}) {
  const {height: windowHeight} = useWindowDimensions();
  const height = clamp(windowHeight - RESERVED_HEIGHT, PHONE_HEIGHT.min, PHONE_HEIGHT.max);
  const Illustration = ILLUSTRATIONS[permissionName];
  return (
    <HeroCard className="p-5">
      <View aria-hidden className="items-center justify-center" style={{height}}>
        <Illustration height={height} />
      </View>
    </HeroCard>
  );
}
