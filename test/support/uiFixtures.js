import {createSampleHistory} from '../../dev/fakes/createSampleHistory';

/** The date on which `createHarness` starts, a Monday. */
export const TODAY_DATE = '2027-01-11';
const YESTERDAY_DATE = '2027-01-10';

/** Returns `dayCount` recorded days that end yesterday. */
export function createPastDays(dayCount) {
  return createSampleHistory({lastDate: YESTERDAY_DATE, dayCount});
}

/** Returns rules of `kind` for the sample apps named by `labels`, oldest first. */
export function createRules(kind, labels) {
  return labels.map(label => ({packageId: `com.example.${label.toLowerCase()}`, label, kind}));
}

/** Returns the device's permissions, all granted except `missingNames`. */
export function createPermissionsWithout(...missingNames) {
  const names = ['overlay', 'usageAccess', 'notifications'];
  return Object.fromEntries(names.map(name => [name, !missingNames.includes(name)]));
}
