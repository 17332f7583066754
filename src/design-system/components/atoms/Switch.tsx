import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../hooks';
import { durations, radii, shadows } from '../../tokens';

interface SwitchProps {
  value: boolean;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws the state only. `SwitchRow` makes the whole row the control. */
export function Switch({ value }: SwitchProps) {
  const { colors, isRtl } = useTheme();
  const checkedOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? checkedOffset : 0, { duration: durations.fast }) },
    ],
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: value ? colors.accent : colors.controlOutline }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    boxShadow: shadows.control,
  },
});
