import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, ScrollTemplate, spacing, Text } from '@/design-system';
import type { RootScreenProps } from '@/navigation/routes';

const TOPICS = [
  { name: 'neverSold', icon: 'eye-off', tint: 'green' },
  { name: 'stored', icon: 'database', tint: 'purple' },
  { name: 'model', icon: 'zap', tint: 'blue' },
  { name: 'encrypted', icon: 'lock', tint: 'orange' },
  { name: 'deletion', icon: 'trash-2', tint: 'pink' },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();

  return (
    <ScrollTemplate
      title={t('settings.privacy.title')}
      onBack={navigation.goBack}
      contentStyle={styles.content}
    >
      {TOPICS.map(({ name, icon, tint }) => (
        <Card key={name} style={styles.card}>
          <IconTile icon={icon} tint={tint} />
          <View style={styles.text}>
            <Text role="heading" variant="strong">
              {t(`settings.privacy.heading.${name}`)}
            </Text>
            <Text variant="smallBody" tone="secondary">
              {t(`settings.privacy.text.${name}`)}
            </Text>
          </View>
        </Card>
      ))}
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
