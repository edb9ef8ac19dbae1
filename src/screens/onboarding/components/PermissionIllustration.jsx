import {View} from 'react-native';
import {Circle, Path, Rect} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {PhoneFrame} from '../../../components/graphics/PhoneFrame';
import {PhonePreview} from '../../../components/graphics/PhonePreview';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {HeroCard} from '../../../components/HeroCard';
import {DEFAULT_SETTINGS} from '../../../constants/settings';
import {ILLUSTRATION_COLORS, THEMES} from '../../../constants/theme';
import {useTranslator} from '../../../context/TranslatorContext';
import {useLayoutSize} from '../../../hooks/useLayoutSize';

const MIN_CARD_HEIGHT = 120;
const PHONE_HEIGHT_RATIO = 0.82;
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

function NotificationCard() {
  const {t, formatPercent, formatMinutes} = useTranslator();
  return (
    <View
      className="w-64 flex-row gap-3 rounded-card border border-controlBorder bg-control p-3.5"
      style={THEMES.dark.floatingShadow}
    >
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

function NotificationIllustration({height}) {
  return (
    <View className="w-full items-center">
      <PhoneFrame height={height} />
      <View className="absolute inset-0 items-center">
        <View className="grow" />
        <NotificationCard />
        <View className="grow-[4]" />
      </View>
    </View>
  );
}

const ILLUSTRATIONS = {
  overlay: OverlayIllustration,
  usageAccess: UsageAccessIllustration,
  notifications: NotificationIllustration,
};

/** Fills the height that the step's text leaves free, and is omitted where that is too little. */
export function PermissionIllustration({permissionName}) {
  const [{width, height}, onLayout] = useLayoutSize();
  const Illustration = ILLUSTRATIONS[permissionName];
  return (
    <View
      aria-hidden
      testID="permissionIllustration"
      className="max-h-[560px] grow"
      onLayout={onLayout}
    >
      {height >= MIN_CARD_HEIGHT && (
        // Absolute, so that the card does not add to the height that it is sized from.
        <View className="absolute inset-0">
          <HeroCard isFilling className="items-center justify-center">
            <Illustration height={Math.min(width, height) * PHONE_HEIGHT_RATIO} />
          </HeroCard>
        </View>
      )}
    </View>
  );
}
