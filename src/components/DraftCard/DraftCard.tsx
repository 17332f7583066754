import { StyleSheet, View } from 'react-native';

import { Card, LineIcon, PressableScale, pressScales, radii, spacing, Text } from '@/design-system';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import type { LocalDraft } from '@/services/outbox';

import { ContentText } from '../ContentText';
import { MailboxAlert } from '../MailboxAlert';
import { DraftActions } from './DraftActions';
import { DraftHeader } from './DraftHeader';
import { getDraftStatus } from './draftStatus';
import { useDraftNote } from './useDraftNote';

interface DraftCardProps {
  draft: LocalDraft;
  /** The thread on screen. The card then reads as its next message, without the subject. */
  thread?: Thread;
}

export function DraftCard({ draft, thread }: DraftCardProps) {
  const { editDraft } = useDraftActions();
  const mailbox = useMailbox(draft.content.mailboxId);
  const needsReconnect = draft.state === 'failed' && mailbox?.syncState === 'authError';
  const note = useDraftNote(draft);
  // A slow upload can still be stopped; a requested delivery cannot.
  const isSending = getDraftStatus(draft) === 'sending' && draft.serverStage === 'sendRequested';
  const body = draft.content.body.trim();

  // Editing from the thread means that the user has seen each reply in it.
  const openComposer = () =>
    editDraft(draft.id, thread && { lastSeenMessageId: thread.lastMessageId });

  const summary = (
    <View style={styles.summary}>
      <DraftHeader draft={draft} isThreadVisible={!!thread} />
      {!!body &&
        (thread ? (
          <ContentText text={body} numberOfLines={12} />
        ) : (
          <ContentText
            text={body.replace(/\s+/g, ' ')}
            variant="smallBody"
            tone="secondary"
            numberOfLines={2}
          />
        ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      {draft.state === 'editing' ? (
        <PressableScale pressScale={pressScales.row} onPress={openComposer}>
          {summary}
        </PressableScale>
      ) : (
        summary
      )}
      {!!note && !(needsReconnect && draft.failure?.code === 'reconnectRequired') && (
        <DraftNote text={note} isFailure={draft.state === 'failed'} />
      )}
      {needsReconnect && <MailboxAlert mailbox={mailbox} />}
      {!isSending && (
        <DraftActions draft={draft} isThreadVisible={!!thread} onEdit={openComposer} />
      )}
    </Card>
  );
}

function DraftNote({ text, isFailure }: { text: string; isFailure: boolean }) {
  const tone = isFailure ? 'danger' : 'secondary';
  return (
    <View style={styles.row}>
      <LineIcon
        name={isFailure ? 'alert-circle' : 'clock'}
        size={14}
        tone={tone}
        textVariant="tab"
      />
      <Text variant="tab" tone={tone} style={styles.labels}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.row },
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  labels: { flex: 1 },
});
