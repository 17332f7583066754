import { useEffect, useState } from 'react';
import type { CellRendererProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { durations } from '@/design-system';

// Longer than the animation, which starts some frames after the render on a busy device.
const RESET_DELAY_MS = 1.5 * durations.pop;

function createSlideAnimation(rowOffset: number): CSSAnimationProperties {
  return {
    animationName: { from: { transform: [{ translateY: `${rowOffset * 100}%` }] } },
    animationDuration: durations.pop,
    animationTimingFunction: 'ease-out',
  };
}

/**
 * A list cell that slides from its previous index, so that the gap of a removed row collapses.
 * Thread rows are equally tall, so unlike a layout transition it measures nothing.
 */
export function SlidingCell({
  index,
  item,
  cellKey,
  style,
  ...viewProps
}: CellRendererProps<unknown>) {
  const isMotionReduced = useReducedMotion();
  const [move, setMove] = useState({ from: index, to: index });
  if (move.to !== index) setMove({ from: move.to, to: index });
  const isSliding = move.from !== move.to && !isMotionReduced;

  useEffect(() => {
    if (!isSliding) return;
    // The same animation runs again only after it was removed.
    const timeoutId = setTimeout(() => setMove({ from: index, to: index }), RESET_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [index, isSliding]);

  return (
    <Animated.View
      {...viewProps}
      style={[style, isSliding && createSlideAnimation(move.from - move.to)]}
    />
  );
}
