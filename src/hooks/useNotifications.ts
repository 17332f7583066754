import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useServerEvent } from '@/contexts/ServerEventsContext';
import type { RootNavigation } from '@/navigation/routes';
import type { NotificationTarget } from '@/services/device';
import { createNotificationDelivery } from '@/services/notificationDelivery';

import { useIsConnected } from './useConnectionStatus';
import { useNotificationPermission } from './useNotificationPermission';

/** Shows the user's notifications and opens the screen of a tapped one. */
export function useNotifications(): void {
  const { pushGateway, notificationCenter } = useDevice();
  const navigation = useNavigation<RootNavigation>();
  const delivery = useMemo(
    () => createNotificationDelivery(notificationCenter),
    [notificationCenter],
  );

  useServerEvent('ready', () => void delivery.deliverPending());
  useServerEvent('notificationCreated', () => void delivery.deliverPending());
  usePushRegistration();

  useEffect(
    () =>
      pushGateway.onNotification(({ action, target }) => {
        if (action !== 'opened') return;
        delivery.markSeen(target.id);
        openTarget(navigation, target);
      }),
    [pushGateway, delivery, navigation],
  );
}

function usePushRegistration(): void {
  const { pushGateway, notificationCenter } = useDevice();
  const isGranted = useNotificationPermission().permission === 'granted';
  const isConnected = useIsConnected();
  const [deviceToken, setDeviceToken] = useState<string>();

  useEffect(() => {
    if (isGranted) return notificationCenter.subscribeToDeviceToken(setDeviceToken);
  }, [notificationCenter, isGranted]);

  useEffect(() => {
    // A failure only affects a closed app, and the next start or reconnect registers again.
    if (deviceToken && isConnected) pushGateway.register(deviceToken).catch(() => undefined);
  }, [pushGateway, deviceToken, isConnected]);
}

function openTarget(navigation: RootNavigation, { kind, threadId }: NotificationTarget): void {
  if (kind === 'sendFailed') {
    navigation.navigate('Drafts');
  } else if (kind === 'reconnectRequired') {
    navigation.navigate('Accounts');
  } else if (threadId) {
    navigation.navigate('Thread', { threadId, openComments: kind === 'mentioned' });
  }
}
