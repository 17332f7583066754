import { useDevice } from '@/contexts/DeviceContext';
import { useOutbox } from '@/contexts/OutboxContext';

/** The steps of a sign-out or an account deletion that concern this phone. Neither rejects. */
export function useDeviceCleanup() {
  const { pushGateway } = useDevice();
  const outbox = useOutbox();

  return {
    /** Needs the session. When it fails, revoking the session removes the registration too. */
    unregisterDevice: () => pushGateway.unregister().catch(() => undefined),
    deleteUnsentMail: () => outbox.deleteAllDrafts().catch(() => undefined),
  };
}
