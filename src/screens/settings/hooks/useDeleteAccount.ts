import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { useDeviceCleanup } from '@/hooks/useDeviceCleanup';
import { useErrorToast } from '@/hooks/useErrorToast';
import { deleteCurrentUser } from '@/services/api/endpoints/user';

export function useDeleteAccount() {
  const { signOut } = useSession();
  const { deleteUnsentMail } = useDeviceCleanup();
  const showErrorToast = useErrorToast();

  return useMutation({
    // The server goes first, so that a failed deletion leaves the device as it was.
    mutationFn: async () => {
      await deleteCurrentUser();
      await Promise.all([signOut('deleted'), deleteUnsentMail()]);
    },
    onError: showErrorToast,
  });
}
