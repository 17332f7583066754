import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, IconButton, spacing } from '@/design-system';
import { useDraftActions } from '@/hooks/useDraftActions';
import type { LocalDraft, SendFailure } from '@/services/outbox';

import { getDraftStatus } from './draftStatus';

interface DraftActionsProps {
  draft: LocalDraft;
  isThreadVisible: boolean;
  onEdit: () => void;
}

export function DraftActions({ draft, isThreadVisible, onEdit }: DraftActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retryDraft, discardDraft } = useDraftActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { threadId } = draft.content;
  const failure = draft.state === 'failed' ? draft.failure : undefined;
  const needsReview = failure?.code === 'alreadyAnswered' && !isThreadVisible;
  // Editing a scheduled email cancels its schedule, so the button has to say that.
  const isScheduled = getDraftStatus(draft) === 'scheduled';

  function confirmDiscard() {
    setIsConfirming(false);
    discardDraft(draft.id);
  }

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        {needsReview && threadId ? (
          <Button
            compact
            icon="eye"
            label={t('drafts.review')}
            onPress={() => navigation.navigate('Thread', { threadId })}
          />
        ) : (
          <Button
            compact
            variant="secondary"
            icon={isScheduled ? 'x-circle' : 'edit-2'}
            label={isScheduled ? t('drafts.cancelSend') : t('common.edit')}
            onPress={onEdit}
          />
        )}
        {failure && (
          <Button
            compact
            variant="secondary"
            icon="send"
            label={t(getRetryLabelKey(failure))}
            onPress={() => retryDraft(draft.id)}
          />
        )}
      </View>
      <IconButton
        compact
        variant="secondary"
        icon="trash-2"
        label={t('common.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="trash-2"
        title={t('drafts.discardTitle')}
        message={t('drafts.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

function getRetryLabelKey({ code }: SendFailure) {
  if (code === 'alreadyAnswered') return 'drafts.sendAnyway';
  return code === 'mayHaveBeenSent' ? 'drafts.sendAgain' : 'common.retry';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
