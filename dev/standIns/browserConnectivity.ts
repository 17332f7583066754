import type { Connectivity } from '@/services/device';

/** Follows the browser's own state, so "Offline" in its developer tools acts as airplane mode. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine ? 'online' : 'offline');
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
  refresh: () => Promise.resolve(),
};
