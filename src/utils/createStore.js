/** An observable value with the interface that `useSyncExternalStore` expects. */
export function createStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    getSnapshot: () => snapshot,
    setSnapshot(nextSnapshot) {
      snapshot = nextSnapshot;
      listeners.forEach(listener => listener(snapshot));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
