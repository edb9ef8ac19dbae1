import {useTranslation} from 'react-i18next';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

export function ConfirmationSheet({confirmLabel, onConfirm, onClose, ...sheetProps}) {
  const {t} = useTranslation();

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <Button label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
