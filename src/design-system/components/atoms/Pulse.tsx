import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../tokens';

interface PulseProps extends ViewProps {
  minOpacity?: number;
}

/** Fades its children in and out while work is in progress. */
export function Pulse({ minOpacity = 0.45, style, ...viewProps }: PulseProps) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(minOpacity, { duration: durations.pulse }), -1, true));
  }, [opacity, minOpacity]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
