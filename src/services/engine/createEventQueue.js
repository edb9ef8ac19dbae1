/** Returns a dispatch function. An event raised during `handleEvent` waits for it to return. */
export function createEventQueue(handleEvent) {
  const events = [];
  let isDispatching = false;

  return event => {
    events.push(event);
    if (isDispatching) return;
    isDispatching = true;
    try {
      while (events.length > 0) handleEvent(events.shift());
    } finally {
      isDispatching = false;
    }
  };
}
