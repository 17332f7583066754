import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '../../tokens';
import { Button, Card, Icon, Text, type ButtonAction, type IconName } from '../atoms';

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, iconTone = 'accent', title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Card variant="raised" style={styles.tile}>
        <Icon name={icon} size={30} tone={iconTone} />
      </Card>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
  },
  action: { marginTop: spacing.lg },
});
