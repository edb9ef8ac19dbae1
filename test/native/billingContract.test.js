import {createFakeBilling, createFakePurchase} from '../../dev/fakes/createFakeBilling';
import {PRO_PRODUCT_ID} from '../../src/constants/billing';
import {listEnumValues, listKotlinFields, listObjectFields, loadKotlinParser} from './kotlinSource';

const TYPES_FILE = 'billing/BillingTypes.kt';

beforeAll(loadKotlinParser);

test('the fake product has exactly the Kotlin fields', async () => {
  const product = await createFakeBilling().getProduct(PRO_PRODUCT_ID);

  expect(listObjectFields(product)).toEqual(listKotlinFields(TYPES_FILE, 'StoreProduct'));
});

test('the fake purchase has exactly the Kotlin fields', async () => {
  const {purchase} = await createFakeBilling().buy(PRO_PRODUCT_ID);

  expect(listObjectFields(purchase)).toEqual(listKotlinFields(TYPES_FILE, 'StorePurchase'));
});

test('the fake purchase outcome has exactly the Kotlin fields', async () => {
  const outcome = await createFakeBilling({buyOutcome: 'cancelled'}).buy(PRO_PRODUCT_ID);

  expect(listObjectFields(outcome)).toEqual(listKotlinFields(TYPES_FILE, 'PurchaseOutcome'));
});

test('the fake returns exactly the Kotlin purchase statuses', async () => {
  const fakeStates = [
    {buyOutcome: 'success'},
    {buyOutcome: 'pending'},
    {buyOutcome: 'cancelled'},
    {purchase: createFakePurchase()},
    {buyOutcome: 'error'},
  ];

  const outcomes = await Promise.all(
    fakeStates.map(state => createFakeBilling(state).buy(PRO_PRODUCT_ID)),
  );

  expect(outcomes.map(({status}) => status)).toEqual(listEnumValues(TYPES_FILE, 'PurchaseStatus'));
});

test('the fake rejects with exactly the Kotlin error codes', async () => {
  const results = await Promise.allSettled(
    ['unavailable', 'error'].map(restoreOutcome => createFakeBilling({restoreOutcome}).restore()),
  );

  expect(results.map(({reason}) => reason.code)).toEqual(
    listEnumValues(TYPES_FILE, 'BillingErrorCode'),
  );
});
