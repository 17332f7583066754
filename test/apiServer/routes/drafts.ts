import type * as Api from '@/services/api/endpoints/api.schemas';

import { buildDraft } from '../../builders';
import { appendItem, excludeById, findById, type RouteRequest } from '../route';

function createStateRoute(sendState: Api.SendState) {
  return ({ data, id }: RouteRequest<unknown>): Api.Draft =>
    Object.assign(findById(data.drafts, id), { sendState, error: undefined });
}

export const draftRoutes = {
  'GET /drafts': ({ data }: RouteRequest): Api.DraftList => ({
    items: data.drafts.filter((draft) => draft.sendState !== 'sent'),
  }),
  'GET /drafts/:id': ({ data, id }: RouteRequest): Api.Draft => findById(data.drafts, id),
  'PUT /drafts/:id': ({ data, id, body }: RouteRequest<Api.DraftInput>): Api.Draft => {
    const draft = data.drafts.find((candidate) => candidate.id === id);
    return Object.assign(draft ?? appendItem(data.drafts, buildDraft({ id })), body);
  },
  'DELETE /drafts/:id': ({ data, id }: RouteRequest): void => {
    data.drafts = excludeById(data.drafts, id);
  },
  'DELETE /drafts/:id/attachments/:attachmentId': (): void => {},
  'POST /drafts/:id/send': createStateRoute('queued'),
  'POST /drafts/:id/retry': createStateRoute('queued'),
  'POST /drafts/:id/cancel': createStateRoute('editing'),
};
