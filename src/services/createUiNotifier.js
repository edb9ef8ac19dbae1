import throttle from 'lodash.throttle';
import {createStore} from '../utils/createStore';

const MIN_TICK_UPDATE_INTERVAL_MS = 500;

/**
 * Returns the subscribe function for screens. Fabric queues mounts without bound in the
 * background, so screens are notified only while the Activity is resumed, and once on resume.
 */
export function createUiNotifier({engine, otherServices}) {
  const store = createStore(null);
  const isActivityResumed = () => engine.getSnapshot().deviceState.isActivityResumed;
  // Checked again because the trailing call can run after the Activity has paused.
  const notifyThrottled = throttle(() => {
    if (isActivityResumed()) store.setSnapshot(null);
  }, MIN_TICK_UPDATE_INTERVAL_MS);

  function notifyScreens({isRoutine}) {
    if (!isActivityResumed()) return;
    notifyThrottled();
    if (!isRoutine) notifyThrottled.flush();
  }

  engine.subscribe(notifyScreens);
  otherServices.forEach(service => service.subscribe(() => notifyScreens({isRoutine: false})));
  return store.subscribe;
}
