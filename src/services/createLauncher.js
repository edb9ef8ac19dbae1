import {DATABASE_TOO_NEW} from '../storage/migrateDatabase';
import {createStore} from '../utils/createStore';
import {createAppServices} from './createAppServices';

/**
 * Starts the services at once, so that they run without an Activity. The snapshot is
 * `{services, failure}`; `failure` is null, `storageUnreadable`, `storageTooNew` or `unexpected`.
 */
export function createLauncher({bridge, billing, openStorage, deleteStorage}) {
  const store = createStore({services: null, failure: null});

  function reportStorageError(error) {
    console.warn('Storage could not be opened', error);
    bridge.stopService();
    const failure = error.code === DATABASE_TOO_NEW ? 'storageTooNew' : 'storageUnreadable';
    store.setSnapshot({services: null, failure});
  }

  /** Services that are already running are kept. */
  function launchApp() {
    try {
      const services =
        store.getSnapshot().services ?? createAppServices({bridge, billing, openStorage});
      store.setSnapshot({services, failure: null});
    } catch (error) {
      reportStorageError(error);
    }
  }

  /** Deletes every stored value. Call it only after the user has confirmed. */
  function resetStorage() {
    // Running services hold the database open, and their data is readable.
    if (store.getSnapshot().services !== null) return;
    try {
      deleteStorage();
    } catch (error) {
      reportStorageError(error);
      return;
    }
    launchApp();
  }

  /** Replaces the screens with an error. The engine keeps running. */
  function reportUnexpectedError() {
    const {services, failure} = store.getSnapshot();
    store.setSnapshot({services, failure: failure ?? 'unexpected'});
  }

  launchApp();
  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    getDeviceState: bridge.getDeviceState,
    launchApp,
    resetStorage,
    reportUnexpectedError,
  };
}
