import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, PressableScale, pressScales, spacing, Text } from '@/design-system';
import type { User } from '@/services/api/endpoints/api.schemas';

interface ProfileRowProps {
  user: User | undefined;
  onPress: () => void;
}

export function ProfileRow({ user, onPress }: ProfileRowProps) {
  const { t } = useTranslation();
  return (
    <PressableScale
      accessibilityHint={t('settings.profile.title')}
      pressScale={pressScales.row}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar address={user?.email ?? ''} name={user?.displayName} size={48} />
      <View style={styles.labels}>
        <Text variant="strong" numberOfLines={2}>
          {user?.displayName ?? t('settings.profile.title')}
        </Text>
        {user && (
          <Text variant="smallBody" tone="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={16} tone="secondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  labels: { flex: 1 },
});
