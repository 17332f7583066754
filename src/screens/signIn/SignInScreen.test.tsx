import { act, screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { OverlayProvider } from '@/design-system';
import { useDeepLink } from '@/navigation/useDeepLink';
import { savePreferences } from '@/services/preferences';
import { SESSION_TOKEN } from '@test/apiServer/routes/auth';
import type { FakeDevice } from '@test/fakeDevice';
import { fillField, pressButton } from '@test/controls';
import { renderInApp } from '@test/render';

import { SignInScreen } from './SignInScreen';

const EMAIL = 'mara@example.com';
const MAGIC_LINK = `dunlin://sign-in?email=${EMAIL}&code=481516`;

function LinkedSignInScreen() {
  const { link, clearLink } = useDeepLink();
  return (
    <SignInScreen link={link?.kind === 'signIn' ? link : undefined} onLinkHandled={clearLink} />
  );
}

function renderSignIn() {
  return renderInApp(
    <OverlayProvider>
      <LinkedSignInScreen />
    </OverlayProvider>,
    { isSignedIn: false },
  );
}

async function renderAfterCodeRequest(ageInMinutes = 0) {
  const requestedAt = subMinutes(new Date(), ageInMinutes).getTime();
  await savePreferences({ codeRequest: { email: EMAIL, requestedAt } });
  return renderSignIn();
}

function expectSignedIn({ secureStorage }: FakeDevice) {
  return waitFor(() => expect(secureStorage.items.get('session')).toContain(SESSION_TOKEN));
}

// The resend countdown runs on a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the address', () => {
  test('is sent without capitals and spaces', async () => {
    const { api } = await renderSignIn();

    await fillField('Email address', ' Mara@Example.com ');
    await pressButton('Send me a code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
    expect(api.getRequestBodies('POST /auth/request')).toEqual([{ email: EMAIL, locale: 'en' }]);
  });

  test('is refused inline when invalid', async () => {
    const { api } = await renderSignIn();

    await fillField('Email address', 'mara@example');
    await pressButton('Send me a code');

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test('is kept when the server is unreachable', async () => {
    const { api } = await renderSignIn();
    api.isReachable = false;

    await fillField('Email address', EMAIL);
    await pressButton('Send me a code');

    expect(await screen.findByText(/Can’t reach Dunlin/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('can be corrected after a code was sent', async () => {
    await renderSignIn();
    await fillField('Email address', EMAIL);
    await pressButton('Send me a code');

    await pressButton('Use another address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('is asked for again once the requested code has expired', async () => {
    await renderAfterCodeRequest(11);

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('the code', () => {
  test('signs in as soon as it is complete', async () => {
    const { api, device } = await renderAfterCodeRequest();

    await fillField('6-digit code', '481 516');

    await expectSignedIn(device);
    expect(api.getRequestBodies('POST /auth/verify')).toEqual([
      { email: EMAIL, code: '481516', locale: 'en' },
    ]);
  });

  test('is cleared when incorrect', async () => {
    const { api } = await renderAfterCodeRequest();
    api.failRoute('POST /auth/verify', 'codeIncorrect');

    await fillField('6-digit code', '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('can be submitted again after a connection failure', async () => {
    const { api, device } = await renderAfterCodeRequest();
    api.isReachable = false;
    await fillField('6-digit code', '481516');
    await screen.findByText(/Can’t reach Dunlin/);

    api.isReachable = true;
    await pressButton('Sign in');

    await expectSignedIn(device);
  });

  test('cannot be resent at once', async () => {
    await renderAfterCodeRequest();

    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  });

  test('can be resent after the countdown', async () => {
    const { api } = await renderAfterCodeRequest();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/request')).toHaveLength(1);
  });
});

describe('a magic link', () => {
  test('signs in at once for the requested address', async () => {
    const { device } = await renderAfterCodeRequest();

    await act(async () => device.links.openUrl(MAGIC_LINK));

    await expectSignedIn(device);
  });

  test('is not used for an unrequested address that the user declines', async () => {
    const { api, device } = await renderSignIn();
    await act(async () => device.links.openUrl(MAGIC_LINK));
    await screen.findByText(`Sign in as ${EMAIL}?`);

    await pressButton('Cancel');

    expect(api.requests).toEqual([]);
  });

  test('signs in for an unrequested address that the user confirms', async () => {
    const { device } = await renderSignIn();
    await act(async () => device.links.openUrl(MAGIC_LINK));

    await pressButton('Sign in');

    await expectSignedIn(device);
  });

  test('says when it has expired', async () => {
    const { api, device } = await renderAfterCodeRequest();
    api.failRoute('POST /auth/verify', 'codeExpired');

    await act(async () => device.links.openUrl(MAGIC_LINK));

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });
});
