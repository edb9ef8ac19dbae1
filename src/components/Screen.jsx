import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useServices, useSnapshot} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {Banner} from './Banner';
import {ScreenFrame} from './ScreenFrame';

function WriteFailureBanner() {
  const {t} = useTranslation();
  const {writer} = useServices();
  const isFailing = useSnapshot('writer', snapshot => snapshot.isFailing);
  if (!isFailing) return null;
  return (
    <View className="px-4 pt-2">
      <Banner
        isStacked
        icon="warning"
        title={t('storage.failedTitle')}
        body={t('storage.failedBody')}
        action={{label: t('common.retry'), onPress: () => writer.retryPendingWrites()}}
      />
    </View>
  );
}

/** Screens below the focused one stay mounted, so only that one may set the status bar. */
function FocusedScreenExtras() {
  const {scheme} = useTheme();
  if (!useIsFocused()) return null;
  return (
    <>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <WriteFailureBanner />
    </>
  );
}

/** The root of every screen in the navigator. */
export function Screen({isNight, children}) {
  return (
    <ScreenFrame isNight={isNight}>
      <FocusedScreenExtras />
      {children}
    </ScreenFrame>
  );
}
