import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeScope} from './context/ThemeContext';
import {TranslatorProvider} from './context/TranslatorContext';

/** The providers that need no services, shared by the app and the launch error screen. */
export function AppShell({theme, translator, children}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <TranslatorProvider translator={translator}>
          <ThemeScope scheme={theme === 'system' ? systemScheme : theme} className="flex-1">
            {children}
          </ThemeScope>
        </TranslatorProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
