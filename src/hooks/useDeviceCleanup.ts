import { useDevice } from '@/contexts/DeviceContext';
import { useIncomingShares } from '@/contexts/IncomingShareContext';
import { useOutbox } from '@/contexts/OutboxContext';
import { deleteIncomingShares } from '@/services/composition/incomingShares';

/** The steps of a sign-out or an account deletion that concern this phone. Neither rejects. */
export function useDeviceCleanup() {
  const { pushGateway, fileStore } = useDevice();
  const outbox = useOutbox();
  const shares = useIncomingShares();

  return {
    /** Needs the session. When it fails, revoking the session removes the registration too. */
    unregisterDevice: () => pushGateway.unregister().catch(() => undefined),
    deleteUnsentMail: () =>
      Promise.allSettled([outbox.deleteAllDrafts(), deleteIncomingShares(fileStore, shares)]),
  };
}
