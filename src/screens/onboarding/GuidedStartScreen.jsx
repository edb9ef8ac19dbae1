import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FooterLayout} from '../../components/FooterLayout';
import {PacePreview} from '../../components/PacePreview';
import {PermissionBanner} from '../../components/PermissionBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {PERMISSIONS} from '../../constants/permissions';
import {SETTING_OPTIONS} from '../../constants/settings';
import {useIsPro, usePermissions, useServices, useSettings} from '../../context/ServicesContext';
import {getRuleLimit} from '../../engine/freeLimits';
import {useLaunchableApps} from '../../hooks/useLaunchableApps';
import {NavigationAppPicker} from './components/NavigationAppPicker';

const PRESET_PACE_NAMES = SETTING_OPTIONS.pace.filter(pace => pace !== 'custom');

/** Nothing is stored until Start. Skip starts with the defaults and no exempt app. */
export function GuidedStartScreen() {
  const {t} = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const permissions = usePermissions();
  const ruleLimit = getRuleLimit(useIsPro());
  const {apps, hasFailed} = useLaunchableApps();
  const [pace, setPace] = useState(settings.pace);
  const [editedApps, setEditedApps] = useState(null);

  const navigationApps = apps?.filter(app => app.isNavigation) ?? [];
  const selectedApps = editedApps ?? navigationApps.slice(0, ruleLimit);
  const isLoadingApps = permissions.usageAccess && apps === null && !hasFailed;
  const hasNavigationApps = navigationApps.length > 0;

  function startDot(changes) {
    services.settings.updateSettings({...changes, enabled: true, isOnboardingComplete: true});
  }

  function startWithChoices() {
    if (permissions.usageAccess) {
      selectedApps.forEach(app => services.appRules.addRule({...app, kind: 'exempt'}));
    }
    startDot({pace});
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.start')}
        disabled={!permissions.overlay}
        isBusy={isLoadingApps}
        onPress={startWithChoices}
      />
      <Button
        isCompact
        variant="text"
        label={t('onboarding.startWithDefaults')}
        disabled={!permissions.overlay}
        onPress={() => startDot({})}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('onboarding.guidedTitle')} />
      <FooterLayout footer={footer}>
        {!permissions.overlay && <PermissionBanner permissionName="overlay" />}
        <PacePreview settings={{...settings, pace}} />
        <SegmentedControl
          label={t('pace.section')}
          options={PRESET_PACE_NAMES.map(value => ({value, label: t(`pace.names.${value}`)}))}
          value={pace}
          onChange={setPace}
        />
        {permissions.usageAccess && hasNavigationApps && (
          <NavigationAppPicker
            apps={navigationApps}
            selectedApps={selectedApps}
            limit={ruleLimit}
            onChange={setEditedApps}
          />
        )}
        {PERMISSIONS.filter(({name, isRequired}) => !isRequired && !permissions[name]).map(
          ({name}) => (
            <PermissionBanner
              key={name}
              permissionName={name}
              buttonVariant="secondary"
              body={
                name === 'usageAccess' && hasNavigationApps
                  ? t('onboarding.navigationNeedsAccess')
                  : null
              }
            />
          ),
        )}
        <AppText variant="caption" color="textMuted" className="text-center">
          {t('onboarding.guidedBody')}
        </AppText>
      </FooterLayout>
    </Screen>
  );
}
