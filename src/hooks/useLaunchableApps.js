import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/ServicesContext';

/**
 * Loads the installed apps each time the screen is opened or returned to. `apps` is null until the
 * first load succeeds; a later load keeps the previous list until it has a new one.
 */
export function useLaunchableApps() {
  const {system} = useServices();
  const [apps, setApps] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadApps = useCallback(() => {
    setHasFailed(false);
    system.listLaunchableApps().then(setApps, () => setHasFailed(true));
  }, [system]);

  useFocusEffect(
    useCallback(() => {
      loadApps();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') loadApps();
      });
      return () => subscription.remove();
    }, [loadApps]),
  );

  return {apps, hasFailed, loadApps};
}
