import { randomUUID } from 'node:crypto';

import type { MailboxCreation } from '@/services/api/endpoints/api.schemas';

import { callApi } from './api';

type ImapMailbox = 'INBOX' | 'Sent';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface TestEmail {
  subject: string;
  /** Plain text, unless `headers` sets another Content-Type. */
  body?: string;
  from?: string;
  to?: string;
  ageInDays?: number;
  headers?: Record<string, string>;
  imapMailbox?: ImapMailbox;
}

/** Returns an address that no other test uses. */
export function createAddress(name: string): string {
  return `${name.toLowerCase().replace(/\W+/g, '.')}@${randomUUID().slice(0, 8)}.example`;
}

/** Creates an empty account on the dev IMAP and SMTP server, and returns its settings. */
export function createMailAccount(address = createAddress('mail')): Promise<MailboxCreation> {
  return callApi('POST', '/dev/mail-accounts', { address });
}

function getMessagesPath(address: string, imapMailbox: ImapMailbox = 'INBOX'): string {
  return `/dev/mail-accounts/${address}/messages?imapMailbox=${imapMailbox}`;
}

export async function deliverEmail(address: string, email: TestEmail): Promise<void> {
  const isSent = email.imapMailbox === 'Sent';
  const correspondent = 'Priya Nair <priya@client.example>';
  const headers = {
    'Message-ID': `<${randomUUID()}@e2e.example>`,
    Date: new Date(Date.now() - (email.ageInDays ?? 0) * MS_PER_DAY).toUTCString(),
    From: email.from ?? (isSent ? address : correspondent),
    To: email.to ?? (isSent ? correspondent : address),
    Subject: email.subject,
    'MIME-Version': '1.0',
    'Content-Type': 'text/plain; charset=utf-8',
    ...email.headers,
  };
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  const bodyLines = (email.body ?? 'Hello.').split(/\r?\n/);
  const rawEmail = [...headerLines, '', ...bodyLines, ''].join('\r\n');
  await callApi('POST', getMessagesPath(address, email.imapMailbox), rawEmail);
}

export async function listEmails(address: string, imapMailbox?: ImapMailbox) {
  type EmailList = { items: { raw: string; isSeen: boolean }[] };
  return (await callApi<EmailList>('GET', getMessagesPath(address, imapMailbox))).items;
}
