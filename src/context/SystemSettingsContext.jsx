import {createContext, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../components/BottomSheet';
import {Button} from '../components/Button';
import {useServices} from './ServicesContext';

const SystemSettingsContext = createContext(null);

/** Gives directions when the phone has no screen for the requested system setting. */
export function SystemSettingsProvider({children}) {
  const {t} = useTranslation();
  const {system} = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  async function openSystemSettings(target) {
    const isOpened = await system.openSettings(target);
    if (!isOpened) setIsSheetVisible(true);
  }

  return (
    <SystemSettingsContext value={openSystemSettings}>
      {children}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('permissions.noScreenTitle')}
        body={t('permissions.noScreenBody')}
        onClose={closeSheet}
      >
        <Button label={t('common.done')} onPress={closeSheet} />
      </BottomSheet>
    </SystemSettingsContext>
  );
}

export function useOpenSystemSettings() {
  return useContext(SystemSettingsContext);
}
