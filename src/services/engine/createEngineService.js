import isEqual from 'fast-deep-equal';
import {createEngineSnapshot} from '../../engine/engineSnapshot';
import {createEngineState, createStoredEngineState} from '../../engine/engineState';
import {reduceEngineState} from '../../engine/reduceEngineState';
import {createStore} from '../../utils/createStore';
import {createEventQueue} from './createEventQueue';
import {createLifecycleController} from './createLifecycleController';
import {createOverlayRenderer} from './createOverlayRenderer';
import {createProgressWriter} from './createProgressWriter';
import {createSystemRenderer} from './createSystemRenderer';
import {isTransition} from './isTransition';

/** These recur throughout a session, so their updates are throttled unless they are transitions. */
const ROUTINE_EVENT_TYPES = new Set(['tick', 'foregroundApp']);

/** Feeds device events and commands to the reducer, then saves, draws and publishes the result. */
export function createEngineService({bridge, storage, writer, initialConfig}) {
  let config = initialConfig;
  // Ahead of `config` while a change waits in the event queue.
  let requestedConfig = initialConfig;
  let deviceState = bridge.getDeviceState();
  let state = createEngineState(
    storage.getEngineState() ?? createStoredEngineState(deviceState.timestamp),
    storage.listDayStats(),
  );
  const store = createStore(createEngineSnapshot(state, deviceState, config));
  const writeProgress = createProgressWriter({storage, writer, storedDayStats: state.dayStats});
  const lifecycle = createLifecycleController(bridge);
  // Null until the first event and after a failure, when the time since `state` is unaccounted for.
  let renderers = null;

  function processEvent(event) {
    const previous = {state, deviceState};
    // A synchronous read can overtake an event in transit. Its request still counts.
    const isStale = event.deviceState.timestamp.elapsedMs < deviceState.timestamp.elapsedMs;
    deviceState = isStale ? deviceState : event.deviceState;
    config = event.config ?? config;
    const isStarting = renderers === null;
    if (isStarting) {
      state = reduceEngineState(state, {type: 'processStart', deviceState}, config);
      // The overlay is last, so that a failure which repeats does not flash the dot at each retry.
      renderers = [createSystemRenderer(bridge), createOverlayRenderer(bridge)];
    }
    state = reduceEngineState(state, {type: event.type, deviceState}, config);

    const isImmediate = isStarting || isTransition(event.type, previous, {state, deviceState});
    if (isImmediate || deviceState.isScreenOn) writeProgress(state, {isImmediate});

    const snapshot = createEngineSnapshot(state, deviceState, config);
    const isRoutine = ROUTINE_EVENT_TYPES.has(event.type) && !isImmediate;
    const isUnlock = previous.state.lastBreak === null && state.lastBreak !== null;
    renderers.forEach(renderViews => renderViews(snapshot, {isRoutine, isUnlock}));
    lifecycle.syncLifecycle(snapshot);
    const isServiceStarting = lifecycle.isServiceStarting(deviceState);
    store.setSnapshot({...snapshot, isRoutine, isServiceStarting, hasFailed: false});
  }

  /** Removes the dot, so that no tap-blocking window outlives the engine. The next event retries. */
  function handleFailure(error) {
    console.error('The engine failed to process an event', error);
    renderers = null;
    const snapshot = {...store.getSnapshot(), deviceState, config, pauseEndElapsedMs: null};
    store.setSnapshot({...snapshot, isRoutine: false, isServiceStarting: false, hasFailed: true});
    bridge.renderOverlay(null);
    bridge.cancelOverlayRecovery();
    // Schedules the tick that retries, and lets the switch stop the service.
    lifecycle.syncLifecycle(snapshot);
  }

  const dispatchEvent = createEventQueue(event => {
    try {
      processEvent(event);
    } catch (error) {
      handleFailure(error);
    }
  });

  const dispatchCommand = type => dispatchEvent({type, deviceState: bridge.getDeviceState()});

  function setConfig(nextConfig) {
    if (isEqual(nextConfig, requestedConfig)) return;
    requestedConfig = nextConfig;
    const currentDeviceState = bridge.getDeviceState();
    // The time since the last event belongs to the previous config.
    dispatchEvent({type: 'tick', deviceState: currentDeviceState});
    dispatchEvent({type: 'configChange', deviceState: currentDeviceState, config: nextConfig});
  }

  bridge.subscribe(dispatchEvent);
  dispatchCommand('deviceChange');

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    setConfig,
    startPause: () => dispatchCommand('pauseRequest'),
    endPause: () => dispatchCommand('resumeRequest'),
    dismissInterruption: () => dispatchCommand('dismissInterruptionRequest'),
    deleteHistory: () => dispatchCommand('deleteHistoryRequest'),
    restartEngine() {
      if (config.settings.enabled) lifecycle.startService(bridge.getDeviceState());
      dispatchCommand('deviceChange');
    },
  };
}
