import type { DraftContent } from '../outbox';
import { parseRecipients } from './parseRecipients';

type MailtoFields = Pick<DraftContent, 'to' | 'cc' | 'bcc' | 'subject' | 'body'>;

/** Reads a mailto: link (RFC 6068). Other fields, such as `attach` and `from`, are ignored. */
export function parseMailto(url: string): MailtoFields {
  // The part before "?" is one more `to` field. Unlike in a form, "+" is not a space.
  const query = url
    .replace(/^mailto:\/*/i, 'to=')
    .replace('?', '&')
    .replace(/\+/g, '%2B');
  const fields = [...new URLSearchParams(query)];
  const getValues = (fieldName: string) =>
    fields.filter(([name]) => name.toLowerCase() === fieldName).map(([, value]) => value);

  return {
    to: parseRecipients(getValues('to').join(',')),
    cc: parseRecipients(getValues('cc').join(',')),
    bcc: parseRecipients(getValues('bcc').join(',')),
    subject: getValues('subject').join(' ').replace(/\s+/g, ' '),
    body: getValues('body').join('\n').replace(/\r\n/g, '\n'),
  };
}

export function isMailtoUrl(url: string): boolean {
  return /^mailto:/i.test(url);
}
