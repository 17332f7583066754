import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';
import type { RootStackParamList } from '@/navigation/routes';
import { buildMailbox, MAILBOX_ID, TEAM_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ImapFormScreen } from './ImapFormScreen';

const SETTINGS = {
  username: 'ines@example.net',
  password: ' secret ',
  imapHost: 'imap.example.net',
  imapPort: 993,
  useTls: true,
  smtpHost: 'smtp.example.net',
  smtpPort: 465,
  smtpUseTls: true,
};

async function renderFilledForm(params?: RootStackParamList['ImapForm']) {
  const context = await renderScreen('ImapForm', ImapFormScreen, { params });
  await fillField('Email address', 'Ines@Example.net ');
  await fillField('Password', SETTINGS.password);
  await fillField('IMAP server', ' IMAP.example.net');
  await fillField('SMTP server', SETTINGS.smtpHost);
  return context;
}

async function submitForm() {
  await pressButton('Connect');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
}

describe('connecting', () => {
  test('sends cleaned settings and the password as typed', async () => {
    const { api } = await renderFilledForm();

    await submitForm();

    expect(api.getRequestBodies('POST /mailboxes')).toEqual([
      { ...SETTINGS, address: 'ines@example.net' },
    ]);
  });

  test('shares the mailbox with the team of the route', async () => {
    const { api } = await renderFilledForm({ teamId: TEAM_ID });

    await submitForm();

    expect(api.getRequestBodies('POST /mailboxes')).toMatchObject([{ teamId: TEAM_ID }]);
  });

  test('accepts a port in Persian digits', async () => {
    const { api } = await renderFilledForm();
    await fillField('IMAP port', '۱۹۹۳');

    await submitForm();

    expect(api.getRequestBodies('POST /mailboxes')).toMatchObject([{ imapPort: 1993 }]);
  });

  test.each([
    ['IMAP port', '70000', 'invalidPort'],
    ['SMTP port', '0', 'invalidPort'],
    ['IMAP port', '1e3', 'invalidPort'],
    ['IMAP server', ' ', 'required'],
    ['SMTP server', 'smtp://example.net', 'invalidHost'],
    ['Email address', 'ines', 'invalidEmail'],
    ['Password', '', 'required'],
  ] as const)('refuses %s %j inline, without a request', async (label, text, code) => {
    const { api } = await renderFilledForm();
    await fillField(label, text);

    await pressButton('Connect');

    expect(await screen.findByHintText(i18n.t(`errors.${code}`))).toHaveAccessibleName(label);
    expect(api.getRequests('POST /mailboxes')).toEqual([]);
  });

  test.each([
    ['imapUnreachable', 'IMAP server'],
    ['imapTlsFailed', 'IMAP port'],
    ['imapAuthFailed', 'Password'],
    ['smtpUnreachable', 'SMTP server'],
    ['mailboxAlreadyConnected', 'Email address'],
  ] as const)('shows %s beside %s', async (code, label) => {
    const { api } = await renderFilledForm();
    api.failRoute('POST /mailboxes', code);

    await pressButton('Connect');

    expect(await screen.findByHintText(i18n.t(`errors.${code}`))).toHaveAccessibleName(label);
  });

  test('keeps the input when the server is unreachable', async () => {
    const { api } = await renderFilledForm();
    api.isReachable = false;

    await pressButton('Connect');

    expect(await screen.findByText(/Can’t reach Dunlin/)).toBeOnTheScreen();
    expect(screen.getByLabelText('SMTP server')).toHaveDisplayValue(SETTINGS.smtpHost);
  });
});

describe('presets', () => {
  test('connect iCloud with only an address and a password', async () => {
    const { api } = await renderScreen('ImapForm', ImapFormScreen);
    await fillField('Email address', 'ines@icloud.com');
    await fillField('Password', 'secret');

    await submitForm();

    expect(api.getRequestBodies('POST /mailboxes')).toMatchObject([
      {
        username: 'ines',
        smtpUsername: 'ines@icloud.com',
        imapHost: 'imap.mail.me.com',
        smtpPort: 587,
        smtpUseTls: false,
      },
    ]);
  });

  test('ask for an app password', async () => {
    await renderScreen('ImapForm', ImapFormScreen);

    await fillField('Email address', 'ines@fastmail.com');

    expect(screen.getByText(/app password from your Fastmail/)).toBeOnTheScreen();
  });

  test('leave a typed server unchanged', async () => {
    await renderFilledForm();

    await fillField('Email address', 'ines@yahoo.com');

    expect(screen.getByLabelText('SMTP server')).toHaveDisplayValue(SETTINGS.smtpHost);
  });

  test('are withdrawn when the domain grows into another one', async () => {
    await renderScreen('ImapForm', ImapFormScreen);
    await fillField('Email address', 'ines@me.com');

    await fillField('Email address', 'ines@me.company.example');

    expect(screen.getByLabelText('IMAP server')).toHaveDisplayValue('');
  });
});

test('moves a standard port along with its security', async () => {
  await renderScreen('ImapForm', ImapFormScreen);
  const securityGroup = within(await screen.findByLabelText('IMAP security'));

  await userEvent.press(securityGroup.getByRole('radio', { name: 'STARTTLS' }));

  expect(screen.getByLabelText('IMAP port')).toHaveDisplayValue('143');
});

test('reconnects with the stored settings and a new password', async () => {
  const { password, ...storedSettings } = SETTINGS;
  const { api } = await renderScreen('ImapForm', ImapFormScreen, {
    params: { mailboxId: MAILBOX_ID },
    data: { mailboxes: [buildMailbox(storedSettings)] },
  });
  await screen.findByText('Reconnect');
  await fillField('Password', password);

  await submitForm();

  expect(api.getRequestBodies('PUT /mailboxes/:id/connection')).toEqual([SETTINGS]);
});

test.each([
  ['Keep editing', 'ImapForm'],
  ['Discard', 'Tabs'],
])('asks before leaving typed input, and "%s" ends on %s', async (choice, expected) => {
  await renderFilledForm();
  await pressButton('Back');

  await pressButton(choice);

  expect(getCurrentRoute().name).toBe(expected);
});
