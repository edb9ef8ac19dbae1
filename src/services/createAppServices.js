import {createEngineConfig} from '../engine/engineConfig';
import {createChangeFilter} from '../utils/createChangeFilter';
import {createAppRuleService} from './createAppRuleService';
import {createHistoryService} from './createHistoryService';
import {createPurchaseService} from './createPurchaseService';
import {createSettingsService} from './createSettingsService';
import {createStorageWriter} from './createStorageWriter';
import {createSystemService} from './createSystemService';
import {createUiNotifier} from './createUiNotifier';
import {createEngineService} from './engine/createEngineService';

/** Opens storage and starts the engine. Throws, with nothing started, if storage cannot be read. */
export function createAppServices({bridge, billing, openStorage}) {
  const storage = openStorage();
  const writer = createStorageWriter();
  const getWallClockMs = () => bridge.getDeviceState().timestamp.wallClockMs;

  const settings = createSettingsService({storage, writer});
  const purchases = createPurchaseService({billing, storage, writer, getWallClockMs});
  const appRules = createAppRuleService({storage, writer, purchases, getWallClockMs});

  const getConfig = () => ({
    ...createEngineConfig({
      settings: settings.getSnapshot(),
      appRules: appRules.getSnapshot(),
      isPro: purchases.getSnapshot().isPro,
    }),
    isPurchaseInProgress: purchases.getSnapshot().operation === 'buy',
  });
  const engine = createEngineService({bridge, storage, writer, initialConfig: getConfig()});
  [settings, purchases, appRules].forEach(service =>
    service.subscribe(() => engine.setConfig(getConfig())),
  );

  const refreshOnResume = createChangeFilter(isActivityResumed => {
    if (isActivityResumed) purchases.refreshEntitlement();
  });
  engine.subscribe(({deviceState}) => refreshOnResume(deviceState.isActivityResumed));
  refreshOnResume(engine.getSnapshot().deviceState.isActivityResumed);

  const history = createHistoryService({engine, purchases});
  const system = createSystemService({bridge});
  const subscribeWhileResumed = createUiNotifier({
    engine,
    otherServices: [settings, purchases, appRules, system, writer],
  });

  return {engine, settings, appRules, history, purchases, system, writer, subscribeWhileResumed};
}
