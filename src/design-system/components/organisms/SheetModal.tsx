import {
  BottomSheetModal,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InSheetContext, useBackHandler, useThemedStyles, useToast, type Theme } from '../../hooks';
import { durations, radii, spacing } from '../../tokens';
import { SheetContainer } from './SheetHost';

interface SheetModalProps {
  /** The accessibility label of the dialog. */
  label: string;
  /** Floats the sheet above the bottom edge, without a handle. */
  detached?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_ANIMATION = { duration: durations.push, easing: Easing.out(Easing.cubic) };

/** The base of sheets and dialogs. It slides in when mounted and out when unmounted. */
export function SheetModal({ label, detached = false, onClose, children }: SheetModalProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useContext(NavigationContext);

  useBackHandler(true, onClose);
  // A notification or a link can open another screen, which the portal would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    return () => modal?.dismiss();
  }, [hideToast]);

  // The library also reports the dismissal that follows an unmount, when the ref is already null.
  function reportUserDismissal() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE_ANIMATION}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      detached={detached}
      topInset={insets.top + spacing.xxl}
      bottomInset={detached ? insets.bottom + spacing.lg : 0}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={detached ? null : SheetHandle}
      style={detached && styles.detached}
      onDismiss={reportUserDismissal}
    >
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        // While the sheet slides out, a second tap must not repeat its action.
        onStartShouldSetResponderCapture={() => !modalRef.current}
        style={styles.dialog}
      >
        <InSheetContext value>{children}</InSheetContext>
      </View>
    </BottomSheetModal>
  );
}

// The library's backdrop, background and handle have accessibility labels in English only.
function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  function closeSheet() {
    Keyboard.dismiss();
    sheet.forceClose();
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={closeSheet}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    background: {
      borderRadius: radii.sheet,
      backgroundColor: colors.raised,
      pointerEvents: 'none',
    },
    detached: { marginHorizontal: spacing.gutter },
    dialog: { flex: 1 },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      marginBottom: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.dividerCenter,
    },
  });
