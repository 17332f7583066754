import { focusManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';

import { setServerReachable } from '@/services/api/core/serverReachability';
import type { ServerEvent, ServerEventType } from '@/services/api/endpoints/api.schemas';
import { getHealth } from '@/services/api/endpoints/health';
import { openEventStream } from '@/services/events/eventStream';
import { createEventInvalidator } from '@/services/events/invalidation';
import { createEmitter, type Emitter } from '@/utils/createEmitter';

import { useIsOnline } from './QueryProvider';
import { useSession } from './SessionContext';

const ServerEventsContext = createContext<Emitter<ServerEvent> | undefined>(undefined);

/** Holds the WebSocket of the current session and keeps the query cache current. */
export function ServerEventsProvider({ children }: PropsWithChildren) {
  const { session, signOut } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [events] = useState(createEmitter<ServerEvent>);

  useEffect(() => {
    if (!session || !isOnline) return;
    const invalidateQueries = createEventInvalidator(queryClient);
    const offlineChanges = queryClient.resumePausedMutations();

    const stream = openEventStream({
      token: session.token,
      onEvent: (event) => {
        setServerReachable(true);
        // Changes made offline go first, or a refetch would show the state before them.
        void offlineChanges.then(() => invalidateQueries(event));
        events.emit(event);
      },
      // A proxy may close an idle socket, so only a failed request proves the server unreachable.
      onDisconnect: () => void getHealth().catch(() => setServerReachable(false)),
      onUnauthorized: () => void signOut('expired'),
    });
    // The system drops the socket of a suspended app without a close event.
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && stream.reconnect());

    return () => {
      unsubscribe();
      stream.close();
    };
  }, [session, isOnline, queryClient, events, signOut]);

  return <ServerEventsContext value={events}>{children}</ServerEventsContext>;
}

/** Calls the latest `listener` for each server event of `type`. */
export function useServerEvent(
  type: ServerEventType,
  listener: (event: ServerEvent) => void,
): void {
  const events = useContext(ServerEventsContext);
  if (!events) throw new Error('useServerEvent must be called inside ServerEventsProvider');
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      events.subscribe((event) => {
        if (event.type === type) notifyListener(event);
      }),
    [events, type],
  );
}
