import { render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { AppProviders } from '@/navigation/AppProviders';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';
import { SignedInApp } from '@/navigation/SignedInApp';
import { saveSession } from '@/services/session';

import { startApiServer, type ApiServer } from './apiServer';
import type { ApiData } from './apiServer/data';
import { SESSION_TOKEN } from './apiServer/routes/auth';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createTestQueryClient } from './queryClient';
import { TestStack } from './TestStack';

type ParamList = RootStackParamList & TabParamList;

export interface RenderOptions {
  /** Replaces parts of the API server's default data. */
  data?: Partial<ApiData>;
  /** A server from `startApiServer`, to change its routes before the first request. */
  api?: ApiServer;
  device?: FakeDevice;
  isSignedIn?: boolean;
}

const ROUTE_NAMES = Object.keys({
  Tabs: true,
  Inbox: true,
  FollowUps: true,
  Team: true,
  Settings: true,
  ThreadList: true,
  Search: true,
  Thread: true,
  Contact: true,
  ContactForm: true,
  TeamSettings: true,
  TeamForm: true,
  InviteMember: true,
  Composer: true,
  Drafts: true,
  Accounts: true,
  ImapForm: true,
  MailboxSettings: true,
  Profile: true,
  NotificationSettings: true,
  Tone: true,
  SortingRules: true,
  Language: true,
  Privacy: true,
} satisfies Record<keyof ParamList, true>);

const BlankScreen = () => null;

/** Renders `element` below the providers that are always mounted. */
export async function renderInApp(element: ReactElement, options: RenderOptions = {}) {
  const {
    data,
    api = startApiServer(data),
    device = createFakeDevice(),
    isSignedIn = true,
  } = options;
  const queryClient = createTestQueryClient();
  if (isSignedIn) {
    await saveSession(device.secureStorage, { token: SESSION_TOKEN, userId: api.data.user.id });
  }
  render(
    <AppProviders device={device} queryClient={queryClient}>
      {element}
    </AppProviders>,
  );
  await screen.findByTestId('window');
  return { api, device, queryClient };
}

/** Renders one signed-in screen above `Tabs`. Every other route is blank: see `getCurrentRoute`. */
export async function renderScreen<Name extends keyof ParamList, Props>(
  name: Name,
  Screen: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: ParamList[Name] } = {},
) {
  function TestNavigator() {
    if (!useSession().session) return null;
    return (
      <SignedInApp initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}>
        <TestStack.Navigator>
          {ROUTE_NAMES.map((routeName) => (
            <TestStack.Screen
              key={routeName}
              name={routeName}
              component={routeName === name ? (Screen as ComponentType) : BlankScreen}
            />
          ))}
        </TestStack.Navigator>
      </SignedInApp>
    );
  }
  const context = await renderInApp(<TestNavigator />, options);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return context;
}

/** Renders a component as the content of a signed-in screen. */
export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen('Inbox', () => element, options);
}

/** Calls a hook in a signed-in screen. `result.current` is its latest return value. */
export async function renderAppHook<Result>(useHook: () => Result, options?: RenderOptions) {
  const result = {} as { current: Result };
  function HookScreen() {
    Object.assign(result, { current: useHook() });
    return null;
  }
  return { result, ...(await renderScreen('Inbox', HookScreen, options)) };
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.current?.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
