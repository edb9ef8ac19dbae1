import isEqual from 'fast-deep-equal';
import {createContext, useContext} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/** Re-renders when the selected part of a service's snapshot changes, compared with `compare`. */
export function useSnapshot(serviceName, selectValue, compare = isEqual) {
  const services = useServices();
  return useSyncExternalStoreWithSelector(
    services.subscribeWhileResumed,
    services[serviceName].getSnapshot,
    null,
    selectValue,
    compare,
  );
}

export function useEngine(selectValue) {
  return useSnapshot('engine', selectValue);
}

/** Returns the settings in force, with the free limits applied. */
export function useSettings() {
  return useEngine(({config}) => config.settings);
}

export function usePermissions() {
  return useEngine(({deviceState}) => deviceState.permissions);
}

export function useIsPro() {
  return useSnapshot('purchases', ({isPro}) => isPro);
}

export function useAppRules(kind) {
  return useSnapshot('appRules', appRules => appRules.filter(rule => rule.kind === kind));
}
