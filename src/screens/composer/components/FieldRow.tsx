import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing, Text, useThemedStyles, type Theme } from '@/design-system';

interface FieldRowProps {
  label: string;
  children: ReactNode;
}

const ROW_HEIGHT = 48;

/** A header field of the email. The control inside carries the accessibility label. */
export function FieldRow({ label, children }: FieldRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const allLabels = [t('composer.from'), t('composer.fields.to'), t('composer.subject')].join('\n');

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.label}>
        <Text variant="labelRegular" maxFontSizeMultiplier={maxFontScales.header} tone="secondary">
          {label}
        </Text>
        {/* Gives each row the width of the longest label, in any language. */}
        <Text
          variant="labelRegular"
          maxFontSizeMultiplier={maxFontScales.header}
          style={styles.sizer}
        >
          {allLabels}
        </Text>
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      borderBottomWidth: sizes.border,
      borderColor: colors.border,
    },
    label: { justifyContent: 'center', minWidth: 52, maxWidth: '35%', minHeight: ROW_HEIGHT },
    sizer: { height: 0, overflow: 'hidden', opacity: 0 },
    control: { flex: 1, justifyContent: 'center', minHeight: ROW_HEIGHT, paddingVertical: 2 },
  });
