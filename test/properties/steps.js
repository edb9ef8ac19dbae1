// A step is `[name, argument]`, which keeps a counterexample readable.
import fc from 'fast-check';
import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {SETTING_OPTIONS} from '../../src/constants/settings';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {CHAT, MAPS, VIDEO} from '../support/sessions';

const TIME_ZONES = ['Europe/Berlin', 'Asia/Kathmandu', 'America/New_York', 'Pacific/Kiritimati'];

const usuallyTrue = fc.constantFrom(true, true, true, false);

const settingsChange = fc.record(
  {
    enabled: usuallyTrue,
    pace: fc.constantFrom(...SETTING_OPTIONS.pace),
    customGrowMin: fc.integer({min: 10, max: 240}),
    customClearMin: fc.integer({min: 5, max: 120}),
    maxSizePct: fc.integer({min: 20, max: 100}),
    anchor: fc.constantFrom(...SETTING_OPTIONS.anchor),
    drift: fc.boolean(),
    bedtimeBoost: fc.boolean(),
    bedStart: fc.constantFrom('23:00', '23:55', '00:10'),
    appMode: fc.constantFrom('exempt', 'exempt', 'only'),
    goalMin: fc.constantFrom(null, 15, 720),
    pausesPerDay: fc.integer({min: 1, max: 5}),
    pauseLenMin: fc.integer({min: 1, max: 30}),
  },
  {requiredKeys: []},
);

const duration = fc.oneof(
  fc.integer({min: 1, max: 70 * SECOND_MS}),
  fc.constantFrom(MINUTE_MS, 5 * MINUTE_MS),
  fc.integer({min: MINUTE_MS, max: 20 * MINUTE_MS}),
);

function defineStep(weight, name, argument = fc.constant(null)) {
  return {weight, arbitrary: fc.tuple(fc.constant(name), argument)};
}

const LIVE_STEPS = [
  defineStep(12, 'advanceTime', duration),
  defineStep(5, 'unlockScreen'),
  defineStep(3, 'lockScreen'),
  defineStep(3, 'openApp', fc.constantFrom(VIDEO, CHAT, MAPS, SUNSPOT_PACKAGE_ID)),
  defineStep(4, 'requestPause'),
  defineStep(2, 'requestResume'),
  defineStep(2, 'repeatEvent', fc.constantFrom('screenOn', 'screenOff', 'foregroundApp', 'tick')),
  defineStep(1, 'setCallType', fc.constantFrom(null, null, 'phone', 'voip')),
  defineStep(1, 'setPermission', fc.tuple(fc.constantFrom('overlay', 'usageAccess'), usuallyTrue)),
  defineStep(1, 'setDisplaySize', fc.constantFrom([1080, 2400], [2400, 1080], [721, 1281])),
  defineStep(1, 'setTimeZone', fc.constantFrom(...TIME_ZONES)),
  defineStep(1, 'shiftClock', fc.integer({min: -30 * HOUR_MS, max: 30 * HOUR_MS})),
  defineStep(2, 'updateSettings', settingsChange),
  defineStep(1, 'setPro', fc.boolean()),
];

const RESTART_STEPS = [
  defineStep(1, 'stopService'),
  defineStep(1, 'killProcess'),
  defineStep(3, 'startProcess'),
  defineStep(1, 'rebootDevice', fc.integer({min: 0, max: 15 * HOUR_MS})),
];

function defineUsage(steps) {
  return fc.record({
    startTime: fc.constantFrom('2027-01-11T12:00:00+01:00', '2027-01-11T23:52:10+01:00'),
    coverage: fc.constantFrom(0, 0.4, 1),
    isPro: fc.boolean(),
    settings: settingsChange,
    steps: fc.array(fc.oneof(...steps), {maxLength: 50, size: 'max'}),
  });
}

/** Usage in which one process runs throughout. */
export const uninterruptedUsage = defineUsage(LIVE_STEPS);
export const anyUsage = defineUsage([...LIVE_STEPS, ...RESTART_STEPS]);
