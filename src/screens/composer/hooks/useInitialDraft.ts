import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import { useDefaultMailbox } from '@/hooks/useDefaultMailbox';
import { useMailbox, useMailboxes } from '@/hooks/useMailboxes';
import { useThread } from '@/hooks/useThread';
import type { ComposerParams } from '@/navigation/routes';
import { ApiError } from '@/services/api/core/apiError';
import { createNewContent, getSuggestionFields } from '@/services/composition/newContent';
import { parseMailto } from '@/services/composition/parseMailto';
import { createResponseContent } from '@/services/composition/responseContent';
import type { DraftContent } from '@/services/outbox';

/** Builds the content that the Composer opens with, once its mailbox and thread are loaded. */
export function useInitialDraft(params: ComposerParams) {
  const outbox = useOutbox();
  const mailboxesQuery = useMailboxes();
  const threadQuery = useThread('threadId' in params ? params.threadId : undefined);
  const thread = threadQuery.data;
  const threadMailbox = useMailbox(thread?.mailboxId);
  const defaultMailbox = useDefaultMailbox(params.mode === 'new' ? params.mailboxId : undefined);

  function buildContent(): DraftContent | undefined {
    switch (params.mode) {
      case 'draft':
        return outbox.findDraft(params.draftId)?.content;
      case 'new':
        return defaultMailbox && createNewContent(defaultMailbox, { to: params.to ?? [] });
      case 'mailto':
        return defaultMailbox && createNewContent(defaultMailbox, parseMailto(params.url));
      default:
        if (!thread || !threadMailbox) return undefined;
        // A suggestion answers the server's newest message, which the stored copy may lack.
        if (params.suggestion && !params.messageId && threadQuery.isFetching) return undefined;
        return {
          ...createResponseContent({ ...params, thread, mailbox: threadMailbox }),
          ...(params.suggestion && getSuggestionFields(params.suggestion, threadMailbox)),
        };
    }
  }

  const [draftId] = useState(() => (params.mode === 'draft' ? params.draftId : randomUUID()));
  // Kept once built, so that the form stays open when its thread or mailbox is removed.
  const [builtContent, setBuiltContent] = useState(buildContent);
  const content = builtContent ?? buildContent();
  if (content !== builtContent) setBuiltContent(content);

  const failedQuery = [mailboxesQuery, threadQuery].find(
    (query) => !query.data && (query.isError || query.isPaused),
  );

  return {
    draftId,
    content,
    hasNoMailbox: mailboxesQuery.data?.length === 0,
    error: failedQuery && (failedQuery.error ?? new ApiError('network')),
    retryLoad: () => void failedQuery?.refetch(),
  };
}
