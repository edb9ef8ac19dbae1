import {BILLING_ERROR, BILLING_UNAVAILABLE, PRO_PRODUCT_ID} from '../../src/constants/billing';

export const FAKE_PRICE = '€4.99';

const ERROR_CODE_BY_OUTCOME = {unavailable: BILLING_UNAVAILABLE, error: BILLING_ERROR};

export function createFakePurchase(overrides = {}) {
  return {
    productId: PRO_PRODUCT_ID,
    purchaseToken: 'fake-purchase-token',
    isPending: false,
    isAcknowledged: true,
    ...overrides,
  };
}

async function applyOutcome(outcome) {
  if (outcome === 'hang') await new Promise(() => {});
  if (outcome in ERROR_CODE_BY_OUTCOME) {
    const code = ERROR_CODE_BY_OUTCOME[outcome];
    throw Object.assign(new Error(`Fake billing outcome: ${outcome}`), {code});
  }
}

/**
 * Implements the Billing interface. Assign to `state` to change its behaviour. Each outcome is
 * `success`, `unavailable`, `error` or `hang`; `buyOutcome` may also be `cancelled` or `pending`.
 */
export function createFakeBilling(overrides = {}) {
  const state = {
    productOutcome: 'success',
    buyOutcome: 'success',
    restoreOutcome: 'success',
    acknowledgeOutcome: 'success',
    purchase: null,
    purchaseSheetCount: 0,
    ...overrides,
  };

  return {
    state,
    async getProduct(productId) {
      await applyOutcome(state.productOutcome);
      return {productId, price: FAKE_PRICE};
    },
    async buy(productId) {
      const status = state.buyOutcome;
      state.purchaseSheetCount += 1;
      if (state.purchase !== null) return {status: 'alreadyOwned', purchase: null};
      if (status === 'cancelled' || status === 'error') return {status, purchase: null};
      await applyOutcome(status);
      const isPending = status === 'pending';
      state.purchase = createFakePurchase({productId, isPending, isAcknowledged: false});
      return {status, purchase: state.purchase};
    },
    async restore() {
      const purchases = state.purchase === null ? [] : [state.purchase];
      await applyOutcome(state.restoreOutcome);
      return purchases;
    },
    async acknowledge(purchaseToken) {
      await applyOutcome(state.acknowledgeOutcome);
      if (state.purchase?.purchaseToken === purchaseToken) {
        state.purchase = {...state.purchase, isAcknowledged: true};
      }
      return null;
    },
  };
}
