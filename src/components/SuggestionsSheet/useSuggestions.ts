import { useQuery } from '@tanstack/react-query';

import type { DraftSuggestionRequest, Thread } from '@/services/api/endpoints/api.schemas';
import { suggestDrafts, suggestReplies } from '@/services/api/endpoints/suggestions';
import { queryKeys } from '@/services/query/queryKeys';

/** The thread to reply to, or the fields of a new email. */
export type SuggestionTarget = Thread | Omit<DraftSuggestionRequest, 'instruction'>;

export function isThreadTarget(target: SuggestionTarget): target is Thread {
  return 'id' in target;
}

/** Each fetch is a model call, so only a new message, an instruction or `refetch` starts one. */
export function useSuggestions(target: SuggestionTarget, instruction: string, isEnabled: boolean) {
  const targetKey = isThreadTarget(target) ? target.lastMessageId : target;

  return useQuery({
    queryKey: queryKeys.suggestions(targetKey, instruction),
    queryFn: async () => {
      const suggestions = isThreadTarget(target)
        ? await suggestReplies(target.id, { instruction: instruction || undefined })
        : await suggestDrafts({ ...target, instruction });
      return suggestions.items;
    },
    enabled: isEnabled && (isThreadTarget(target) || instruction !== ''),
    staleTime: Infinity,
    retry: false,
  });
}
