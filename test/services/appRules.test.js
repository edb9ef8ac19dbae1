import {createHarness} from '../support/createHarness';
import {MAPS, restartProcess, startSession} from '../support/sessions';

const createRule = (packageId, kind = 'exempt') => ({packageId, label: packageId, kind});
const createThreeRules = kind => ['a', 'b', 'c'].map(packageId => createRule(packageId, kind));
const listPackageIds = appRules => appRules.map(({packageId}) => packageId);

test.each(['exempt', 'chosen'])('the free tier refuses a fourth %s app', kind => {
  const {getServices, storage} = createHarness();

  const results = ['a', 'b', 'c', 'd'].map(packageId =>
    getServices().appRules.addRule(createRule(packageId, kind)),
  );

  expect(results).toEqual([true, true, true, false]);
  expect(listPackageIds(storage.listAppRules())).toEqual(['a', 'b', 'c']);
});

test.each([
  ['a fourth app with Pro', {isPro: true}, createRule('d')],
  ['a chosen app beside three exempt ones', {}, createRule('a', 'chosen')],
])('%s is added', (_name, options, appRule) => {
  const {getServices, storage} = createHarness({appRules: createThreeRules(), ...options});

  getServices().appRules.addRule(appRule);

  expect(storage.listAppRules()).toMatchObject([...createThreeRules(), appRule]);
});

test('adding an existing rule at the limit succeeds and changes nothing', () => {
  const {getServices, storage} = createHarness({appRules: createThreeRules()});

  const isAdded = getServices().appRules.addRule(createRule('a'));

  expect(isAdded).toBe(true);
  expect(storage.listAppRules()).toMatchObject(createThreeRules());
});

test('removing a rule leaves the rule of the other kind', () => {
  const {getServices, storage} = createHarness({
    appRules: [createRule('a'), createRule('a', 'chosen')],
  });

  getServices().appRules.removeRule(createRule('a'));

  expect(storage.listAppRules()).toMatchObject([createRule('a', 'chosen')]);
});

test('a new rule applies to the open app at once', () => {
  const {getServices, getSnapshot} = startSession({packageId: MAPS});

  getServices().appRules.addRule(createRule(MAPS));

  expect(getSnapshot().status).toBe('hidden');
});

test('a rule added after the clock moved back is still the newest', () => {
  const {device, getServices} = createHarness({appRules: [createRule('z')]});
  device.setWallClock('2020-01-01T00:00:00Z');

  getServices().appRules.addRule(createRule('a'));
  restartProcess(device);

  expect(listPackageIds(getServices().appRules.getSnapshot())).toEqual(['z', 'a']);
});

test.each([
  ['packageId', ''],
  ['kind', 'only'],
  ['label', null],
])('a %s of %p is rejected by name and value, and nothing is stored', (name, value) => {
  const {getServices, storage} = createHarness();

  const addInvalidRule = () => getServices().appRules.addRule({...createRule('a'), [name]: value});

  expect(addInvalidRule).toThrow(`Invalid ${name}: ${value}.`);
  expect(storage.listAppRules()).toEqual([]);
});
