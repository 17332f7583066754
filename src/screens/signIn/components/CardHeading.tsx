import { StyleSheet, View } from 'react-native';

import { Divider, spacing, Text } from '@/design-system';

interface CardHeadingProps {
  title: string;
  message: string;
}

export function CardHeading({ title, message }: CardHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="smallBody" tone="secondary">
        {message}
      </Text>
      <Divider style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  divider: { marginTop: spacing.md, marginBottom: spacing.xs },
});
