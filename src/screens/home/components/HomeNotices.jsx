import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../../components/Banner';
import {PermissionBanner} from '../../../components/PermissionBanner';
import {SECONDS_PER_MINUTE} from '../../../constants/time';
import {
  useEngine,
  usePermissions,
  useServices,
  useSettings,
} from '../../../context/ServicesContext';
import {useOpenSystemSettings} from '../../../context/SystemSettingsContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {getCoveragePct} from '../../../utils/getCoveragePct';

export function InterruptionNotice() {
  const {t, formatDuration} = useTranslator();
  const {engine} = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const interruptionSec = useEngine(snapshot => snapshot.interruptionSec);
  if (interruptionSec === null) return null;
  return (
    <Banner
      isStacked
      icon="battery"
      title={t('home.interruptionTitle')}
      body={t('home.interruptionBody', {duration: formatDuration(interruptionSec)})}
      action={{label: t('permissions.battery.title'), onPress: () => openSystemSettings('battery')}}
      onDismiss={() => engine.dismissInterruption()}
    />
  );
}

/** Explains why the app rules show the dot everywhere, or nowhere. */
export function AppRuleNotice() {
  const {t} = useTranslator();
  const navigation = useNavigation();
  const {usageAccess} = usePermissions();
  const isOnlyMode = useSettings().appMode === 'only';
  const hasRules = useEngine(({config}) => config.rulePackageIds.length > 0);

  if (!usageAccess && (hasRules || isOnlyMode)) {
    return <PermissionBanner permissionName="usageAccess" title={t('home.usageAccessTitle')} />;
  }
  if (!isOnlyMode || hasRules) return null;
  return (
    <Banner
      icon="apps"
      title={t('home.noChosenAppsTitle')}
      body={t('home.noChosenAppsBody')}
      isStacked
      action={{label: t('home.chooseApps'), onPress: () => navigation.navigate('Apps')}}
    />
  );
}

export function NotificationNotice() {
  const {t} = useTranslator();
  const {notifications} = usePermissions();
  if (notifications) return null;
  return <PermissionBanner permissionName="notifications" title={t('home.notificationsTitle')} />;
}

export function RecoveryNotice() {
  const {t, formatDuration, formatPercent} = useTranslator();
  const lastBreak = useEngine(snapshot => snapshot.lastBreak);
  if (lastBreak === null) return null;

  const {breakSec, coverageBefore, coverageAfter} = lastBreak;
  const isVisibleChange = getCoveragePct(coverageAfter) < getCoveragePct(coverageBefore);
  if (breakSec < SECONDS_PER_MINUTE || !isVisibleChange) return null;
  const title = t('home.recovery', {
    duration: formatDuration(breakSec),
    percent: formatPercent(getCoveragePct(1 - coverageAfter / coverageBefore)),
  });
  return <Banner icon="break" color="success" title={title} />;
}
