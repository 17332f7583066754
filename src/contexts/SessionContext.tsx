import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { setApiCredentials } from '@/services/api/core/client';
import type { Session } from '@/services/api/endpoints/api.schemas';
import { queryKeys } from '@/services/query/queryKeys';
import { deleteSession, loadSession, saveSession, type StoredSession } from '@/services/session';
import { retainThreadFiles } from '@/services/threads/threadFiles';

import { useDevice } from './DeviceContext';

/** `expired` means that the server rejected the token. */
type SignOutReason = 'requested' | 'expired' | 'deleted';

interface SessionContextValue {
  session: StoredSession | null;
  /** Why the previous session ended, until the next sign-in. */
  signOutReason: SignOutReason | undefined;
  signIn: (session: Session) => Promise<void>;
  /** Ends the session on this device only. `useSignOut` also revokes it on the server. */
  signOut: (reason: SignOutReason) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | undefined>(undefined);

/** Renders its children once the stored session and the query cache are loaded. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { secureStorage, fileStore, pushGateway } = useDevice();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const [session, setSession] = useState<StoredSession | null>();
  const [signOutReason, setSignOutReason] = useState<SignOutReason>();

  const signOut = useCallback(
    async (reason: SignOutReason) => {
      setApiCredentials(null);
      setSession(null);
      // A requested sign-out revokes the token, so a rejection of it may follow.
      setSignOutReason((current) => (reason === 'expired' ? (current ?? reason) : reason));
      // The server has ended the session already, but the delivered notifications remain.
      if (reason !== 'requested') pushGateway.unregister().catch(() => undefined);
      await deleteSession(secureStorage);
    },
    [secureStorage, pushGateway],
  );

  const activateSession = useCallback(
    (value: StoredSession | null) => {
      setApiCredentials(
        value && { token: value.token, onUnauthorized: () => void signOut('expired') },
      );
      setSession(value);
      setSignOutReason(undefined);
    },
    [signOut],
  );

  const signIn = useCallback(
    async ({ token, user }: Session) => {
      const value = { token, userId: user.id };
      await saveSession(secureStorage, value);
      // A response of the previous session may have been cached after its end.
      queryClient.removeQueries();
      queryClient.setQueryData(queryKeys.currentUser, user);
      activateSession(value);
    },
    [secureStorage, queryClient, activateSession],
  );

  useEffect(() => {
    void loadSession(secureStorage).then(activateSession);
  }, [secureStorage, activateSession]);

  // As an effect, this runs after the signed-in screens have unmounted, so none of them refetches.
  useEffect(() => {
    if (session !== null || isRestoring) return;
    queryClient.clear();
    void retainThreadFiles(fileStore, []);
  }, [session, isRestoring, queryClient, fileStore]);

  const value = useMemo(
    () => (session === undefined ? undefined : { session, signOutReason, signIn, signOut }),
    [session, signOutReason, signIn, signOut],
  );

  if (!value || isRestoring) return null;
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession must be called inside SessionProvider');
  return value;
}

export function useUserId(): string {
  const { session } = useSession();
  if (!session) throw new Error('useUserId must be called while a user is signed in');
  return session.userId;
}
