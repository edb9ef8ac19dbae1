import {PRO_PRODUCT_ID} from '../../src/constants/billing';
import {DEFAULT_SETTINGS} from '../../src/constants/settings';
import {createEmptyDayStat} from '../../src/engine/dayStats';
import {createStoredEngineState} from '../../src/engine/engineState';
import {formatIsoTime} from '../../src/utils/localTime';
import {createFakePurchase} from './createFakeBilling';

/** Stores the data of a user who has finished onboarding. Omitted fields take defaults. */
export function seedStorage(storage, timestamp, seed) {
  const {settings, appRules = [], isPro = false, coverage = 0, engineState, dayStats = []} = seed;
  const {wallClockMs} = timestamp;

  storage.saveSettings({
    ...DEFAULT_SETTINGS,
    enabled: true,
    isOnboardingComplete: true,
    ...settings,
  });
  appRules.forEach(rule =>
    storage.saveAppRule({label: rule.packageId, addedAt: formatIsoTime(wallClockMs), ...rule}),
  );
  storage.saveProgress({
    engineState: {...createStoredEngineState(timestamp), coverage, ...engineState},
    dayStats: dayStats.map(dayStat => ({
      ...createEmptyDayStat(dayStat.date, null),
      darkestUtcOffsetMs: dayStat.darkestAt ? timestamp.utcOffsetMs : null,
      ...dayStat,
    })),
    deletedDates: [],
  });
  if (isPro) {
    const {purchaseToken} = createFakePurchase();
    storage.saveEntitlement({
      pro: true,
      productId: PRO_PRODUCT_ID,
      purchaseToken,
      verifiedAt: wallClockMs,
    });
  }
}
