interface ImapPreset {
  providerName: string;
  domains: string[];
  imapHost: string;
  smtpHost: string;
  smtpPort: number;
  /** What the user must do at the provider before a connection works. */
  requirement: 'appPassword' | 'enableImap';
  /** IMAP takes the part of the address before the "@"; SMTP still takes all of it. */
  usesLocalPart?: boolean;
}

// Every preset serves IMAP with implicit TLS on port 993.
const IMAP_PRESETS: ImapPreset[] = [
  {
    providerName: 'iCloud',
    domains: ['icloud.com', 'me.com', 'mac.com'],
    imapHost: 'imap.mail.me.com',
    smtpHost: 'smtp.mail.me.com',
    smtpPort: 587,
    requirement: 'appPassword',
    usesLocalPart: true,
  },
  {
    providerName: 'Yahoo',
    domains: ['yahoo.com', 'ymail.com', 'yahoo.co.uk', 'yahoo.de', 'yahoo.fr', 'yahoo.es'],
    imapHost: 'imap.mail.yahoo.com',
    smtpHost: 'smtp.mail.yahoo.com',
    smtpPort: 465,
    requirement: 'appPassword',
  },
  {
    providerName: 'Fastmail',
    domains: ['fastmail.com', 'fastmail.fm'],
    imapHost: 'imap.fastmail.com',
    smtpHost: 'smtp.fastmail.com',
    smtpPort: 465,
    requirement: 'appPassword',
  },
  {
    providerName: 'Gmail',
    domains: ['gmail.com', 'googlemail.com'],
    imapHost: 'imap.gmail.com',
    smtpHost: 'smtp.gmail.com',
    smtpPort: 465,
    requirement: 'appPassword',
  },
  {
    providerName: 'GMX',
    domains: ['gmx.net', 'gmx.de', 'gmx.at', 'gmx.ch'],
    imapHost: 'imap.gmx.net',
    smtpHost: 'mail.gmx.net',
    smtpPort: 465,
    requirement: 'enableImap',
  },
  {
    providerName: 'GMX',
    domains: ['gmx.com'],
    imapHost: 'imap.gmx.com',
    smtpHost: 'mail.gmx.com',
    smtpPort: 465,
    requirement: 'enableImap',
  },
  {
    providerName: 'Zoho',
    domains: ['zoho.com', 'zohomail.com'],
    imapHost: 'imap.zoho.com',
    smtpHost: 'smtp.zoho.com',
    smtpPort: 465,
    requirement: 'enableImap',
  },
  {
    providerName: 'Zoho',
    domains: ['zoho.eu', 'zohomail.eu'],
    imapHost: 'imap.zoho.eu',
    smtpHost: 'smtp.zoho.eu',
    smtpPort: 465,
    requirement: 'enableImap',
  },
];

export function findImapPreset(address: string): ImapPreset | undefined {
  const domain = address.trim().toLowerCase().split('@')[1] ?? '';
  return IMAP_PRESETS.find((preset) => preset.domains.includes(domain));
}
