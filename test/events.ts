import { act } from '@testing-library/react-native';

import type { ServerEvent } from '@/services/api/endpoints/api.schemas';

import { FakeEventSocket } from './apiServer/eventSocket';

/** Delivers `event` over the rendered app's WebSocket. */
export function emitServerEvent(event: ServerEvent): Promise<void> {
  return act(async () => FakeEventSocket.getLatest().emitEvent(event));
}
