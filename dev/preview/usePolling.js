import {useEffect, useReducer} from 'react';

const POLL_INTERVAL_MS = 100;

/** The fakes are plain mutable objects, so the components that show them re-render on a timer. */
export function usePolling() {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => {
    const timerId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);
  return forceRender;
}
