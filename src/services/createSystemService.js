import {createStore} from '../utils/createStore';

/** The screens' access to Android. The snapshot counts the widget's requests to show Home. */
export function createSystemService({bridge}) {
  const store = createStore({homeRequestCount: 0});

  bridge.subscribe(({type}) => {
    if (type !== 'openHomeRequest') return;
    store.setSnapshot({homeRequestCount: store.getSnapshot().homeRequestCount + 1});
  });

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    listLaunchableApps: bridge.listLaunchableApps,
    getAppIconUri: bridge.getAppIconUri,
    requestAddTile: bridge.requestAddTile,
    requestPinWidget: bridge.requestPinWidget,

    /** Resolves to false if the phone has no screen for `target`. */
    openSettings(target) {
      return target === 'notifications'
        ? bridge.requestNotificationPermission()
        : bridge.openSystemSettings(target);
    },
  };
}
