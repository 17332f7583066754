import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, opacities, pressScales, sizes } from '../../tokens';

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  pressScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: the button role, a 44 pt target and the press animation. */
export function PressableScale({
  pressScale = pressScales.control,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: durations.press }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      onPressIn={() => animateScale(pressScale)}
      onPressOut={() => animateScale(1)}
      style={[styles.target, pressableProps.disabled && styles.disabled, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
});
