import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone } from '../../tokens';
import { Button, Card, Icon, IconButton, Text, type ButtonAction, type IconName } from '../atoms';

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
  const isDanger = variant === 'danger';

  return (
    <Card
      variant={variant}
      role={isDanger ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, style]}
    >
      <View style={styles.summary}>
        <Icon name={icon} size={16} tone={ICON_TONES[variant]} />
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
  // The text wraps beside the action, which gets its own line only when it leaves less than this.
  summary: { flexBasis: '55%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1, paddingVertical: 6 },
  dismiss: { alignSelf: 'flex-start', marginEnd: -spacing.md },
});
