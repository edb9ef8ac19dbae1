import {RULE_KIND_BY_APP_MODE} from '../constants/settings';
import {getBedtimeWindow} from './bedtime';
import {getEffectiveSettings, listActiveRules} from './freeLimits';
import {getPace} from './pace';

/** Derives the values that the rules read from the stored settings, rules and entitlement. */
export function createEngineConfig({settings, appRules, isPro}) {
  const effectiveSettings = getEffectiveSettings(settings, isPro);
  const kind = RULE_KIND_BY_APP_MODE[settings.appMode];
  return {
    settings: effectiveSettings,
    pace: getPace(effectiveSettings),
    bedtimeWindow: getBedtimeWindow(effectiveSettings),
    rulePackageIds: listActiveRules({appRules, kind, isPro}).map(rule => rule.packageId),
  };
}
