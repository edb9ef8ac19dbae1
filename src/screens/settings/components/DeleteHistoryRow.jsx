import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {LinkRow} from '../../../components/LinkRow';
import {useServices} from '../../../context/ServicesContext';

export function DeleteHistoryRow() {
  const {t} = useTranslation();
  const {history} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [wasDeleted, setWasDeleted] = useState(false);
  useFocusEffect(useCallback(() => setWasDeleted(false), []));

  function deleteHistory() {
    history.deleteHistory();
    setWasDeleted(true);
  }

  return (
    <>
      <LinkRow
        icon="delete"
        title={t('settings.deleteHistory')}
        subtitle={wasDeleted && t('settings.deleted')}
        aria-live="polite"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('settings.deleteTitle')}
        body={t('settings.deleteBody')}
        confirmLabel={t('settings.deleteConfirm')}
        onConfirm={deleteHistory}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
