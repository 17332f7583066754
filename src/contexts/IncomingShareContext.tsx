import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import {
  collectIncomingShares,
  createIncomingShares,
  type IncomingShares,
} from '@/services/composition/incomingShares';

import { useDevice } from './DeviceContext';

const IncomingShareContext = createContext<IncomingShares | undefined>(undefined);

/** Stores whatever other apps share with this one, whether or not a user is signed in. */
export function IncomingShareProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [shares] = useState(createIncomingShares);

  useEffect(() => collectIncomingShares(device, shares), [device, shares]);

  return <IncomingShareContext value={shares}>{children}</IncomingShareContext>;
}

export function useIncomingShares(): IncomingShares {
  const shares = useContext(IncomingShareContext);
  if (!shares) throw new Error('useIncomingShares must be called inside IncomingShareProvider');
  return shares;
}
