import type * as Api from '@/services/api/endpoints/api.schemas';

import { buildMailbox } from '../../builders';
import { appendItem, excludeById, findById, type RouteRequest } from '../route';

export const CONSENT_URL = 'https://provider.example/consent';

export const mailboxRoutes = {
  'GET /mailboxes': ({ data }: RouteRequest): Api.MailboxList => ({ items: data.mailboxes }),
  'POST /mailboxes': ({ data, body }: RouteRequest<Api.MailboxCreation>): Api.Mailbox => {
    const { address, teamId } = body;
    const mailbox = buildMailbox({ id: 'mailbox-created', address, teamId, syncState: 'syncing' });
    return appendItem(data.mailboxes, mailbox);
  },
  'PATCH /mailboxes/:id': ({ data, id, body }: RouteRequest<Api.MailboxUpdate>): Api.Mailbox =>
    Object.assign(findById(data.mailboxes, id), body),
  'DELETE /mailboxes/:id': ({ data, id }: RouteRequest): void => {
    data.mailboxes = excludeById(data.mailboxes, id);
  },
  'PUT /mailboxes/:id/connection': ({
    data,
    id,
  }: RouteRequest<Api.ConnectionSettings>): Api.Mailbox =>
    Object.assign(findById(data.mailboxes, id), { syncState: 'ok' }),
  'POST /mailbox-syncs': (): void => {},

  'GET /oauth/providers': ({ data }: RouteRequest): Api.OauthProviderList => ({
    items: data.oauthProviders,
  }),
  'POST /oauth/authorizations': (
    _request: RouteRequest<Api.OauthAuthorizationRequest>,
  ): Api.OauthAuthorization => ({ url: CONSENT_URL }),
  'POST /oauth/completions': ({ data }: RouteRequest<Api.OauthCompletion>): Api.Mailbox =>
    appendItem(
      data.mailboxes,
      buildMailbox({ id: 'mailbox-gmail', provider: 'gmail', address: 'mara@gmail.example' }),
    ),
};
