import type * as Api from '@/services/api/endpoints/api.schemas';

import type { ApiData } from '../data';
import { appendItem, type RouteRequest } from '../route';

function getOverview(data: ApiData, address: string): Api.ContactOverview {
  const contact =
    data.contacts.find(({ emails }) => emails.includes(address)) ??
    appendItem(data.contacts, { id: address, ownerScope: data.user.id, emails: [address] });
  const threads = data.threads.filter((thread) => thread.correspondent.address === address);
  return {
    contact,
    threadCount: threads.length,
    recentThreads: threads,
    followUpThreads: threads.filter((thread) => thread.followUpState.startsWith('awaiting')),
    assignedThreads: threads.filter((thread) => thread.assigneeUserId),
  };
}

export const contactRoutes = {
  'GET /recipients': ({
    data,
  }: RouteRequest<undefined, Api.SuggestRecipientsParams>): Api.AddressList => ({
    items: data.recipients,
  }),
  'GET /mailboxes/:id/contact': ({ data, query }: RouteRequest<undefined, Api.GetContactParams>) =>
    getOverview(data, query.address),
  'PATCH /mailboxes/:id/contact': ({
    data,
    query,
    body,
  }: RouteRequest<Api.ContactUpdate, Api.UpdateContactParams>) => {
    const overview = getOverview(data, query.address);
    Object.assign(overview.contact, body);
    return overview;
  },
};
