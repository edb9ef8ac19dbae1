/** Resolves once every promise callback that needs no timer has run. */
export function flushPromises() {
  return new Promise(resolve => require('node:timers').setImmediate(resolve));
}
