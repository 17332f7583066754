import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  type RefAttributes,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { triggerHaptic } from '../../haptics';
import { useTheme } from '../../hooks';
import { maxFontScales, opacities, radii, spacing, type Tint } from '../../tokens';
import { Icon, Text, type IconName } from '../atoms';

export interface SwipeAction {
  icon: IconName;
  label: string;
  tint: Tint;
  /** Slides the row off the screen before `onTrigger`; otherwise it springs back. */
  slidesOut: boolean;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  /** Revealed at the start edge. */
  startAction?: SwipeAction;
  /** Revealed at the end edge. */
  endAction?: SwipeAction;
  /** Lets the list stop scrolling during a swipe. Its identity must be stable. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 96;
const DIRECTION_THRESHOLD = 10;
// The action runs when the spring rests, so it is stiff and its rest thresholds are coarse.
const SPRING = {
  tension: 300,
  friction: 26,
  restSpeedThreshold: 2000,
  restDisplacementThreshold: 24,
};

// The library's types predate React's explicit `children` prop.
const SwipeRowWithChildren = SwipeRow as ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow>> & RefAttributes<SwipeRow<unknown>>
>;

/** Adds RTL support to the library's row. The caller also offers the actions to screen readers. */
export function SwipeableRow({
  startAction,
  endAction,
  onSwipingChange,
  children,
}: SwipeableRowProps) {
  const { isRtl } = useTheme();
  const { width } = useWindowDimensions();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [revealedEdge, setRevealedEdge] = useState<'start' | 'end'>();
  const [leftAction, rightAction] = isRtl ? [endAction, startAction] : [startAction, endAction];
  const isSwiping = revealedEdge !== undefined;

  useEffect(() => {
    if (!isSwiping) return;
    onSwipingChange(true);
    return () => onSwipingChange(false);
  }, [isSwiping, onSwipingChange]);

  function trackOffset({ value }: { value: number }) {
    const offsetFromStart = isRtl ? -value : value;
    const edge = offsetFromStart > 0 ? 'start' : 'end';
    setRevealedEdge(value === 0 ? undefined : edge);
  }

  function triggerAction(action: SwipeAction | undefined) {
    action?.onTrigger();
    rowRef.current?.closeRow();
  }

  return (
    <SwipeRowWithChildren
      ref={rowRef}
      {...SPRING}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={DIRECTION_THRESHOLD}
      disableRightSwipe={!leftAction}
      disableLeftSwipe={!rightAction}
      leftActivationValue={ACTIVATION_DISTANCE}
      rightActivationValue={-ACTIVATION_DISTANCE}
      leftActionValue={leftAction?.slidesOut ? width : 0}
      rightActionValue={rightAction?.slidesOut ? -width : 0}
      onLeftActionStatusChange={() => triggerHaptic('light')}
      onRightActionStatusChange={() => triggerHaptic('light')}
      onLeftAction={() => triggerAction(leftAction)}
      onRightAction={() => triggerAction(rightAction)}
      onSwipeValueChange={trackOffset}
      onRowDidClose={() => setRevealedEdge(undefined)}
    >
      <SwipeUnderlay
        edge={revealedEdge}
        action={revealedEdge === 'start' ? startAction : endAction}
      />
      <SwipeSurface isSwiping={isSwiping}>{children}</SwipeSurface>
    </SwipeRowWithChildren>
  );
}

interface SwipeUnderlayProps {
  edge?: 'start' | 'end';
  action?: SwipeAction;
  /** Injected by the library. */
  leftActionActivated?: boolean;
  /** Injected by the library. */
  rightActionActivated?: boolean;
}

function SwipeUnderlay({
  edge,
  action,
  leftActionActivated,
  rightActionActivated,
}: SwipeUnderlayProps) {
  const { colors } = useTheme();
  if (!edge || !action) return null;
  const isActivated = leftActionActivated || rightActionActivated;

  return (
    <View
      aria-hidden
      style={[styles.underlay, { backgroundColor: colors.tints[action.tint].fill }]}
    >
      <View style={[styles.action, styles[edge], !isActivated && styles.inactiveAction]}>
        <Icon name={action.icon} size={22} tone={action.tint} />
        <Text
          variant="captionStrong"
          tone={action.tint}
          align="center"
          maxFontSizeMultiplier={maxFontScales.fixedWidth}
        >
          {action.label}
        </Text>
      </View>
    </View>
  );
}

function SwipeSurface({ isSwiping, children }: PropsWithChildren<{ isSwiping: boolean }>) {
  const { colors } = useTheme();
  return (
    <View
      collapsable={false}
      style={isSwiping && [styles.swipingSurface, { backgroundColor: colors.page }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1, justifyContent: 'center' },
  action: {
    width: ACTIVATION_DISTANCE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  start: { alignSelf: 'flex-start' },
  end: { alignSelf: 'flex-end' },
  inactiveAction: { opacity: opacities.inactive, transform: [{ scale: 0.9 }] },
  swipingSurface: { borderRadius: radii.row, pointerEvents: 'none' },
});
