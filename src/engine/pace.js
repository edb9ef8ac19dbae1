const PRESET_PACES = {
  gentle: {growMin: 90, clearMin: 20},
  balanced: {growMin: 45, clearMin: 30},
  strict: {growMin: 20, clearMin: 45},
};

export function getPace({pace, customGrowMin, customClearMin}) {
  return pace === 'custom'
    ? {growMin: customGrowMin, clearMin: customClearMin}
    : PRESET_PACES[pace];
}
