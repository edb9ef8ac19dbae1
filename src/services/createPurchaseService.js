import {PRO_PRODUCT_ID} from '../constants/billing';
import {createStore} from '../utils/createStore';
import {callWithTimeout, catchBillingError} from './billingCalls';

/** The snapshot is `{isPro, isPending, operation}`; `operation` is null, `buy` or `restore`. */
export function createPurchaseService({billing, storage, writer, getWallClockMs}) {
  const isPro = storage.getEntitlement()?.pro ?? false;
  const store = createStore({isPro, isPending: false, operation: null});
  const updateSnapshot = changes => store.setSnapshot({...store.getSnapshot(), ...changes});
  let isRefreshNeeded = true;
  let confirmationCount = 0;
  let operationPromise = null;

  async function acknowledgePurchase(purchase) {
    const {failure} = await callWithTimeout(billing.acknowledge(purchase.purchaseToken));
    // Play refunds a purchase that is not acknowledged within three days.
    if (failure) isRefreshNeeded = true;
  }

  /** Stores what Play confirmed. `purchase` is undefined if Pro is not owned. */
  function confirmPurchase(purchase) {
    const isPending = purchase?.isPending ?? false;
    const pro = purchase !== undefined && !isPending;
    const entitlement = {
      pro,
      productId: PRO_PRODUCT_ID,
      purchaseToken: pro ? purchase.purchaseToken : null,
      verifiedAt: getWallClockMs(),
    };
    confirmationCount += 1;
    isRefreshNeeded = isPending;
    writer.submitWrite('entitlement', () => storage.saveEntitlement(entitlement));
    updateSnapshot({isPro: pro, isPending});
    if (pro && !purchase.isAcknowledged) acknowledgePurchase(purchase);
  }

  /** Only a successful query can remove Pro. A result older than another confirmation is stale. */
  async function queryPurchases() {
    const initialConfirmationCount = confirmationCount;
    const {value: purchases, failure} = await callWithTimeout(billing.restore());
    if (failure) {
      isRefreshNeeded = true;
      return failure;
    }
    if (confirmationCount === initialConfirmationCount) {
      const proPurchases = purchases.filter(({productId}) => productId === PRO_PRODUCT_ID);
      confirmPurchase(proPurchases.find(({isPending}) => !isPending) ?? proPurchases[0]);
    }
    if (store.getSnapshot().isPending) return 'pending';
    return store.getSnapshot().isPro ? 'restored' : 'nothingToRestore';
  }

  async function launchPurchase() {
    const {value: result, failure} = await catchBillingError(billing.buy(PRO_PRODUCT_ID));
    const outcome = failure ?? result.status;
    if (outcome === 'alreadyOwned') return queryPurchases();
    if (outcome === 'success' || outcome === 'pending') confirmPurchase(result.purchase);
    // Play can complete a purchase after it has reported a failure.
    else isRefreshNeeded = true;
    return outcome;
  }

  /** A call during an operation joins it, so a second tap starts no second purchase. */
  function runOperation(operation, runSteps) {
    if (operationPromise !== null) return operationPromise;
    updateSnapshot({operation});
    operationPromise = runSteps().finally(() => {
      operationPromise = null;
      updateSnapshot({operation: null});
    });
    return operationPromise;
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,

    /** Resolves to `{price}`, where `price` is null if the store cannot supply it. */
    async loadProduct() {
      const {value: product} = await callWithTimeout(billing.getProduct(PRO_PRODUCT_ID));
      return {price: product?.price ?? null};
    },

    /** Resolves to `success`, `cancelled`, or any outcome of `restorePurchases`. */
    buyPro: () => runOperation('buy', launchPurchase),

    /** Resolves to `restored`, `nothingToRestore`, `pending`, `unavailable` or `error`. */
    restorePurchases: () => runOperation('restore', queryPurchases),

    /** Queries Play once per process, and again while a purchase or a query is unfinished. */
    async refreshEntitlement() {
      if (!isRefreshNeeded || operationPromise !== null) return;
      isRefreshNeeded = false;
      await queryPurchases();
    },
  };
}
