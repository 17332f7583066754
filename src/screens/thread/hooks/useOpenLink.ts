import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/design-system';
import { isMailtoUrl } from '@/services/composition/parseMailto';
import { isOpenableLink } from '@/services/device';

/** Returns the function that opens a mailto link in the Composer and a web link in the browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { showToast } = useToast();
  const navigation = useNavigation();

  return useCallback(
    (url) => {
      if (isMailtoUrl(url)) {
        navigation.navigate('Composer', { mode: 'mailto', url });
      } else if (isOpenableLink(url)) {
        browser
          .openLink(url)
          .catch(() => showToast({ tone: 'error', message: t('thread.openFailed') }));
      }
    },
    [browser, navigation, showToast, t],
  );
}
