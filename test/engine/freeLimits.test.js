import {DEFAULT_SETTINGS} from '../../src/constants/settings';
import {
  getEffectiveSettings,
  isSettingReadOnly,
  listActiveRules,
} from '../../src/engine/freeLimits';

describe.each([
  ['pace', 'custom', 'balanced'],
  ['pace', 'gentle', 'gentle'],
  ['pace', 'strict', 'strict'],
  ['style', 'soft', 'solid'],
  ['style', 'corona', 'solid'],
  ['drift', true, false],
  ['bedtimeBoost', true, false],
  ['pausesPerDay', 20, 3],
  ['pausesPerDay', 1, 3],
  ['pauseLenMin', 30, 5],
  ['tapBlocking', true, true],
  ['maxSizePct', 100, 100],
])('a stored %s of %s', (name, storedValue, freeValue) => {
  const settings = Object.freeze({...DEFAULT_SETTINGS, [name]: storedValue});

  test(`is ${freeValue} on the free tier`, () => {
    expect(getEffectiveSettings(settings, false)[name]).toBe(freeValue);
  });

  test('applies with Pro', () => {
    expect(getEffectiveSettings(settings, true)[name]).toBe(storedValue);
  });
});

test.each([
  ['pausesPerDay', false, true],
  ['pausesPerDay', true, false],
  ['pace', false, false],
  ['anchor', false, false],
])('%s with isPro %s is read-only: %s', (name, isPro, isReadOnly) => {
  expect(isSettingReadOnly(name, isPro)).toBe(isReadOnly);
});

test.each([
  [false, ['b', 'c', 'd']],
  [true, ['b', 'c', 'd', 'e']],
])('with isPro %s, the exempt rules %j apply', (isPro, expectedIds) => {
  const appRules = [
    {packageId: 'a', kind: 'chosen'},
    ...['b', 'c', 'd', 'e'].map(packageId => ({packageId, kind: 'exempt'})),
  ];

  const activeRules = listActiveRules({appRules, kind: 'exempt', isPro});

  expect(activeRules.map(({packageId}) => packageId)).toEqual(expectedIds);
});
