import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../tokens';
import { IconButton, Text } from '../atoms';

export interface ScreenHeaderProps {
  /** A large title, unless the header has a back or close button. */
  title?: string;
  subtitle?: string;
  /** A control in the position of the title. */
  titleControl?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  /** Plain icon buttons, whose glyphs align with the gutter. */
  actions?: ReactNode;
  /** Text or a bordered button, whose edge aligns with the gutter. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleControl,
  onBack,
  onClose,
  actions,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isLarge = !onBack && !onClose;
  const smallVariant = subtitle === undefined ? 'title' : 'strong';

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
      <View
        style={[
          styles.titles,
          isLarge && styles.largeTitles,
          isLarge && !!trailing && styles.rigidTitles,
        ]}
      >
        {!!titleControl && <View style={styles.titleControl}>{titleControl}</View>}
        {!!title && (
          <Text
            role="heading"
            variant={isLarge ? 'display' : smallVariant}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      {!!trailing && (
        <View style={[styles.trailing, isLarge && styles.shrinkingTrailing]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  largeTitles: { paddingHorizontal: spacing.md },
  titleControl: { paddingEnd: spacing.sm, paddingVertical: spacing.xs },
  trailing: { maxWidth: '55%', paddingEnd: spacing.md },
  // A large title is often one long word, so the control beside it shrinks first.
  rigidTitles: { flexShrink: 0, maxWidth: '65%' },
  shrinkingTrailing: { flexShrink: 1, maxWidth: '100%', marginStart: 'auto' },
});
