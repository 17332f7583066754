import type * as Api from '@/services/api/endpoints/api.schemas';

import { appendItem, excludeById, type RouteRequest } from '../route';

export const sortingRuleRoutes = {
  'GET /sorting-rules': ({ data }: RouteRequest): Api.SortingRuleList => ({
    items: data.sortingRules,
  }),
  'POST /sorting-rules': ({ data, body }: RouteRequest<Api.SortingRuleInput>): Api.SortingRule =>
    appendItem(data.sortingRules, { id: `rule-${body.senderAddress}`, ...body }),
  'DELETE /sorting-rules/:id': ({ data, id }: RouteRequest): void => {
    data.sortingRules = excludeById(data.sortingRules, id);
  },
};
