import {
  boolean,
  enums,
  integer,
  nonempty,
  nullable,
  object,
  pattern,
  refine,
  string,
  validate,
} from 'superstruct';
import {RULE_KIND_BY_APP_MODE, SETTING_OPTIONS, SETTING_RANGES} from '../constants/settings';

function defineRange({min, max, step}) {
  const isInRange = value => value >= min && value <= max && value % step === 0;
  const message = `Expected ${min} to ${max} in steps of ${step}`;
  return refine(integer(), 'range', value => isInRange(value) || message);
}

const TIME_OF_DAY_SCHEMA = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);

export const SETTINGS_SCHEMA = object({
  enabled: boolean(),
  pace: enums(SETTING_OPTIONS.pace),
  customGrowMin: defineRange(SETTING_RANGES.customGrowMin),
  customClearMin: defineRange(SETTING_RANGES.customClearMin),
  maxSizePct: defineRange(SETTING_RANGES.maxSizePct),
  anchor: enums(SETTING_OPTIONS.anchor),
  style: enums(SETTING_OPTIONS.style),
  drift: boolean(),
  tapBlocking: boolean(),
  bedtimeBoost: boolean(),
  bedStart: TIME_OF_DAY_SCHEMA,
  bedEnd: TIME_OF_DAY_SCHEMA,
  appMode: enums(SETTING_OPTIONS.appMode),
  goalMin: nullable(defineRange(SETTING_RANGES.goalMin)),
  pausesPerDay: defineRange(SETTING_RANGES.pausesPerDay),
  pauseLenMin: defineRange(SETTING_RANGES.pauseLenMin),
  theme: enums(SETTING_OPTIONS.theme),
  language: enums(SETTING_OPTIONS.language),
  isOnboardingComplete: boolean(),
});

export const APP_RULE_SCHEMA = object({
  packageId: nonempty(string()),
  label: string(),
  kind: enums(Object.values(RULE_KIND_BY_APP_MODE)),
  addedAt: string(),
});

/** Throws an error that names the first invalid field and its value. */
export function assertValid(value, schema) {
  const [error] = validate(value, schema);
  if (error === undefined) return;
  const [{message}] = error.failures();
  throw new RangeError(`Invalid ${error.key}: ${String(error.value)}. ${message}`);
}
