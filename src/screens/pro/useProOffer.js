import {useCallback, useEffect, useState} from 'react';
import {useServices, useSnapshot} from '../../context/ServicesContext';

const OWNED_OUTCOMES = ['success', 'restored'];

/** The entitlement can change after an operation, as when a pending payment is confirmed. */
function getDisplayedOutcome({outcome, isPro, isPending, isStoreUnavailable}) {
  if (isPro) return OWNED_OUTCOMES.includes(outcome) ? outcome : null;
  if (isPending) return 'pending';
  if (outcome !== null && outcome !== 'pending') return outcome;
  return isStoreUnavailable ? 'unavailable' : null;
}

/** `product` is null while it loads, and has a null `price` if the store is unavailable. */
export function useProOffer() {
  const {purchases} = useServices();
  const {isPro, isPending, operation} = useSnapshot('purchases', snapshot => snapshot);
  const [product, setProduct] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const loadProduct = useCallback(() => {
    setProduct(null);
    setOutcome(null);
    purchases.loadProduct().then(setProduct);
  }, [purchases]);

  useEffect(() => {
    if (!purchases.getSnapshot().isPro) loadProduct();
  }, [purchases, loadProduct]);

  async function runOperation(startOperation) {
    setOutcome(null);
    setOutcome(await startOperation());
  }

  const isStoreUnavailable = product?.price === null;
  return {
    isPro,
    isPending,
    operation,
    product,
    outcome: getDisplayedOutcome({outcome, isPro, isPending, isStoreUnavailable}),
    loadProduct,
    buyPro: () => runOperation(purchases.buyPro),
    restorePurchases: () => runOperation(purchases.restorePurchases),
  };
}
