import { screen, waitFor } from '@testing-library/react-native';

import type { ApiServer } from '@test/apiServer';
import { MAILBOX_ID, USER_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ContactFormScreen } from './ContactFormScreen';

const ADDRESS = 'priya@example.org';
const UPDATE_ROUTE = 'PATCH /mailboxes/:id/contact';

function renderForm(emails = [ADDRESS]) {
  return renderScreen('ContactForm', ContactFormScreen, {
    params: { mailboxId: MAILBOX_ID, address: ADDRESS },
    data: { contacts: [{ id: 'contact-priya', ownerScope: USER_ID, name: 'Priya Nair', emails }] },
  });
}

/** Saves the form, waits until it closes, and returns the request's body. */
async function saveForm(api: ApiServer) {
  await pressButton('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  return api.getRequestBodies(UPDATE_ROUTE).at(-1);
}

test('sends only the edited fields', async () => {
  const { api } = await renderForm();

  await fillField('Organization', ' Fernway Hotels ');
  await fillField('Private note', 'Prefers calls.');

  expect(await saveForm(api)).toEqual({ organization: 'Fernway Hotels', note: 'Prefers calls.' });
});

test.each([
  ['adds a normalized address', ' P@Example.net', [ADDRESS, 'p@example.net']],
  ['drops a blank address', ' ', [ADDRESS]],
  ['drops a repeated address', ADDRESS, [ADDRESS]],
])('%s', async (_name, typedAddress, expected) => {
  const { api } = await renderForm();

  await pressButton('Add another address');
  await fillField('Email address', typedAddress);

  expect(await saveForm(api)).toEqual({ emails: expected });
});

test('removes an address', async () => {
  const { api } = await renderForm([ADDRESS, 'p@example.net']);

  await pressButton('Remove');

  expect(await saveForm(api)).toEqual({ emails: [ADDRESS] });
});

test('marks an invalid address', async () => {
  await renderForm();
  await pressButton('Add another address');
  await fillField('Email address', 'priya@');

  await pressButton('Save');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  const { api } = await renderForm();
  api.failRoute(UPDATE_ROUTE);
  await fillField('Private note', 'Prefers calls.');

  await pressButton('Save');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Prefers calls.');
});
