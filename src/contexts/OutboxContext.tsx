import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';

import { Outbox } from '@/services/outbox';

import { useDevice } from './DeviceContext';
import { useIsOnline } from './QueryProvider';
import { useServerEvent } from './ServerEventsContext';
import { useUserId } from './SessionContext';

const OutboxContext = createContext<Outbox | undefined>(undefined);

/** Loads the signed-in user's drafts, and sends the queued ones while the device is online. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const userId = useUserId();
  const { fileStore } = useDevice();
  const isOnline = useIsOnline();
  const outbox = useMemo(() => new Outbox(userId, fileStore), [userId, fileStore]);
  const [loadedOutbox, setLoadedOutbox] = useState<Outbox>();
  const isLoaded = loadedOutbox === outbox;

  useEffect(() => {
    void outbox.loadDrafts().finally(() => setLoadedOutbox(outbox));
    return () => outbox.dispose();
  }, [outbox]);

  useEffect(() => {
    if (!isLoaded || !isOnline) return;
    outbox.connect();
    return () => outbox.disconnect();
  }, [outbox, isLoaded, isOnline]);

  // Timers stop in a suspended app, so an email in its undo period would stay on the phone.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') outbox.clearDelays();
    });
    return () => subscription.remove();
  }, [outbox]);

  useServerEvent('ready', () => void outbox.refreshDrafts());
  useServerEvent('draftChanged', () => void outbox.refreshDrafts());

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error('useOutbox must be called inside OutboxProvider');
  return outbox;
}
