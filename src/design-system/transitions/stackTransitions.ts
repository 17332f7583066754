import {
  CardStyleInterpolators,
  type StackCardStyleInterpolator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../tokens';

const SLIDE_WIDTH_RATIO = 0.3;

const transitionSpec: StackNavigationOptions['transitionSpec'] = {
  open: {
    animation: 'timing',
    config: { duration: durations.push, easing: Easing.out(Easing.cubic) },
  },
  close: {
    animation: 'timing',
    config: { duration: durations.pop, easing: Easing.out(Easing.quad) },
  },
};

const interpolateSlideAndFade: StackCardStyleInterpolator = ({ current, inverted, layouts }) => {
  const offset = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.width * SLIDE_WIDTH_RATIO, 0],
  });
  return {
    cardStyle: {
      opacity: current.progress,
      transform: [{ translateX: Animated.multiply(offset, inverted) }],
    },
  };
};

type StackTransitions = Record<'push' | 'modal', StackNavigationOptions>;

const ANIMATED_TRANSITIONS: StackTransitions = {
  push: { transitionSpec, cardStyleInterpolator: interpolateSlideAndFade },
  modal: {
    transitionSpec,
    cardStyleInterpolator: CardStyleInterpolators.forVerticalIOS,
    gestureDirection: 'vertical',
    gestureEnabled: false,
  },
};

const STATIC_TRANSITIONS: StackTransitions = {
  push: { animation: 'none' },
  modal: { animation: 'none', gestureEnabled: false },
};

/** Returns screen options for pushed and modal screens that obey Reduce Motion. */
export function useStackTransitions(): StackTransitions {
  return useReducedMotion() ? STATIC_TRANSITIONS : ANIMATED_TRANSITIONS;
}
