import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useThemedStyles, type Theme, type ToastOptions } from '../../hooks';
import { durations, maxFontScales, radii, shadows, sizes, spacing } from '../../tokens';
import { Button, Icon, Text } from '../atoms';

interface ToastProps extends ToastOptions {
  onHide: () => void;
}

const DEFAULT_DURATION_MS = 5000;
const TONE_ICONS = { success: 'check-circle', error: 'alert-circle', info: 'info' } as const;

export function Toast({
  message,
  tone = 'success',
  action,
  durationMs = DEFAULT_DURATION_MS,
  onHide,
}: ToastProps) {
  const styles = useThemedStyles(createStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeoutId);
  }, [message, durationMs, onHide]);

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View
      role={tone === 'error' ? 'alert' : 'status'}
      entering={FadeInDown.duration(durations.fast)}
      style={[styles.toast, styles[tone]]}
    >
      <Icon name={TONE_ICONS[tone]} tone={tone === 'error' ? 'danger' : 'default'} />
      <Text variant="label" maxFontSizeMultiplier={maxFontScales.header} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          tone="default"
          label={action.label}
          maxFontSizeMultiplier={maxFontScales.header}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 50,
      paddingStart: 14,
      borderRadius: radii.row,
      borderWidth: sizes.border,
      boxShadow: shadows.floating,
    },
    success: { backgroundColor: colors.successFill, borderColor: colors.successBorder },
    error: { backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder },
    info: { backgroundColor: colors.raised, borderColor: colors.border },
    message: { flex: 1, padding: spacing.sm },
    action: { maxWidth: '50%' },
  });
