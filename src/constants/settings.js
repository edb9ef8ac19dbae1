export const DEFAULT_SETTINGS = Object.freeze({
  enabled: false,
  pace: 'balanced',
  customGrowMin: 45,
  customClearMin: 30,
  maxSizePct: 70,
  anchor: 'c',
  style: 'solid',
  drift: false,
  tapBlocking: false,
  bedtimeBoost: false,
  bedStart: '23:00',
  bedEnd: '06:00',
  appMode: 'exempt',
  goalMin: null,
  pausesPerDay: 3,
  pauseLenMin: 5,
  theme: 'system',
  language: 'system',
  isOnboardingComplete: false,
});

/** Inclusive bounds of the numeric settings, shared by validation and the controls. */
export const SETTING_RANGES = {
  customGrowMin: {min: 10, max: 240, step: 1},
  customClearMin: {min: 5, max: 120, step: 1},
  maxSizePct: {min: 20, max: 100, step: 1},
  goalMin: {min: 15, max: 720, step: 15},
  pausesPerDay: {min: 1, max: 20, step: 1},
  pauseLenMin: {min: 1, max: 30, step: 1},
};

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'tr'];

export const SETTING_OPTIONS = {
  pace: ['gentle', 'balanced', 'strict', 'custom'],
  // Row-major order of the 3 × 3 grid; `getAnchorCell` depends on it.
  anchor: ['tl', 'tc', 'tr', 'ml', 'c', 'mr', 'bl', 'bc', 'br'],
  style: ['solid', 'soft', 'corona'],
  appMode: ['exempt', 'only'],
  theme: ['system', 'light', 'dark'],
  language: ['system', ...LANGUAGES],
};

export const RULE_KIND_BY_APP_MODE = {exempt: 'exempt', only: 'chosen'};
