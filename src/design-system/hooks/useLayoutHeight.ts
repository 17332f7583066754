import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and the `onLayout` handler that measures it. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  const measureHeight = useCallback(
    (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
    [],
  );
  return [height, measureHeight] as const;
}
