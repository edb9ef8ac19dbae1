import {useState} from 'react';

/** Returns a view's width (0 before its first layout) and the `onLayout` handler that sets it. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen reports 0; keeping the last width avoids redrawing it when it is shown again.
  const onLayout = ({nativeEvent: {layout}}) => setWidth(current => layout.width || current);
  return [width, onLayout];
}
