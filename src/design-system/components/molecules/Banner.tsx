import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks';
import { radii, spacing, type Tone } from '../../tokens';
import {
  Button,
  Card,
  IconButton,
  LineIcon,
  Text,
  type ButtonAction,
  type IconName,
} from '../atoms';

type BannerVariant = 'default' | 'ai' | 'note' | 'danger';

interface BannerProps {
  title: string;
  message?: string;
  icon: IconName;
  variant?: BannerVariant;
  action?: ButtonAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Rendered below the message. */
  children?: ReactNode;
}

const ICON_TONES: Record<BannerVariant, Tone> = {
  default: 'default',
  ai: 'accent',
  note: 'note',
  danger: 'danger',
};

export function Banner({
  title,
  message,
  icon,
  variant = 'default',
  action,
  onDismiss,
  style,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const isDanger = variant === 'danger';

  return (
    <Card
      variant={variant}
      role={isDanger ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, style]}
    >
      {/* The text wraps beside the action, which gets its own line when it leaves less than this. */}
      <View style={[styles.summary, { flexBasis: `${Math.min(55 * fontScale, 100)}%` }]}>
        <LineIcon name={icon} size={16} tone={ICON_TONES[variant]} textVariant="labelStrong" />
        <View style={styles.labels}>
          <Text variant="labelStrong" tone={isDanger ? 'danger' : 'default'}>
            {title}
          </Text>
          {!!message && (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          )}
          {children}
        </View>
        {onDismiss && (
          <IconButton
            compact
            icon="x"
            tone="secondary"
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {action && <Button compact variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  summary: { flexGrow: 1, flexDirection: 'row', gap: 10, paddingVertical: 6 },
  labels: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', marginVertical: -6, marginEnd: -spacing.md },
});
