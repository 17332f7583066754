import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/contexts/SessionContext';
import { Banner, Card, Icon, ScrollTemplate, spacing, Text } from '@/design-system';
import type { SignInLink } from '@/navigation/deepLinks';

import { CodeForm } from './components/CodeForm';
import { EmailForm } from './components/EmailForm';
import { MagicLinkDialog } from './components/MagicLinkDialog';
import { Wordmark } from './components/Wordmark';
import { useSignIn } from './hooks/useSignIn';

interface SignInScreenProps {
  link: SignInLink | undefined;
  onLinkHandled: () => void;
}

export function SignInScreen({ link, onLinkHandled }: SignInScreenProps) {
  const { t } = useTranslation();
  const { signOutReason } = useSession();
  const flow = useSignIn();
  const { codeRequest } = flow;

  return (
    <ScrollTemplate gradient contentStyle={styles.content}>
      <View style={styles.header}>
        <Wordmark />
      </View>
      {signOutReason === 'expired' && <Banner icon="info" title={t('errors.unauthorized')} />}
      {signOutReason === 'deleted' && (
        <Banner icon="check-circle" title={t('signIn.accountDeleted')} />
      )}
      <Card variant="raised" style={styles.card}>
        {codeRequest ? (
          <CodeForm key={codeRequest.requestedAt} codeRequest={codeRequest} flow={flow} />
        ) : (
          <EmailForm codeDelivery={flow.codeDelivery} />
        )}
      </Card>
      <View style={styles.footer}>
        <View style={styles.privacyNote}>
          <Icon name="lock" size={13} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.privacyText}>
            {t('signIn.privacy')}
          </Text>
        </View>
      </View>
      {link && <MagicLinkDialog link={link} flow={flow} onHandled={onLinkHandled} />}
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  header: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.xxxl },
  card: { gap: spacing.md, padding: spacing.xxl },
  footer: { flexGrow: 2, justifyContent: 'flex-end' },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
