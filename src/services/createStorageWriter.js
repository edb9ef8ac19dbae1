import {createStore} from '../utils/createStore';

/** One failure may be transient. The user is told when the retry fails too. */
const REPORTED_FAILURE_COUNT = 2;

/**
 * Runs storage writes. The services keep their state in memory, so a failed write stops nothing:
 * it stays pending, and every later write retries it first.
 */
export function createStorageWriter() {
  const store = createStore({isFailing: false});
  const pendingWrites = new Map();
  let failureCount = 0;

  function runWrite(writeValue) {
    try {
      writeValue();
      return true;
    } catch (error) {
      if (failureCount === 0) console.warn('Storage write failed and will be retried', error);
      return false;
    }
  }

  function retryPendingWrites() {
    for (const [key, writeValue] of pendingWrites) {
      if (runWrite(writeValue)) pendingWrites.delete(key);
    }
    failureCount = pendingWrites.size === 0 ? 0 : failureCount + 1;
    const isFailing = failureCount >= REPORTED_FAILURE_COUNT;
    if (isFailing !== store.getSnapshot().isFailing) store.setSnapshot({isFailing});
  }

  /** `writeValue` supersedes a pending write with the same `key`. */
  function submitWrite(key, writeValue) {
    pendingWrites.delete(key);
    pendingWrites.set(key, writeValue);
    retryPendingWrites();
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    submitWrite,
    retryPendingWrites,
  };
}
