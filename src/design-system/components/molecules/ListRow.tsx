import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useTheme } from '../../hooks';
import { pressScales, radii, spacing, type Tint } from '../../tokens';
import { Card, Icon, IconTile, PressableScale, Text, type IconName } from '../atoms';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  /** Drawn in a tile when the row has a subtitle, and bare otherwise. */
  icon?: IconName;
  tint?: Tint;
  leading?: ReactNode;
  value?: string;
  /** Defaults to a check mark when `selected`, else to a chevron when pressable. `null` draws nothing. */
  trailing?: ReactNode;
  /** Content below the row, inside its border and outside its press target. */
  footer?: ReactNode;
  /** A boolean makes the row a radio button. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** The line limit of the title and of the subtitle. */
  numberOfLines?: number;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  destructive = false,
  tint = destructive ? 'red' : 'blue',
  leading,
  value,
  footer,
  selected,
  disabled,
  numberOfLines = 2,
  onPress,
  trailing = onPress && <RowIndicator selected={selected} />,
  ...accessibilityProps
}: ListRowProps) {
  // Large text fits so little on a line that the limit grows with it.
  const lineLimit = Math.round(numberOfLines * useTheme().fontScale);
  const content = (
    <>
      {leading}
      {icon && (subtitle ? <IconTile icon={icon} tint={tint} /> : <Icon name={icon} tone={tint} />)}
      <RowLabels
        title={title}
        subtitle={subtitle}
        value={value}
        destructive={destructive}
        numberOfLines={lineLimit}
      />
      {trailing}
    </>
  );

  return (
    <Card variant={selected ? 'selected' : 'default'} style={styles.card}>
      {onPress ? (
        <PressableScale
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          {...accessibilityProps}
          pressScale={pressScales.row}
          disabled={disabled}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </PressableScale>
      ) : (
        <View {...accessibilityProps} style={styles.row}>
          {content}
        </View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

type RowLabelsProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'destructive' | 'numberOfLines'
>;

function RowLabels({ title, subtitle, value, destructive, numberOfLines }: RowLabelsProps) {
  const titleText = (
    <Text
      variant={subtitle ? 'label' : 'bodyStrong'}
      tone={destructive ? 'danger' : 'default'}
      numberOfLines={numberOfLines}
    >
      {title}
    </Text>
  );
  const valueText = !!value && (
    <Text variant={subtitle ? 'caption' : 'smallBody'} tone="secondary" numberOfLines={2}>
      {value}
    </Text>
  );

  if (!subtitle) {
    return (
      <View style={[styles.labels, styles.wrappingLabels]}>
        {titleText}
        {valueText}
      </View>
    );
  }
  return (
    <>
      <View style={styles.labels}>
        {titleText}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {valueText && <View style={styles.value}>{valueText}</View>}
    </>
  );
}

function RowIndicator({ selected }: Pick<ListRowProps, 'selected'>) {
  if (selected === undefined) return <Icon name="chevron-right" size={16} tone="secondary" />;
  return selected ? <Icon name="check" tone="accent" /> : null;
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.row },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  wrappingLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '40%' },
  footer: { gap: spacing.sm, paddingHorizontal: ROW_PADDING, paddingBottom: spacing.md },
});
