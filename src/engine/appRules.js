/** Without usage access the rules are ignored. An unknown app is neither exempt nor chosen. */
export function isHiddenByAppRules({permissions, foregroundPackageId, isActivityResumed}, config) {
  if (!permissions.usageAccess) return false;
  // Sunspot has no rule, and `foregroundPackageId` names the previous app until the next query.
  const hasRule = !isActivityResumed && config.rulePackageIds.includes(foregroundPackageId);
  return config.settings.appMode === 'exempt' ? hasRule : !hasRule;
}

/** The foreground app is polled only while it can change the result. */
export function isForegroundTrackingNeeded({permissions}, {settings, rulePackageIds}) {
  return (
    settings.enabled && permissions.overlay && permissions.usageAccess && rulePackageIds.length > 0
  );
}
