import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text, useBackHandler, useToast } from '@/design-system';
import { useCountdown } from '@/hooks/useCountdown';
import { useErrorToast } from '@/hooks/useErrorToast';
import { describeError } from '@/i18n/describeError';
import { isTemporaryError } from '@/services/api/core/apiError';
import type { CodeRequest } from '@/services/preferences';

import type { SignInFlow } from '../hooks/useSignIn';
import { CODE_LENGTH } from '../signInCode';
import { CardHeading } from './CardHeading';
import { CodeInput } from './CodeInput';

// An address gets five codes an hour, so an email that is merely slow must not use them up.
const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  codeRequest: CodeRequest;
  flow: SignInFlow;
}

export function CodeForm({ codeRequest: { email, requestedAt }, flow }: CodeFormProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { codeDelivery, verification, cancelCodeRequest } = flow;
  const [code, setCode] = useState('');
  const secondCount = useCountdown(requestedAt + RESEND_DELAY_MS);
  useBackHandler(true, cancelCodeRequest);

  function verifyCode(value: string) {
    // After a temporary error the code may still be right, so it stays for another attempt.
    verification.mutate(
      { email, code: value },
      { onError: (error) => setCode(isTemporaryError(error) ? value : '') },
    );
  }

  function changeCode(value: string) {
    if (verification.isPending || value === code) return;
    setCode(value);
    if (value.length === CODE_LENGTH) verifyCode(value);
    else verification.reset();
  }

  function resendCode() {
    codeDelivery
      .mutateAsync(email)
      .then(() => showToast({ message: t('signIn.codeResent') }), showErrorToast);
  }

  return (
    <>
      <CardHeading title={t('signIn.codeTitle')} message={t('signIn.codeMessage', { email })} />
      <CodeInput
        label={t('signIn.code')}
        code={code}
        isInvalid={verification.isError}
        onChangeCode={changeCode}
      />
      {verification.isError && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {describeError(t, verification.error)}
        </Text>
      )}
      <Button
        label={t('signIn.title')}
        disabled={code.length < CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      <View>
        <Button
          variant="plain"
          label={secondCount > 0 ? t('signIn.resendIn', { secondCount }) : t('signIn.resend')}
          disabled={secondCount > 0}
          loading={codeDelivery.isPending}
          onPress={resendCode}
        />
        <Button variant="plain" label={t('signIn.changeAddress')} onPress={cancelCodeRequest} />
      </View>
    </>
  );
}
