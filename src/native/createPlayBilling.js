import {NativeModules} from 'react-native';

/** Returns the billing interface of docs/native-contract.md on BillingModule.kt. */
export function createPlayBilling() {
  const nativeModule = NativeModules.SunspotBilling;

  return {
    getProduct: productId => nativeModule.getProduct(productId),
    buy: productId => nativeModule.buy(productId),
    restore: () => nativeModule.restore(),
    acknowledge: purchaseToken => nativeModule.acknowledge(purchaseToken),
  };
}
