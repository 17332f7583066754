import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, spacing, Text } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useMailbox } from '@/hooks/useMailboxes';
import type { LocalDraft } from '@/services/outbox';

import { getDraftStatus } from './draftStatus';
import { DraftStatusChip } from './DraftStatusChip';

interface DraftHeaderProps {
  draft: LocalDraft;
  isThreadVisible: boolean;
}

/** In a list it leads with the recipients; in a thread with the sender, as the messages do. */
export function DraftHeader({ draft, isThreadVisible }: DraftHeaderProps) {
  const { t } = useTranslation();
  const { mailboxId, fromAddress = '', to, cc, bcc, subject, attachments } = draft.content;
  const sender = { name: useMailbox(mailboxId)?.senderName, address: fromAddress };
  const recipients = [...to, ...cc, ...bcc];
  const names = recipients.map(({ name, address }) => name || address).join(', ');
  const status = getDraftStatus(draft, useIsConnected());

  const { person, title, subtitle } = isThreadVisible
    ? {
        person: sender,
        title: t('common.you'),
        subtitle: names ? t('thread.message.recipients', { names }) : t('drafts.noRecipients'),
      }
    : {
        person: recipients[0] ?? { address: '' },
        title: names || t('drafts.noRecipients'),
        subtitle: subject || t('common.noSubject'),
      };

  return (
    <View style={styles.header}>
      <Avatar {...person} size={36} />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {attachments.length > 0 && <Icon name="paperclip" size={14} tone="secondary" />}
          <DraftStatusChip status={status} />
        </View>
        <Text
          variant={isThreadVisible ? 'caption' : 'labelRegular'}
          tone={isThreadVisible ? 'secondary' : 'default'}
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
