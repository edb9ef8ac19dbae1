import {useRef} from 'react';

const MAX_CLICK_DISTANCE_PX = 12;

/**
 * A mouse drag ends with a click on the control where it began, whereas Android cancels that press.
 * Returns the props of an element that discards such clicks.
 */
export function useClickAfterDragGuard() {
  const startRef = useRef({x: 0, y: 0});
  return {
    onPointerDownCapture({clientX, clientY}) {
      startRef.current = {x: clientX, y: clientY};
    },
    onClickCapture(event) {
      const {x, y} = startRef.current;
      const isKeyboardClick = event.detail === 0;
      const isDrag = Math.hypot(event.clientX - x, event.clientY - y) > MAX_CLICK_DISTANCE_PX;
      if (isDrag && !isKeyboardClick) event.stopPropagation();
    },
  };
}
