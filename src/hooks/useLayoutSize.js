import {useState} from 'react';

/** Returns a view's size (0 × 0 before its first layout) and the `onLayout` handler that sets it. */
export function useLayoutSize() {
  const [size, setSize] = useState({width: 0, height: 0});

  function onLayout({nativeEvent: {layout}}) {
    // A hidden screen reports 0; keeping the last size avoids redrawing it when it is shown again.
    if (layout.width > 0) setSize({width: layout.width, height: layout.height});
  }

  return [size, onLayout];
}
