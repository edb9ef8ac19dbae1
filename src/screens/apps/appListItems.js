import {createAppIndex, searchApps} from './appSearch';

/** Indexes the installed apps, and the apps of `groupedRules` that are no longer installed. */
export function createListIndex(apps, groupedRules) {
  const installedIds = new Set(apps.map(app => app.packageId));
  const uninstalledApps = groupedRules
    .filter(rule => !installedIds.has(rule.packageId))
    .map(({packageId, label}) => ({packageId, label, isUninstalled: true}));
  return createAppIndex([...apps, ...uninstalledApps]);
}

function createSectionItems(sectionName, apps) {
  if (apps.length === 0) return [];
  const appItems = apps.map((app, index) => ({
    type: 'app',
    key: app.packageId,
    app,
    isFirst: index === 0,
    isLast: index === apps.length - 1,
  }));
  return [{type: 'header', key: `header/${sectionName}`, sectionName}, ...appItems];
}

/**
 * Returns the list's headers and rows: the apps of `groupedRules`, then all others. It does not
 * depend on the current rules, so ticking an app moves no row.
 */
export function createListItems({appIndex, groupedRules, query, hasProOffer}) {
  const groupedIds = new Set(groupedRules.map(rule => rule.packageId));
  const apps = searchApps(appIndex, query);
  const isSearching = query.trim() !== '';
  return [
    ...createSectionItems(
      'ticked',
      apps.filter(app => groupedIds.has(app.packageId)),
    ),
    ...(hasProOffer && !isSearching ? [{type: 'proOffer', key: 'offer/pro'}] : []),
    ...createSectionItems(
      'all',
      apps.filter(app => !groupedIds.has(app.packageId)),
    ),
  ];
}
