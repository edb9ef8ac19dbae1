import isEqual from 'fast-deep-equal';
import {createEngineSnapshot} from '../../engine/engineSnapshot';
import {createEngineState, createStoredEngineState} from '../../engine/engineState';
import {reduceEngineState} from '../../engine/reduceEngineState';
import {createStore} from '../../utils/createStore';
import {createLifecycleController} from './createLifecycleController';
import {createOverlayRenderer} from './createOverlayRenderer';
import {createProgressWriter} from './createProgressWriter';
import {createSystemRenderer} from './createSystemRenderer';
import {isTransition} from './isTransition';

/** Feeds device events and commands to the reducer, then saves, draws and publishes the result. */
export function createEngineService({bridge, storage, writer, initialConfig}) {
  let config = initialConfig;
  let deviceState = bridge.getDeviceState();
  let state = createEngineState(
    storage.getEngineState() ?? createStoredEngineState(deviceState.timestamp),
    storage.listDayStats(),
  );
  const store = createStore(createEngineSnapshot(state, deviceState, config));
  const writeProgress = createProgressWriter({storage, writer, storedDayStats: state.dayStats});
  const lifecycle = createLifecycleController(bridge);
  const eventQueue = [];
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
      renderers = [createOverlayRenderer(bridge), createSystemRenderer(bridge)];
    }
    state = reduceEngineState(state, {type: event.type, deviceState}, config);

    const isImmediate = isStarting || isTransition(event.type, previous, {state, deviceState});
    if (isImmediate || deviceState.isScreenOn) writeProgress(state, {isImmediate});

    const snapshot = createEngineSnapshot(state, deviceState, config);
    const isRoutineTick = event.type === 'tick' && !isImmediate;
    const isUnlock = previous.state.lastBreak === null && state.lastBreak !== null;
    renderers.forEach(renderViews => renderViews(snapshot, {isRoutineTick, isUnlock}));
    lifecycle.syncLifecycle(snapshot);
    const isServiceStarting = lifecycle.isServiceStarting(deviceState);
    store.setSnapshot({...snapshot, isRoutineTick, isServiceStarting, hasFailed: false});
  }

  /** Removes the dot, so that no tap-blocking window outlives the engine. The next event retries. */
  function handleFailure(error) {
    console.error('The engine failed to process an event', error);
    renderers = null;
    bridge.cancelOverlayRecovery();
    bridge.renderOverlay(null);
    store.setSnapshot({...store.getSnapshot(), deviceState, isRoutineTick: false, hasFailed: true});
  }

  /** An event that is raised while another is being processed waits for it to finish. */
  function dispatchEvent(event) {
    eventQueue.push(event);
    if (eventQueue.length > 1) return;
    while (eventQueue.length > 0) {
      try {
        processEvent(eventQueue[0]);
      } catch (error) {
        handleFailure(error);
      } finally {
        eventQueue.shift();
      }
    }
  }

  const dispatchCommand = type => dispatchEvent({type, deviceState: bridge.getDeviceState()});

  function setConfig(nextConfig) {
    if (isEqual(nextConfig, config)) return;
    const type =
      nextConfig.settings.goalMin === config.settings.goalMin ? 'configChange' : 'goalChange';
    const currentDeviceState = bridge.getDeviceState();
    // The time since the last event belongs to the previous config.
    dispatchEvent({type: 'tick', deviceState: currentDeviceState});
    dispatchEvent({type, deviceState: currentDeviceState, config: nextConfig});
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
