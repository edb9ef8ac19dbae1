/** Removes case, accents and surrounding spaces. `ı` and `ß` have no Unicode decomposition. */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .trim();
}

// `Intl.Collator` crosses into Java for each comparison on Hermes, so normalized text is compared.
function compareApps(first, second) {
  if (first.searchText !== second.searchText) return first.searchText < second.searchText ? -1 : 1;
  return first.packageId < second.packageId ? -1 : 1;
}

/** Returns `apps` sorted by label, each with its `searchText` and `hasDuplicateLabel`. */
export function createAppIndex(apps) {
  const sortedApps = apps
    .map(app => ({...app, searchText: normalizeText(app.label)}))
    .sort(compareApps);
  return sortedApps.map((app, index) => ({
    ...app,
    hasDuplicateLabel:
      sortedApps[index - 1]?.searchText === app.searchText ||
      sortedApps[index + 1]?.searchText === app.searchText,
  }));
}

export function searchApps(appIndex, query) {
  const searchText = normalizeText(query);
  return appIndex.filter(app => app.searchText.includes(searchText));
}
