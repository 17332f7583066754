import { StyleSheet } from 'react-native';

import { spacing } from '../../tokens';
import { Text } from '../atoms';

interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps) {
  return (
    <Text role="heading" variant="overline" tone="secondary" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
});
