import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ContentText } from '@/components/ContentText';
import { Card, IconButton, LineIcon, radii, spacing, Text } from '@/design-system';
import type { Address } from '@/services/api/endpoints/api.schemas';
import { getFirstName } from '@/utils/memberNames';

interface OpenQuestionsCardProps {
  asker: Address;
  questions: string[];
  /** A suggestion has answered the thread's other questions. */
  isRemainder: boolean;
}

export function OpenQuestionsCard({ asker, questions, isRemainder }: OpenQuestionsCardProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || questions.length === 0) return null;

  const name = getFirstName({ displayName: asker.name, email: asker.address });
  return (
    <Card variant="note" style={styles.card}>
      <View style={styles.icon}>
        <LineIcon name="help-circle" size={16} tone="note" textVariant="labelStrong" />
      </View>
      <View style={styles.labels}>
        <Text variant="labelStrong" numberOfLines={1}>
          {isRemainder ? t('composer.alsoAsked', { name }) : t('composer.asked', { name })}
        </Text>
        {/* Above the keyboard, the card must leave room for the text being written. */}
        <ContentText
          text={questions.join(isKeyboardVisible ? ' ' : '\n')}
          variant="smallBody"
          numberOfLines={isKeyboardVisible ? 2 : 6}
        />
      </View>
      <IconButton
        compact
        icon="x"
        tone="secondary"
        label={t('common.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    padding: 0,
    borderRadius: radii.row,
  },
  icon: { paddingTop: spacing.md, paddingStart: spacing.md, paddingEnd: 10 },
  labels: { flex: 1, paddingVertical: spacing.md },
});
