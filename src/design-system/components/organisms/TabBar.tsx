import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight, useThemedStyles, useToastInset, type Theme } from '../../hooks';
import { maxFontScales, radii, sizes, spacing } from '../../tokens';
import { Icon, PressableScale, Text, type IconName } from '../atoms';

export interface TabBarItem<Value extends string> {
  value: Value;
  label: string;
  icon: IconName;
}

interface TabBarProps<Value extends string> {
  tabs: TabBarItem<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabBar<Value extends string>({ tabs, value, onChange }: TabBarProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const [height, measureHeight] = useLayoutHeight();
  useToastInset({ bottom: height });

  return (
    <View role="tablist" onLayout={measureHeight} style={[styles.bar, { paddingBottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <PressableScale
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View style={styles.icon}>
              <Icon name={tab.icon} tone={isSelected ? 'default' : 'secondary'} />
            </View>
            <Text
              variant="chip"
              tone={isSelected ? 'default' : 'secondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.fixedWidth}
            >
              {tab.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      borderTopWidth: sizes.border,
      borderColor: colors.fillBorder,
      backgroundColor: colors.page,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '20%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 50,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.card,
      borderWidth: sizes.border,
      borderColor: 'transparent',
    },
    // Tabs are equally wide unless a label is wider than this.
    icon: { width: 64, maxWidth: '100%', alignItems: 'center' },
    selectedTab: { backgroundColor: colors.selectedFill, borderColor: colors.selectedBorder },
  });
