import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { SignInLink } from '@/navigation/deepLinks';

import type { SignInFlow } from '../hooks/useSignIn';

interface MagicLinkDialogProps {
  link: SignInLink;
  flow: SignInFlow;
  onHandled: () => void;
}

/**
 * Signs in with a magic link. An address that this app did not request is confirmed first: somebody
 * else's link would sign the user in to that person's account, where they might connect a mailbox.
 */
export function MagicLinkDialog({ link, flow, onHandled }: MagicLinkDialogProps) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { codeRequest, verification } = flow;
  const isRequested = codeRequest?.email === link.email.toLowerCase();

  const verifyRequestedLink = useEffectEvent(() => {
    verification.mutate(link);
    onHandled();
  });

  useEffect(() => {
    if (isRequested) verifyRequestedLink();
  }, [isRequested]);

  return (
    <ConfirmDialog
      visible={!isRequested}
      icon="log-in"
      title={t('signIn.linkTitle', { email: link.email })}
      message={t('signIn.linkMessage')}
      confirmLabel={t('signIn.title')}
      loading={verification.isPending}
      onConfirm={() => verification.mutate(link, { onError: showErrorToast, onSettled: onHandled })}
      onClose={onHandled}
    />
  );
}
