import isEqual from 'fast-deep-equal';
import {DEFAULT_SETTINGS} from '../constants/settings';
import {createStore} from '../utils/createStore';
import {assertValid, SETTINGS_SCHEMA} from './validation';

/** The snapshot holds the stored values. The engine's config holds those that the tier allows. */
export function createSettingsService({storage, writer}) {
  const store = createStore(storage.getSettings() ?? DEFAULT_SETTINGS);

  /** Throws, and changes nothing, if any value in `changes` is invalid. */
  function updateSettings(changes) {
    const settings = {...store.getSnapshot(), ...changes};
    assertValid(settings, SETTINGS_SCHEMA);
    if (isEqual(settings, store.getSnapshot())) return;
    writer.submitWrite('settings', () => storage.saveSettings(settings));
    store.setSnapshot(settings);
  }

  return {getSnapshot: store.getSnapshot, subscribe: store.subscribe, updateSettings};
}
