import { createContext, useContext, type PropsWithChildren } from 'react';

import type { DeviceServices } from '@/services/device';

const DeviceContext = createContext<DeviceServices | undefined>(undefined);

export function DeviceProvider({
  device,
  children,
}: PropsWithChildren<{ device: DeviceServices }>) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside DeviceProvider');
  return device;
}
