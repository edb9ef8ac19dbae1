/** Without usage access the rules are ignored. An unknown app is neither exempt nor chosen. */
export function isHiddenByAppRules({permissions, foregroundPackageId}, config) {
  if (!permissions.usageAccess) return false;
  const hasRule = config.rulePackageIds.includes(foregroundPackageId);
  return config.settings.appMode === 'exempt' ? hasRule : !hasRule;
}

/** The foreground app is polled only while it can change the result. */
export function isForegroundTrackingNeeded({permissions}, {settings, rulePackageIds}) {
  return (
    settings.enabled && permissions.overlay && permissions.usageAccess && rulePackageIds.length > 0
  );
}
