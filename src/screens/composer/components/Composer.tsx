import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { MailboxAlert } from '@/components/MailboxAlert';
import { SnoozeSheet } from '@/components/SnoozeSheet';
import { SuggestionsSheet } from '@/components/SuggestionsSheet';
import { Button, maxFontScales, ScrollTemplate, type TextInputHandle } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import { useThread } from '@/hooks/useThread';
import type { DraftContent } from '@/services/outbox';

import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { useAutosave } from '../hooks/useAutosave';
import { useBodyEditor } from '../hooks/useBodyEditor';
import { useComposerForm } from '../hooks/useComposerForm';
import { useSavedToast } from '../hooks/useSavedToast';
import { useSendFlow } from '../hooks/useSendFlow';
import { useSendWarnings } from '../hooks/useSendWarnings';
import { BodyInput } from './BodyInput';
import { CameraDeniedDialog } from './CameraDeniedDialog';
import { ComposerDock } from './ComposerDock';
import { DraftAttachmentTile } from './DraftAttachmentTile';
import { HeaderFields } from './HeaderFields';
import { QuotedOriginal } from './QuotedOriginal';
import { ReplyNotices } from './ReplyNotices';
import { SendWarnings, SendWarningsDialog } from './SendWarnings';

interface ComposerProps {
  draftId: string;
  initialContent: DraftContent;
  onClose: () => void;
}

export function Composer({ draftId, initialContent, onClose }: ComposerProps) {
  const { t } = useTranslation();
  const form = useComposerForm(initialContent);
  const { content } = form;
  const { data: thread } = useThread(content.threadId);
  const mailbox = useMailbox(content.mailboxId);
  const teamThreadId = mailbox?.teamId && content.threadId;
  const repliedThread = content.kind === 'reply' ? thread : undefined;
  const sourceMessage = thread?.messages.find(({ id }) => id === content.sourceMessageId);

  const { isSaved, saveChanges } = useAutosave(draftId, form);
  useSavedToast(draftId, saveChanges);
  const attachments = useAttachmentPicker(form);
  const { changeBody, applySuggestion } = useBodyEditor(form, teamThreadId);
  const warnings = useSendWarnings(content, teamThreadId);
  const isSubjectMissing = !content.subject.trim();
  const sendFlow = useSendFlow(draftId, form, warnings.length > 0 || isSubjectMissing);
  const [openSheet, setOpenSheet] = useState<'sendLater' | 'suggestions'>();
  const bodyRef = useRef<TextInputHandle>(null);

  const closeSheet = () => setOpenSheet(undefined);
  const focusBody = () => bodyRef.current?.focus();

  return (
    <ScrollTemplate
      title={t(`composer.title.${content.kind}`)}
      subtitle={isSaved ? t('composer.saved') : ''}
      divider={false}
      onClose={onClose}
      contentStyle={styles.content}
      trailing={
        <Button
          compact
          icon="send"
          label={t('composer.send')}
          maxFontSizeMultiplier={maxFontScales.header}
          disabled={attachments.isAttaching}
          onPress={() => sendFlow.requestSend()}
        />
      }
      footer={
        <>
          {repliedThread && (
            <ReplyNotices
              thread={repliedThread}
              isShared={!!teamThreadId}
              lastSeenMessageId={content.lastSeenMessageId}
              unansweredQuestions={content.unansweredQuestions}
            />
          )}
          <ComposerDock
            mailboxId={content.mailboxId}
            isAttaching={attachments.isAttaching}
            onAttach={attachments.attachFiles}
            onSendLater={() => sendFlow.validateDraft() && setOpenSheet('sendLater')}
            onAiDraft={() => setOpenSheet('suggestions')}
          />
        </>
      }
    >
      {mailbox?.syncState === 'authError' && <MailboxAlert mailbox={mailbox} />}
      <HeaderFields
        form={form}
        repliedMessage={repliedThread && sourceMessage}
        autoFocus={initialContent.to.length === 0}
        onNext={focusBody}
      />
      <BodyInput
        ref={bodyRef}
        value={content.body}
        autoFocus={initialContent.to.length > 0 && initialContent.origin !== 'ai'}
        onChangeText={changeBody}
        onFocus={() => form.commitRecipientTexts()}
      />
      <SendWarnings warnings={warnings} />
      {content.attachments.map((attachment) => (
        <DraftAttachmentTile
          key={attachment.id}
          attachment={attachment}
          onRemove={() => attachments.removeAttachment(attachment)}
        />
      ))}
      {sourceMessage && (
        <QuotedOriginal message={sourceMessage} isInitiallyExpanded={content.kind === 'forward'} />
      )}
      <Pressable accessible={false} tabIndex={-1} onPress={focusBody} style={styles.blankSpace} />

      <SuggestionsSheet
        visible={openSheet === 'suggestions'}
        target={
          repliedThread ?? {
            mailboxId: content.mailboxId,
            subject: content.subject,
            to: content.to,
          }
        }
        onPick={applySuggestion}
        onClose={closeSheet}
      />
      <SnoozeSheet
        visible={openSheet === 'sendLater'}
        title={t('composer.sendLater')}
        onSelect={sendFlow.requestSend}
        onClose={closeSheet}
      />
      <SendWarningsDialog
        visible={sendFlow.isConfirming}
        warnings={warnings}
        isSubjectMissing={isSubjectMissing}
        onConfirm={sendFlow.confirmSend}
        onClose={sendFlow.cancelSend}
      />
      <CameraDeniedDialog
        visible={attachments.isPermissionDenied}
        onClose={attachments.dismissDenial}
      />
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  blankSpace: { flexGrow: 1 },
});
