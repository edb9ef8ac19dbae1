/** An observable value with the interface that `useSyncExternalStore` expects. */
export function createStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  /** A listener that throws stops neither the publisher nor the other listeners. */
  function notifyListener(listener) {
    try {
      listener(snapshot);
    } catch (error) {
      console.error('A store listener failed', error);
    }
  }

  return {
    getSnapshot: () => snapshot,
    setSnapshot(nextSnapshot) {
      snapshot = nextSnapshot;
      listeners.forEach(notifyListener);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
