import { ScrollView, StyleSheet, View } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { sizes, spacing } from '../../tokens';
import { PressableScale, Text } from '../atoms';

interface TabStripItem<Value extends string> {
  value: Value;
  label: string;
  /** A formatted count. */
  badge?: string;
  accessibilityLabel?: string;
}

interface TabStripProps<Value extends string> {
  tabs: TabStripItem<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useThemedStyles(createStyles);

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <PressableScale
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={tab.accessibilityLabel}
            onPress={() => onChange(tab.value)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text variant="tab" tone={isSelected ? 'default' : 'secondary'}>
                {tab.label}
              </Text>
              {!!tab.badge && (
                <Text variant="chip" tone={isSelected ? 'accent' : 'secondary'}>
                  {tab.badge}
                </Text>
              )}
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { paddingHorizontal: 10, paddingBottom: 6 },
    target: { justifyContent: 'center' },
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      minHeight: sizes.compactControl,
      paddingHorizontal: spacing.sm,
      borderRadius: 10,
      borderWidth: sizes.border,
      borderColor: 'transparent',
    },
    selectedTab: { backgroundColor: colors.selectedFill, borderColor: colors.selectedBorder },
  });
