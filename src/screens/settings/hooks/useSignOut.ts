import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { useDeviceCleanup } from '@/hooks/useDeviceCleanup';
import { revokeSession } from '@/services/api/endpoints/auth';

const REVOCATION_TIMEOUT_MS = 5_000;

/** Signs out on this device even when the server does not answer. */
export function useSignOut() {
  const { signOut } = useSession();
  const { unregisterDevice, deleteUnsentMail } = useDeviceCleanup();

  return useMutation({
    mutationFn: async () => {
      const revocation = unregisterDevice().then(() => revokeSession());
      await waitUntilSettled(revocation, REVOCATION_TIMEOUT_MS);
      await deleteUnsentMail();
      await signOut('requested');
    },
  });
}

/** Resolves when `promise` resolves or rejects, and after `timeoutMs` at the latest. */
function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void Promise.allSettled([promise]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
