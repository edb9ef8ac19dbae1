import {Button} from '../../../components/Button';
import {useEngine, useServices, useSettings} from '../../../context/ServicesContext';
import {useOpenSystemSettings} from '../../../context/SystemSettingsContext';
import {useTranslator} from '../../../context/TranslatorContext';

function PauseButton({isPaused}) {
  const {t, formatPauseAction} = useTranslator();
  const {engine} = useServices();
  const {pauseLenMin} = useSettings();
  const remainingPauseCount = useEngine(snapshot => snapshot.remainingPauseCount);
  const hasPauses = remainingPauseCount > 0;
  return (
    <Button
      variant="secondary"
      icon={isPaused && hasPauses ? 'plus' : 'pause'}
      label={formatPauseAction({isPaused, remainingPauseCount, pauseLenMin})}
      detail={hasPauses && t('pause.left', {count: remainingPauseCount})}
      disabled={!hasPauses}
      onPress={() => engine.startPause()}
    />
  );
}

export function HeroActions({status}) {
  const {t} = useTranslator();
  const {engine, settings} = useServices();
  const openSystemSettings = useOpenSystemSettings();

  switch (status) {
    case 'off':
      return (
        <Button
          icon="play"
          label={t('onboarding.start')}
          onPress={() => settings.updateSettings({enabled: true})}
        />
      );
    case 'permissionNeeded':
      return <Button label={t('common.fix')} onPress={() => openSystemSettings('overlay')} />;
    case 'serviceStopped':
      return (
        <>
          <Button label={t('common.fix')} onPress={() => engine.restartEngine()} />
          <Button
            variant="secondary"
            label={t('permissions.battery.title')}
            onPress={() => openSystemSettings('battery')}
          />
        </>
      );
    // Resume comes second, so that a double tap on Pause does not spend a pause for nothing.
    case 'paused':
      return (
        <>
          <PauseButton isPaused />
          <Button icon="play" label={t('pause.resume')} onPress={() => engine.endPause()} />
        </>
      );
    default:
      return <PauseButton isPaused={false} />;
  }
}
