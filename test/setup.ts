import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { Dimensions, VirtualizedList } from 'react-native';
import { act, configure } from '@testing-library/react-native';

import { activateLocale } from '@/i18n/i18n';
import { setApiCredentials } from '@/services/api/core/client';
import { setServerReachable } from '@/services/api/core/serverReachability';

import { startApiServer } from './apiServer';
import { FakeEventSocket } from './apiServer/eventSocket';
import { clearQueryTimeouts, recordingTimeoutProvider } from './queryTimers';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The real component loads its font after mounting, which updates state outside act().
jest.mock('@expo/vector-icons/Feather', () => 'Feather');

// @react-navigation/stack reads a deprecated export when it is imported.
const logWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated'))
    logWarning(...values);
};

// The preset's window is 750 pt wide, with text at twice its size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

configure({ asyncUtilTimeout: 15_000 });

// React Query notifies components from a timer, which would also update state outside act().
notifyManager.setNotifyFunction((notify) => void act(notify));
timeoutManager.setTimeoutProvider(recordingTimeoutProvider);

// A list recomputes its render window from a timer, outside act(). Without layout it never changes.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
Object.assign(VirtualizedList, { defaultProps: { updateCellsBatchingPeriod: MAX_TIMEOUT_MS } });

beforeEach(async () => {
  clearQueryTimeouts();
  Object.assign(globalThis, { WebSocket: FakeEventSocket });
  FakeEventSocket.instances = [];
  startApiServer();
  setApiCredentials(null);
  setServerReachable(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  activateLocale('en');
  await AsyncStorage.clear();
});
