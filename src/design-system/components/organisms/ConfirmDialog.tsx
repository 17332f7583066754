import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { triggerHaptic } from '../../haptics';
import { useTheme } from '../../hooks';
import { maxFontScales, spacing } from '../../tokens';
import { Button, IconTile, Text, type IconName } from '../atoms';
import { SheetModal } from './SheetModal';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  isConfirmDisabled?: boolean;
  loading?: boolean;
  /** The dialog stays visible until the caller hides it. */
  onConfirm: () => void;
  /** Called by the cancel button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive = false,
  isConfirmDisabled,
  loading,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  // With large text, the icon would push the buttons out of view.
  const hasRoomForIcon = useTheme().fontScale <= maxFontScales.header;
  if (!visible) return null;

  function confirmAction() {
    triggerHaptic('medium');
    onConfirm();
  }

  return (
    <SheetModal detached label={title} onClose={onClose}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          {icon && hasRoomForIcon && (
            <IconTile icon={icon} tint={destructive ? 'red' : 'blue'} size={48} />
          )}
          <Text
            role="heading"
            variant="title"
            align="center"
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {title}
          </Text>
          {!!message && (
            <Text variant="smallBody" tone="secondary" align="center">
              {message}
            </Text>
          )}
        </View>
        {children}
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          loading={loading}
          onPress={confirmAction}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
