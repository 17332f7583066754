import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/design-system';
import { ApiError } from '@/services/api/core/apiError';
import type { OauthAuthorizationRequest } from '@/services/api/endpoints/api.schemas';
import {
  completeOauthAuthorization,
  startOauthAuthorization,
} from '@/services/api/endpoints/oauth';
import { cacheMailbox } from '@/services/query/mailboxCache';
import { parseQuery } from '@/utils/parseQuery';

/** Connects or reconnects a Gmail or Outlook mailbox through the provider's consent page. */
export function useOauthConnection() {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { showToast } = useToast();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (request: OauthAuthorizationRequest) => {
      const { url } = await startOauthAuthorization(request);
      const redirectUrl = await browser.openAuthSession(url);
      if (!redirectUrl) throw new ApiError('oauthCancelled');
      const { state = '', code, error, errorDescription } = parseQuery(redirectUrl);
      return completeOauthAuthorization({ state, code, error, errorDescription });
    },
    onSuccess: (mailbox) => {
      cacheMailbox(queryClient, mailbox);
      showToast({ message: t('accounts.connected') });
    },
  });
}
