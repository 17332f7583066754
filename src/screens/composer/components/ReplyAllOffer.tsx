import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, maxFontScales, PressableScale, pressScales, spacing, Text } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Message } from '@/services/api/endpoints/api.schemas';
import {
  addOtherRecipients,
  includesOtherRecipient,
  listOtherRecipients,
} from '@/services/composition/replyRecipients';
import type { DraftContent } from '@/services/outbox';

import { FieldRow } from './FieldRow';

interface ReplyAllOfferProps {
  content: DraftContent;
  repliedMessage: Message;
  onAccept: (recipients: Pick<DraftContent, 'to' | 'cc'>) => void;
}

/** Names the people whom a reply leaves out, and adds them on a tap. */
export function ReplyAllOffer({ content, repliedMessage, onAccept }: ReplyAllOfferProps) {
  const { t } = useTranslation();
  const mailbox = useMailbox(content.mailboxId);
  if (!mailbox || includesOtherRecipient(content, repliedMessage, mailbox)) return null;

  const names = listOtherRecipients(repliedMessage, mailbox)
    .map(({ name, address }) => name || address)
    .join(', ');
  if (!names) return null;

  return (
    <FieldRow label="">
      <PressableScale
        aria-label={`${t('thread.replyAll')}: ${names}`}
        pressScale={pressScales.row}
        onPress={() => onAccept(addOtherRecipients(content, repliedMessage, mailbox))}
        style={styles.offer}
      >
        <Icon name="user-plus" size={16} tone="accent" />
        <Text
          variant="tab"
          tone="accent"
          maxFontSizeMultiplier={maxFontScales.header}
          style={styles.action}
        >
          {t('thread.replyAll')}
        </Text>
        <Text
          variant="tab"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.header}
          style={styles.names}
        >
          {names}
        </Text>
      </PressableScale>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexShrink: 1 },
  names: { flex: 1 },
});
