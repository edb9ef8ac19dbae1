// The only module that decides what Pro unlocks. Stored values are never overwritten: the limits
// are applied when they are read, so regaining Pro restores everything.

const FREE_RULE_LIMIT = 3;
const FREE_HISTORY_DAYS = 7;

/** The values that the free tier may use. The first one replaces any other stored value. */
const FREE_SETTING_VALUES = {
  pace: ['balanced', 'gentle', 'strict'],
  style: ['solid'],
  drift: [false],
  bedtimeBoost: [false],
  pausesPerDay: [3],
  pauseLenMin: [5],
};

export function isSettingValueLocked(name, value, isPro) {
  return !isPro && name in FREE_SETTING_VALUES && !FREE_SETTING_VALUES[name].includes(value);
}

/** A setting is read-only when the tier allows exactly one value. */
export function isSettingReadOnly(name, isPro) {
  return !isPro && FREE_SETTING_VALUES[name]?.length === 1;
}

export function getEffectiveSettings(settings, isPro) {
  const entries = Object.entries(settings).map(([name, value]) => [
    name,
    isSettingValueLocked(name, value, isPro) ? FREE_SETTING_VALUES[name][0] : value,
  ]);
  return Object.fromEntries(entries);
}

export function getRuleLimit(isPro) {
  return isPro ? Infinity : FREE_RULE_LIMIT;
}

/** Returns the rules of `kind` that apply. `appRules` must be ordered oldest first. */
export function listActiveRules({appRules, kind, isPro}) {
  return appRules.filter(rule => rule.kind === kind).slice(0, getRuleLimit(isPro));
}

export function isHistoryRangeLocked(dayCount, isPro) {
  return !isPro && dayCount > FREE_HISTORY_DAYS;
}
