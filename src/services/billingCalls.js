import {BILLING_ERROR, BILLING_UNAVAILABLE} from '../constants/billing';
import {SECOND_MS} from '../constants/time';

const BILLING_TIMEOUT_MS = 15 * SECOND_MS;
const OUTCOME_BY_ERROR_CODE = {[BILLING_UNAVAILABLE]: 'unavailable', [BILLING_ERROR]: 'error'};

/** Resolves to `{value}` or `{failure}`, where `failure` is `unavailable` or `error`. */
export async function catchBillingError(promise) {
  try {
    return {value: await promise};
  } catch (error) {
    if (!(error.code in OUTCOME_BY_ERROR_CODE)) console.error('Unexpected billing error', error);
    return {failure: OUTCOME_BY_ERROR_CODE[error.code] ?? 'error'};
  }
}

/** Play's callbacks may never arrive, so every call except the purchase sheet has a timeout. */
export function callWithTimeout(promise) {
  return new Promise(resolve => {
    const timerId = setTimeout(() => resolve({failure: 'unavailable'}), BILLING_TIMEOUT_MS);
    catchBillingError(promise).then(result => {
      clearTimeout(timerId);
      resolve(result);
    });
  });
}
