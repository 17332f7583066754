import { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/api/core/apiError';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { cleanEmailAddress } from '@/utils/emailAddress';
import { createRequiredTextSchema, createTextSchema, emailSchema } from '@/utils/fieldSchemas';
import { normalizeDigits } from '@/utils/normalizeDigits';

import { findImapPreset } from './imapPresets';

const MAX_PORT = 65_535;

/** Each protocol's field names and standard ports. */
export const PROTOCOLS = {
  imap: {
    hostField: 'imapHost',
    portField: 'imapPort',
    tlsField: 'useTls',
    tlsPort: '993',
    startTlsPort: '143',
  },
  smtp: {
    hostField: 'smtpHost',
    portField: 'smtpPort',
    tlsField: 'smtpUseTls',
    tlsPort: '465',
    startTlsPort: '587',
  },
} as const;

const hostSchema = createRequiredTextSchema(255)
  .toLowerCase()
  .regex(/^[^\s/@]+$/, 'invalidHost');

const portSchema = z
  .string()
  .overwrite(normalizeDigits)
  .trim()
  .regex(/^\d+$/, 'invalidPort')
  .transform(Number)
  .refine((port) => port >= 1 && port <= MAX_PORT, 'invalidPort');

export const imapFormSchema = z.object({
  address: emailSchema,
  // Spaces may be part of a password, so it is not trimmed.
  password: z.string().min(1, 'required').max(1000, 'tooLong'),
  imapHost: hostSchema,
  imapPort: portSchema,
  useTls: z.boolean(),
  username: createRequiredTextSchema(320),
  smtpHost: hostSchema,
  smtpPort: portSchema,
  smtpUseTls: z.boolean(),
  smtpUsername: createTextSchema(320).transform((username) => username || undefined),
});

type ImapFormValues = z.input<typeof imapFormSchema>;
export type ImapSettings = z.output<typeof imapFormSchema>;
type ImapFieldName = keyof ImapFormValues;

export const IMAP_FIELD_NAMES = imapFormSchema.keyof().options;

/** Returns the settings that follow from the address alone. */
export function suggestFormValues(typedAddress: string): ImapFormValues {
  const address = cleanEmailAddress(typedAddress).toLowerCase();
  const preset = findImapPreset(address);
  const smtpPort = String(preset?.smtpPort ?? PROTOCOLS.smtp.tlsPort);
  return {
    address: typedAddress,
    password: '',
    imapHost: preset?.imapHost ?? '',
    imapPort: PROTOCOLS.imap.tlsPort,
    useTls: true,
    username: preset?.usesLocalPart ? address.replace(/@.*/, '') : address,
    smtpHost: preset?.smtpHost ?? '',
    smtpPort,
    smtpUseTls: smtpPort === PROTOCOLS.smtp.tlsPort,
    smtpUsername: preset?.usesLocalPart ? address : '',
  };
}

/** Returns a connected mailbox's settings, without the password, which the server never sends. */
export function getStoredFormValues(mailbox: Mailbox): ImapFormValues {
  const { address, username = address, smtpUsername = username } = mailbox;
  return {
    address,
    password: '',
    imapHost: mailbox.imapHost ?? '',
    imapPort: String(mailbox.imapPort ?? PROTOCOLS.imap.tlsPort),
    useTls: mailbox.useTls,
    username,
    smtpHost: mailbox.smtpHost ?? '',
    smtpPort: String(mailbox.smtpPort ?? PROTOCOLS.smtp.tlsPort),
    smtpUseTls: mailbox.smtpUseTls ?? true,
    smtpUsername: smtpUsername === username ? '' : smtpUsername,
  };
}

const FIELD_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ImapFieldName>> = {
  mailboxAlreadyConnected: 'address',
  imapAuthFailed: 'password',
  imapDisabled: 'imapHost',
  imapHostNotAllowed: 'imapHost',
  imapUnreachable: 'imapHost',
  imapTlsFailed: 'imapPort',
  smtpAuthFailed: 'smtpUsername',
  smtpDisabled: 'smtpHost',
  smtpHostNotAllowed: 'smtpHost',
  smtpUnreachable: 'smtpHost',
  smtpTlsFailed: 'smtpPort',
};

/** Attributes a failed connection test to the fields that caused it; none for any other error. */
export function getFieldErrors(error: unknown): { name: ImapFieldName; code: ApiErrorCode }[] {
  if (!(error instanceof ApiError)) return [];
  const causingField = FIELD_BY_ERROR_CODE[error.code];
  if (causingField) return [{ name: causingField, code: error.code }];
  return IMAP_FIELD_NAMES.flatMap((name) => {
    const code = error.fields[name];
    return code ? [{ name, code }] : [];
  });
}
