import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserId } from '@/contexts/SessionContext';
import { Button, IconButton, spacing, TextField, type TextInputHandle } from '@/design-system';
import { describeError } from '@/i18n/describeError';
import type { Membership } from '@/services/api/endpoints/api.schemas';
import { getMemberName } from '@/utils/memberNames';

import { useCommentDraft } from '../../hooks/useCommentDraft';
import { completeMention, findMentionCandidates } from '../../utils/mentions';

interface CommentFieldProps {
  threadId: string;
  members: Membership[];
}

const MAX_COMMENT_LENGTH = 2_000;
const MAX_CANDIDATE_COUNT = 4;

export function CommentField({ threadId, members }: CommentFieldProps) {
  const { t } = useTranslation();
  const currentUserId = useUserId();
  const inputRef = useRef<TextInputHandle>(null);
  const { text, setText, postComment, isPosting, error } = useCommentDraft(threadId, members);
  const [cursorIndex, setCursorIndex] = useState(text.length);

  const textBeforeCursor = text.slice(0, cursorIndex);
  const teammates = members.filter(({ userId }) => userId !== currentUserId);
  const candidates = findMentionCandidates(textBeforeCursor, teammates);
  const characterCount = [...text.trim()].length;
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;
  const requestError = error ? describeError(t, error) : undefined;

  // The selection event of an edit may arrive later than its text.
  function changeText(value: string) {
    if (cursorIndex >= text.length) setCursorIndex(value.length);
    setText(value);
  }

  function insertMention(member: Membership) {
    const completedText = completeMention(textBeforeCursor, member, members);
    setText(completedText + text.slice(cursorIndex));
    setCursorIndex(completedText.length);
    inputRef.current?.focus();
  }

  return (
    <View>
      <View style={styles.candidates}>
        {candidates.slice(0, MAX_CANDIDATE_COUNT).map((member) => (
          <Button
            key={member.id}
            compact
            variant="secondary"
            icon="at-sign"
            label={getMemberName(member)}
            aria-label={t('comments.mention', { name: getMemberName(member) })}
            numberOfLines={1}
            onPress={() => insertMention(member)}
            style={styles.candidate}
          />
        ))}
      </View>
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          hideLabel
          multiline
          variant="note"
          label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          value={text}
          error={isTooLong ? t('comments.tooLong') : requestError}
          onChangeText={changeText}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          containerStyle={styles.field}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('comments.post')}
          disabled={characterCount === 0 || isTooLong}
          loading={isPosting}
          onPress={postComment}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  candidates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  candidate: { maxWidth: '100%', marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
