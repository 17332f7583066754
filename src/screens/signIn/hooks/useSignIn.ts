import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { triggerHaptic } from '@/design-system';
import { useActiveLocale } from '@/i18n/useActiveLocale';
import { requestSignInCode, verifySignInCode } from '@/services/api/endpoints/auth';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn() {
  const { signIn } = useSession();
  const { preferences, updatePreferences } = usePreferences();
  const locale = useActiveLocale().tag;
  const [mountedAt] = useState(Date.now);

  const verification = useMutation({
    mutationFn: async ({ email, code }: { email: string; code: string }) =>
      signIn(await verifySignInCode({ email, code, locale })),
    onSuccess: () => {
      triggerHaptic('success');
      updatePreferences({ codeRequest: null });
    },
    onError: () => triggerHaptic('error'),
  });

  const codeDelivery = useMutation({
    mutationFn: (email: string) => requestSignInCode({ email, locale }),
    onSuccess: (_, email) => {
      verification.reset();
      updatePreferences({ codeRequest: { email, requestedAt: Date.now() } });
    },
  });

  function cancelCodeRequest() {
    verification.reset();
    updatePreferences({ codeRequest: null });
  }

  const { codeRequest } = preferences;
  const isResumable = codeRequest && mountedAt - codeRequest.requestedAt < CODE_LIFETIME_MS;

  return {
    codeRequest: isResumable ? codeRequest : undefined,
    codeDelivery,
    verification,
    cancelCodeRequest,
  };
}
