import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import { radii, spacing, type Tone } from '../../tokens';
import { Button, Card, Icon, Text, type ButtonAction, type IconName } from '../atoms';

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

const MAX_TEXT_WIDTH = 300;

export function EmptyState({ icon, iconTone = 'accent', title, message, action }: EmptyStateProps) {
  const textStyle = { maxWidth: MAX_TEXT_WIDTH * useTheme().fontScale };

  return (
    <View style={styles.container}>
      <Card variant="raised" style={styles.tile}>
        <Icon name={icon} size={30} tone={iconTone} />
      </Card>
      <Text role="heading" variant="title" align="center" style={textStyle}>
        {title}
      </Text>
      {!!message && (
        <Text tone="secondary" align="center" style={textStyle}>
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
