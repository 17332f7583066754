import type { UserNotification } from '@/services/api/endpoints/api.schemas';
import type {
  ConnectionState,
  DeviceServices,
  NotificationPermission,
  PickResult,
  PushEvent,
  SharedItem,
  ShareListener,
} from '@/services/device';
import { createEmitter } from '@/utils/createEmitter';

import { createFakeFileStore } from './fakeFileStore';
import { FakeDateTimePicker, FakeHtmlView } from './fakeViews';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An in-memory phone. Render the app again with the same one to simulate a restart. */
export function createFakeDevice() {
  const cancelPick = async (): Promise<PickResult> => ({ status: 'cancelled' });
  return {
    secureStorage: createFakeSecureStorage(),
    connectivity: createFakeConnectivity(),
    fileStore: createFakeFileStore(),
    filePicker: {
      pickPhotos: jest.fn(cancelPick),
      takePhoto: jest.fn(cancelPick),
      pickDocuments: jest.fn(cancelPick),
    },
    browser: {
      openAuthSession: jest.fn<Promise<string | undefined>, [string]>(async () => undefined),
      openLink: jest.fn<Promise<void>, [string]>(async () => undefined),
      openAppSettings: jest.fn(async () => undefined),
    },
    links: createFakeLinks(),
    shareIntake: createFakeShareIntake(),
    pushGateway: createFakePushGateway(),
    notificationCenter: createFakeNotificationCenter(),
    HtmlView: FakeHtmlView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies DeviceServices;
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createFakeConnectivity() {
  const changes = createEmitter<ConnectionState>();
  let currentState: ConnectionState = 'online';
  return {
    subscribe(listener: (state: ConnectionState) => void) {
      listener(currentState);
      return changes.subscribe(listener);
    },
    refresh: async () => changes.emit(currentState),
    setState(state: ConnectionState) {
      currentState = state;
      changes.emit(state);
    },
  };
}

function createFakeLinks() {
  const { subscribe, emit } = createEmitter<string>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    openUrl: emit,
    setInitialUrl(url: string | null) {
      initialUrl = url;
    },
  };
}

function createFakeShareIntake() {
  const { subscribe, emit } = createBufferedEmitter<SharedItem | Error>();
  return {
    subscribe: (listener: ShareListener) =>
      subscribe((item) =>
        item instanceof Error ? listener.onError(item) : listener.onShare(item),
      ),
    shareItem: emit,
  };
}

function createFakePushGateway() {
  const { subscribe, emit } = createBufferedEmitter<PushEvent>();
  return {
    register: jest.fn<Promise<void>, [string]>(async () => undefined),
    unregister: jest.fn(async () => undefined),
    onNotification: subscribe,
    fireEvent: emit,
  };
}

function createFakeNotificationCenter() {
  const { subscribe, emit } = createBufferedEmitter<string>();
  const grantPermission = async (): Promise<NotificationPermission> => 'granted';
  return {
    getPermission: jest.fn(grantPermission),
    requestPermission: jest.fn(grantPermission),
    presentNotification: jest.fn<Promise<void>, [UserNotification]>(async () => undefined),
    subscribeToDeviceToken: subscribe,
    issueDeviceToken: emit,
  };
}

/** Holds values until there is a subscriber, as a phone holds whatever launched the app. */
function createBufferedEmitter<Value>() {
  const pendingValues: Value[] = [];
  let currentListener: ((value: Value) => void) | undefined;
  return {
    subscribe: (listener: (value: Value) => void) => {
      currentListener = listener;
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => {
        currentListener = undefined;
      };
    },
    emit: (value: Value) => {
      if (currentListener) currentListener(value);
      else pendingValues.push(value);
    },
  };
}
