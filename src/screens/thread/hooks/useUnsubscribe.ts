import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import { unsubscribeFromThread } from '@/services/api/endpoints/threads';
import { isMailtoUrl, parseMailto } from '@/services/composition/parseMailto';

import { useOpenLink } from './useOpenLink';

/** A list server reads the subject as its command, in English whatever the user's language. */
function addDefaultSubject(url: string): string {
  if (!isMailtoUrl(url) || parseMailto(url).subject) return url;
  return `${url}${url.includes('?') ? '&' : '?'}subject=unsubscribe`;
}

/** Opens the sender's own link when it has no one-click unsubscription (RFC 8058). */
export function useUnsubscribe(threadId: string) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const openLink = useOpenLink();

  return useMutation({
    mutationFn: () => unsubscribeFromThread(threadId),
    onSuccess: ({ isUnsubscribed, url }) => {
      if (isUnsubscribed) showToast({ message: t('thread.unsubscribed') });
      else if (url) openLink(addDefaultSubject(url));
    },
    onError: showErrorToast,
  });
}
