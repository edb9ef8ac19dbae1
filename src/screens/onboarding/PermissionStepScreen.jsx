import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {FooterLayout} from '../../components/FooterLayout';
import {Screen} from '../../components/Screen';
import {PERMISSIONS} from '../../constants/permissions';
import {usePermissions} from '../../context/ServicesContext';
import {useOpenSystemSettings} from '../../context/SystemSettingsContext';
import {PermissionGuidance} from './components/PermissionGuidance';
import {PermissionIllustration} from './components/PermissionIllustration';
import {StepHeader} from './components/StepHeader';

function StepActions({permission, isGranted, onGrant, onNext}) {
  const {t} = useTranslation();
  if (isGranted) return <Button label={t('onboarding.next')} onPress={onNext} />;
  if (permission.isRequired) {
    return (
      <>
        <Button label={t('common.grant')} onPress={onGrant} />
        <Button label={t('onboarding.start')} disabled />
      </>
    );
  }
  return (
    <>
      <AppText variant="caption" color="textMuted" className="px-2 pb-1 text-center">
        {t(`permissions.${permission.name}.consequence`)}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label={t('common.skip')} className="grow" onPress={onNext} />
        <Button label={t('common.grant')} className="grow-[3]" onPress={onGrant} />
      </View>
    </>
  );
}

/** Each step is pushed on the stack, so the back gesture returns to the previous one. */
export function PermissionStepScreen({navigation, route}) {
  const {t} = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const [wasRequested, setWasRequested] = useState(false);
  const {stepIndex} = route.params;
  const permission = PERMISSIONS[stepIndex];
  const isGranted = usePermissions()[permission.name];
  const wasDeclined = wasRequested && !isGranted;

  async function requestPermission() {
    await openSystemSettings(permission.name);
    setWasRequested(true);
  }

  function openNextStep() {
    if (stepIndex === PERMISSIONS.length - 1) navigation.navigate('GuidedStart');
    else navigation.navigate('PermissionStep', {stepIndex: stepIndex + 1});
  }

  const stepLabel = t(`onboarding.${permission.isRequired ? 'requiredStep' : 'optionalStep'}`, {
    step: stepIndex + 1,
    total: PERMISSIONS.length,
  });
  const footer = (
    <StepActions
      permission={permission}
      isGranted={isGranted}
      onGrant={requestPermission}
      onNext={openNextStep}
    />
  );

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} />
      <FooterLayout footer={footer}>
        <PermissionIllustration permissionName={permission.name} />
        <View className="gap-2 px-1 py-1">
          <Badge label={stepLabel} className="self-start" />
          <AppText role="heading" variant="title">
            {t(`permissions.${permission.name}.title`)}
          </AppText>
          <AppText variant="lead" color="textMuted">
            {t(`permissions.${permission.name}.reason`)}
          </AppText>
        </View>
        <PermissionGuidance
          permission={permission}
          isGranted={isGranted}
          wasDeclined={wasDeclined}
        />
      </FooterLayout>
    </Screen>
  );
}
