import type { Mailbox } from '../api/endpoints/api.schemas';

type Signer = Pick<Mailbox, 'signature'> | undefined;

const formatSignature = (mailbox: Signer) => (mailbox?.signature ? `\n\n${mailbox.signature}` : '');

export function appendSignature(text: string, mailbox: Signer): string {
  return text + formatSignature(mailbox);
}

export function removeSignature(body: string, mailbox: Signer): string {
  const signature = formatSignature(mailbox);
  return body.endsWith(signature) ? body.slice(0, body.length - signature.length) : body;
}

/** A signature that the user has edited stays as it is. */
export function replaceSignature(body: string, previous: Signer, next: Signer): string {
  if (!body.endsWith(formatSignature(previous))) return body;
  return appendSignature(removeSignature(body, previous), next);
}
