import {createFakeBilling, createFakePurchase} from '../../dev/fakes/createFakeBilling';
import {SUNSPOT_PACKAGE_ID} from '../../dev/fakes/createFakeDevice';
import {flushPromises} from '../support/flushPromises';
import {startSession, VIDEO} from '../support/sessions';

async function resumeActivity(device) {
  device.openApp(VIDEO);
  device.openApp(SUNSPOT_PACKAGE_ID);
  await flushPromises();
}

describe('refresh at launch', () => {
  test.each([
    ['grants a purchase made elsewhere', false, {purchase: createFakePurchase()}, true],
    ['removes a refunded purchase', true, {purchase: null}, false],
    ['keeps Pro while the store is unavailable', true, {restoreOutcome: 'unavailable'}, true],
  ])('%s', async (_name, isPro, billingState, expectedIsPro) => {
    const {device, storage} = startSession({isPro, billing: createFakeBilling(billingState)});

    await resumeActivity(device);

    expect(storage.getEntitlement().pro).toBe(expectedIsPro);
  });

  test('runs when the process starts with the Activity', async () => {
    const billing = createFakeBilling({purchase: createFakePurchase()});
    const {device, getServices} = startSession({billing});
    device.killProcess();

    await resumeActivity(device);

    expect(getServices().purchases.getSnapshot().isPro).toBe(true);
  });

  test('does not run for the service alone', async () => {
    const {getServices} = startSession({isPro: true, billing: createFakeBilling()});

    await flushPromises();

    expect(getServices().purchases.getSnapshot().isPro).toBe(true);
  });

  test('does not run again once it has succeeded', async () => {
    const {device, billing, getServices} = startSession({isPro: true});
    await resumeActivity(device);

    billing.state.purchase = null;
    await resumeActivity(device);

    expect(getServices().purchases.getSnapshot().isPro).toBe(true);
  });

  test.each(['pending', 'error'])(
    'runs at the next resume after the outcome %s, and finds the completed purchase',
    async buyOutcome => {
      const {device, billing, getServices} = startSession({
        billing: createFakeBilling({buyOutcome}),
      });
      await resumeActivity(device);
      await getServices().purchases.buyPro();

      billing.state.purchase = createFakePurchase({isAcknowledged: false});
      await resumeActivity(device);

      expect(getServices().purchases.getSnapshot()).toMatchObject({isPro: true, isPending: false});
      expect(billing.state.purchase.isAcknowledged).toBe(true);
    },
  );

  test('runs at the next resume after the store was unavailable', async () => {
    const billing = createFakeBilling({
      purchase: createFakePurchase(),
      restoreOutcome: 'unavailable',
    });
    const {device, getServices} = startSession({billing});
    await resumeActivity(device);

    billing.state.restoreOutcome = 'success';
    await resumeActivity(device);

    expect(getServices().purchases.getSnapshot().isPro).toBe(true);
  });

  test('retries a failed acknowledgement at the next resume of the same process', async () => {
    const billing = createFakeBilling({acknowledgeOutcome: 'error'});
    const {device, getServices} = startSession({billing});
    await getServices().purchases.buyPro();
    await flushPromises();

    billing.state.acknowledgeOutcome = 'success';
    await resumeActivity(device);

    expect(billing.state.purchase.isAcknowledged).toBe(true);
  });

  test('does not run while a purchase is in progress', async () => {
    const {device, billing, getServices} = startSession({
      billing: createFakeBilling({buyOutcome: 'hang'}),
    });
    const restore = jest.spyOn(billing, 'restore');
    getServices().purchases.buyPro();

    await resumeActivity(device);

    expect(restore).not.toHaveBeenCalled();
  });

  test('a slow result does not remove a purchase made in the meantime', async () => {
    const {device, billing, getServices} = startSession();
    let resolveQuery;
    billing.restore = () => new Promise(resolve => (resolveQuery = resolve));
    await resumeActivity(device);

    await getServices().purchases.buyPro();
    resolveQuery([]);
    await flushPromises();

    expect(getServices().purchases.getSnapshot().isPro).toBe(true);
  });
});

describe('losing Pro', () => {
  const PRO_SETTINGS = {
    pace: 'custom',
    customGrowMin: 10,
    customClearMin: 120,
    style: 'corona',
    drift: true,
    bedtimeBoost: true,
    pausesPerDay: 20,
    pauseLenMin: 30,
  };
  const PACKAGE_IDS = ['d', 'c', 'b', VIDEO];

  function startProSession() {
    const appRules = PACKAGE_IDS.map(packageId => ({packageId, kind: 'exempt'}));
    const harness = startSession({isPro: true, settings: PRO_SETTINGS, appRules});
    const setPurchase = purchase => {
      harness.billing.state.purchase = purchase;
      return harness.getServices().purchases.restorePurchases();
    };
    return {...harness, setPurchase};
  }

  test('applies the free limits at once', async () => {
    const {setPurchase, getSnapshot} = startProSession();

    await setPurchase(null);

    expect(getSnapshot()).toMatchObject({
      status: 'active',
      remainingPauseCount: 3,
      config: {
        settings: {pace: 'balanced', style: 'solid', drift: false, pauseLenMin: 5},
        bedtimeWindow: null,
        rulePackageIds: ['d', 'c', 'b'],
      },
    });
  });

  test('leaves no pauses, and no negative count, if more than three were used', async () => {
    const {device, setPurchase, getSnapshot} = startProSession();
    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) device.tapTile();

    await setPurchase(null);

    expect(getSnapshot().remainingPauseCount).toBe(0);
  });

  test('and regaining it restores every setting and rule, across an edit and a restart', async () => {
    const {device, getServices, setPurchase, getSnapshot} = startProSession();
    await setPurchase(null);
    getServices().settings.updateSettings({maxSizePct: 50});
    device.rebootDevice(0);

    await setPurchase(createFakePurchase());

    expect(getSnapshot().config).toMatchObject({
      settings: PRO_SETTINGS,
      rulePackageIds: PACKAGE_IDS,
    });
  });
});
