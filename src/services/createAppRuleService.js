import {getRuleLimit} from '../engine/freeLimits';
import {createStore} from '../utils/createStore';
import {formatIsoTime} from '../utils/localTime';
import {APP_RULE_SCHEMA, assertValid} from './validation';

function getRuleKey({packageId, kind}) {
  return `appRule/${kind}/${packageId}`;
}

/** The snapshot lists the rules of both kinds, oldest first. */
export function createAppRuleService({storage, writer, purchases, getWallClockMs}) {
  const store = createStore(storage.listAppRules());

  /** Never earlier than the newest rule, so a clock change cannot reorder the rules. */
  function getAddedAt() {
    const currentTime = formatIsoTime(getWallClockMs());
    const newestTime = store.getSnapshot().at(-1)?.addedAt ?? currentTime;
    return newestTime > currentTime ? newestTime : currentTime;
  }

  /** Returns false, and adds nothing, if the tier's limit for `kind` is reached. */
  function addRule({packageId, label, kind}) {
    const appRule = {packageId, label, kind, addedAt: getAddedAt()};
    assertValid(appRule, APP_RULE_SCHEMA);
    const rulesOfKind = store.getSnapshot().filter(rule => rule.kind === kind);
    if (rulesOfKind.some(rule => rule.packageId === packageId)) return true;
    if (rulesOfKind.length >= getRuleLimit(purchases.getSnapshot().isPro)) return false;

    writer.submitWrite(getRuleKey(appRule), () => storage.saveAppRule(appRule));
    store.setSnapshot([...store.getSnapshot(), appRule]);
    return true;
  }

  function removeRule({packageId, kind}) {
    const ruleKey = getRuleKey({packageId, kind});
    writer.submitWrite(ruleKey, () => storage.deleteAppRule({packageId, kind}));
    store.setSnapshot(store.getSnapshot().filter(rule => getRuleKey(rule) !== ruleKey));
  }

  return {getSnapshot: store.getSnapshot, subscribe: store.subscribe, addRule, removeRule};
}
