import type * as Api from '@/services/api/endpoints/api.schemas';

import type { RouteRequest } from '../route';

export const suggestionRoutes = {
  'POST /threads/:id/reply-suggestions': ({
    data,
  }: RouteRequest<Api.ReplySuggestionRequest>): Api.SuggestionList => ({ items: data.suggestions }),
  'POST /draft-suggestions': ({
    data,
  }: RouteRequest<Api.DraftSuggestionRequest>): Api.SuggestionList => ({ items: data.suggestions }),
};
