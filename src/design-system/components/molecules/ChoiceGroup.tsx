import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tint } from '../../tokens';
import { Card, Icon, Text, type IconName } from '../atoms';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  tint?: Tint;
}

interface ChoiceGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  /** Lays the choices out in two columns, not at their own widths. */
  grid?: boolean;
  onChange: (value: Value) => void;
}

/** Radio buttons that wrap, for choices with short labels. */
export function ChoiceGroup<Value extends string | undefined>({
  label,
  choices,
  value,
  grid = false,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Card
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'default'}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, grid && styles.gridChoice]}
          >
            {choice.icon && <Icon name={choice.icon} size={16} tone={choice.tint} />}
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              style={grid ? styles.gridLabel : styles.label}
            >
              {choice.label}
            </Text>
            {grid && isSelected && <Icon name="check" size={16} tone="accent" />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  gridChoice: { flexGrow: 1, flexBasis: '40%' },
  label: { flexShrink: 1 },
  gridLabel: { flex: 1 },
});
