import {useWindowDimensions, View} from 'react-native';
import {Circle, Path, Rect} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {PhoneFrame} from '../../../components/graphics/PhoneFrame';
import {PhonePreview} from '../../../components/graphics/PhonePreview';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {HeroCard} from '../../../components/HeroCard';
import {DEFAULT_SETTINGS} from '../../../constants/settings';
import {ILLUSTRATION_COLORS} from '../../../constants/theme';
import {useTranslator} from '../../../context/TranslatorContext';
import {clamp} from '../../../utils/clamp';

// The height that the header, the text and the buttons of a step need.
const RESERVED_HEIGHT = 550;
const PHONE_HEIGHT = {min: 100, max: 310};
const ILLUSTRATED_COVERAGE_PCT = 42;

function OverlayIllustration({height}) {
  return <PhonePreview height={height} settings={DEFAULT_SETTINGS} />;
}

function MapContent() {
  const {land, water, road, route} = ILLUSTRATION_COLORS.map;
  return (
    <>
      <Rect width="90" height="190" fill={land} />
      <Path d="M52 0h38v46C70 44 54 26 52 0zM0 164c18-2 34 8 40 26H0z" fill={water} />
      <Path d="M24 0v160M66 52v138M0 58h90M0 100h90M0 142h90" stroke={road} strokeWidth="6" />
      <Path
        d="M24 142v-42h42V58"
        fill="none"
        stroke={route}
        strokeWidth="4"
        strokeLinejoin="round"
      />
      <Circle cx="24" cy="142" r="5" fill={route} stroke={road} strokeWidth="2" />
      <Circle cx="66" cy="58" r="4" fill={road} stroke={route} strokeWidth="3" />
    </>
  );
}

/** The dot over one app, and absent from an exempt map. */
function UsageAccessIllustration({height}) {
  return (
    <View className="flex-row gap-5">
      <OverlayIllustration height={height} />
      <PhoneFrame height={height} content={<MapContent />} />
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
    <HeroCard className="p-3.5">
      <View aria-hidden className="items-center justify-center" style={{height}}>
        <Illustration height={height} />
      </View>
    </HeroCard>
  );
}
