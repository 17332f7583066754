import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';

import { parseDeepLink, type DeepLink } from './deepLinks';

/** Holds the newest link that opened the app, from a cold or a warm start, until it is cleared. */
export function useDeepLink() {
  const { links } = useDevice();
  const [link, setLink] = useState<DeepLink>();

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const parsedLink = url ? parseDeepLink(url) : undefined;
      if (parsedLink) setLink(parsedLink);
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  return { link, clearLink: useCallback(() => setLink(undefined), []) };
}
