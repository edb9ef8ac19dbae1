import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';

export function RuleLimitSheet({refusedApp, onSeePro, onClose}) {
  const {t} = useTranslation();
  if (refusedApp === null) return null;
  return (
    <BottomSheet
      isVisible
      title={t('apps.proTitle')}
      body={t('apps.limitBody', {label: refusedApp.label})}
      onClose={onClose}
    >
      <Button icon="star" label={t('common.seePro')} onPress={onSeePro} />
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </BottomSheet>
  );
}
