import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { triggerHaptic } from '@/design-system';
import type { Comment, Membership } from '@/services/api/endpoints/api.schemas';
import { createComment } from '@/services/api/endpoints/comments';
import { queryKeys } from '@/services/query/queryKeys';

import { findMentionedUserIds } from '../utils/mentions';

interface CommentDraft {
  /** The idempotency key of `text`: posting it again after a lost response adds no duplicate. */
  id: string;
  text: string;
}

/** The text is kept in the persisted query cache until the server has stored the comment. */
export function useCommentDraft(threadId: string, members: Membership[]) {
  const queryClient = useQueryClient();
  const draftKey = queryKeys.commentDraft(threadId);
  const [draft, setDraft] = useState(() => queryClient.getQueryData<CommentDraft>(draftKey));

  function appendComment(comment: Comment) {
    const queryKey = queryKeys.comments(threadId);
    queryClient.setQueryData<Comment[]>(queryKey, (comments = []) => [
      ...comments.filter(({ id }) => id !== comment.id),
      comment,
    ]);
    void queryClient.invalidateQueries({ queryKey });
  }

  const mutation = useMutation({
    mutationFn: ({ id, text }: CommentDraft) =>
      createComment(threadId, {
        id,
        text: text.trim(),
        mentionedUserIds: findMentionedUserIds(text, members),
      }),
    onSuccess: (comment, postedDraft) => {
      triggerHaptic('success');
      appendComment(comment);
      // Text that was edited during the request stays in the field.
      if (queryClient.getQueryData<CommentDraft>(draftKey)?.id !== postedDraft.id) return;
      queryClient.removeQueries({ queryKey: draftKey });
      setDraft(undefined);
    },
    onError: () => triggerHaptic('error'),
  });

  function setText(text: string) {
    const editedDraft = { id: randomUUID(), text };
    setDraft(editedDraft);
    queryClient.setQueryData(draftKey, editedDraft);
    if (mutation.isError) mutation.reset();
  }

  function postComment() {
    if (draft) mutation.mutate(draft);
  }

  const { isPending: isPosting, error } = mutation;
  return { text: draft?.text ?? '', setText, postComment, isPosting, error };
}
