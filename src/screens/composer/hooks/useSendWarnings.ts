import { useMemo } from 'react';

import { useComments } from '@/hooks/useComments';
import { findQuotedComments, findUnverifiedDetails } from '@/services/composition/sendChecks';
import type { DraftContent } from '@/services/outbox';

export interface SendWarning {
  kind: 'quotedComment' | 'unverifiedDetails';
  details: string[];
}

/** What the user should check before sending. `teamThreadId` is undefined for personal mail. */
export function useSendWarnings(content: DraftContent, teamThreadId?: string): SendWarning[] {
  const { data: comments } = useComments(teamThreadId);
  const text = `${content.subject}\n${content.body}`;
  const quotedComments = useMemo(
    () => (comments?.length ? findQuotedComments(text, comments) : []),
    [text, comments],
  );

  const warnings: SendWarning[] = [
    { kind: 'quotedComment', details: quotedComments.map((comment) => comment.text) },
    { kind: 'unverifiedDetails', details: findUnverifiedDetails(content) },
  ];
  return warnings.filter(({ details }) => details.length > 0);
}
