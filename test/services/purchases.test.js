import {createFakeBilling, createFakePurchase, FAKE_PRICE} from '../../dev/fakes/createFakeBilling';
import {SECOND_MS} from '../../src/constants/time';
import {createHarness} from '../support/createHarness';
import {flushPromises} from '../support/flushPromises';
import {silenceConsole} from '../support/silenceConsole';

function createPurchaseHarness(billingState, options) {
  const harness = createHarness({billing: createFakeBilling(billingState), ...options});
  return {...harness, purchases: harness.getServices().purchases};
}

describe('loadProduct', () => {
  test.each([
    ['success', FAKE_PRICE],
    ['unavailable', null],
    ['error', null],
  ])('after %s, the price is %s', async (productOutcome, price) => {
    const {purchases} = createPurchaseHarness({productOutcome});

    expect(await purchases.loadProduct()).toEqual({price});
  });

  test('a store that does not answer gives no price after 15 s', async () => {
    const {purchases} = createPurchaseHarness({productOutcome: 'hang'});

    const productPromise = purchases.loadProduct();
    await jest.advanceTimersByTimeAsync(15 * SECOND_MS);

    expect(await productPromise).toEqual({price: null});
  });
});

describe('buyPro', () => {
  test.each([
    ['success', {isPro: true, isPending: false}],
    ['pending', {isPro: false, isPending: true}],
    ['cancelled', {isPro: false, isPending: false}],
    ['error', {isPro: false, isPending: false}],
    ['unavailable', {isPro: false, isPending: false}],
  ])('the outcome %s gives %j', async (buyOutcome, expectedSnapshot) => {
    const {purchases} = createPurchaseHarness({buyOutcome});

    const outcome = await purchases.buyPro();

    expect(outcome).toBe(buyOutcome);
    expect(purchases.getSnapshot()).toEqual({...expectedSnapshot, operation: null});
  });

  test('stores the entitlement with its token', async () => {
    const {purchases, storage, device} = createPurchaseHarness();

    await purchases.buyPro();

    expect(storage.getEntitlement()).toEqual({
      pro: true,
      productId: 'sunspot_pro',
      purchaseToken: 'fake-purchase-token',
      verifiedAt: device.clockState.wallClockMs,
    });
  });

  test.each([
    ['success', true],
    ['pending', false],
  ])('after %s, the purchase is acknowledged: %s', async (buyOutcome, isAcknowledged) => {
    const {purchases, billing} = createPurchaseHarness({buyOutcome});

    await purchases.buyPro();
    await flushPromises();

    expect(billing.state.purchase.isAcknowledged).toBe(isAcknowledged);
  });

  test('does not wait for the acknowledgement', async () => {
    const {purchases} = createPurchaseHarness({acknowledgeOutcome: 'hang'});

    expect(await purchases.buyPro()).toBe('success');
  });

  test('a product that is already owned is restored', async () => {
    const {purchases} = createPurchaseHarness({purchase: createFakePurchase()});

    expect(await purchases.buyPro()).toBe('restored');
    expect(purchases.getSnapshot().isPro).toBe(true);
  });

  test('a second tap starts no second purchase', async () => {
    const {purchases, billing} = createPurchaseHarness();

    const outcomes = await Promise.all([purchases.buyPro(), purchases.buyPro()]);

    expect(outcomes).toEqual(['success', 'success']);
    expect(billing.state.purchaseSheetCount).toBe(1);
  });

  test('a cancelled purchase can be started again', async () => {
    const {purchases, billing} = createPurchaseHarness({buyOutcome: 'cancelled'});
    await purchases.buyPro();

    billing.state.buyOutcome = 'success';

    expect(await purchases.buyPro()).toBe('success');
  });

  test('the purchase sheet has no timeout', async () => {
    const {purchases} = createPurchaseHarness({buyOutcome: 'hang'});

    purchases.buyPro();
    await jest.advanceTimersByTimeAsync(600 * SECOND_MS);

    expect(purchases.getSnapshot().operation).toBe('buy');
  });

  test('an error without a billing code is logged and reported as an error', async () => {
    const consoleError = silenceConsole('error');
    const {purchases, billing} = createPurchaseHarness();
    billing.buy = () => Promise.reject(new Error('The native module failed'));

    expect(await purchases.buyPro()).toBe('error');
    expect(consoleError).toHaveBeenCalledWith('Unexpected billing error', expect.any(Error));
  });
});

describe('restorePurchases', () => {
  test.each([
    ['an owned purchase', createFakePurchase(), 'restored', true],
    ['a pending purchase', createFakePurchase({isPending: true}), 'pending', false],
    ['another product', createFakePurchase({productId: 'other'}), 'nothingToRestore', false],
    ['no purchase', null, 'nothingToRestore', false],
  ])('finds %s', async (_name, purchase, outcome, isPro) => {
    const {purchases} = createPurchaseHarness({purchase});

    expect(await purchases.restorePurchases()).toBe(outcome);
    expect(purchases.getSnapshot().isPro).toBe(isPro);
  });

  test('prefers a completed purchase to a pending one', async () => {
    const {purchases, billing} = createPurchaseHarness();
    billing.restore = async () => [createFakePurchase({isPending: true}), createFakePurchase()];

    expect(await purchases.restorePurchases()).toBe('restored');
  });

  test.each(['unavailable', 'error'])('%s keeps the cached entitlement', async restoreOutcome => {
    const {purchases, storage} = createPurchaseHarness({restoreOutcome}, {isPro: true});

    expect(await purchases.restorePurchases()).toBe(restoreOutcome);
    expect(storage.getEntitlement().pro).toBe(true);
  });

  test.each([
    [14_999, 'restore'],
    [15_000, null],
  ])('after %i ms without an answer, the operation is %s', async (waitMs, operation) => {
    const {purchases} = createPurchaseHarness({restoreOutcome: 'hang'}, {isPro: true});

    purchases.restorePurchases();
    await jest.advanceTimersByTimeAsync(waitMs);

    expect(purchases.getSnapshot()).toMatchObject({isPro: true, operation});
  });
});
