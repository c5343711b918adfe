import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is 0 before its first layout, and its `onLayout` handler. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = (event: LayoutChangeEvent) =>
    setWidth(event.nativeEvent.layout.width);
  return [width, handleLayout] as const;
}
