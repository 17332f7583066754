import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/contexts/DeviceContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until it is read, and is read again on return from Settings. */
export function useNotificationPermission() {
  const { notificationCenter, browser } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationCenter.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  /** Shows the system's prompt or, once that is no longer possible, its settings. */
  async function requestPermission() {
    if (permission === 'denied') return browser.openAppSettings();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await notificationCenter.requestPermission());
  }

  return { permission, requestPermission };
}
