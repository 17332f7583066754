import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS, FormField } from '@/components/FormField';
import { Button } from '@/design-system';
import { getErrorCode } from '@/services/api/core/apiError';
import { emailSchema } from '@/utils/fieldSchemas';

import type { SignInFlow } from '../hooks/useSignIn';
import { CardHeading } from './CardHeading';

const formSchema = z.object({ email: emailSchema });

export function EmailForm({ codeDelivery }: Pick<SignInFlow, 'codeDelivery'>) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: codeDelivery.variables ?? '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (codeDelivery.isPending) return;
    codeDelivery.mutate(email, {
      onError: (error) => setError('email', { message: getErrorCode(error, 'email') }),
    });
  });

  return (
    <>
      <CardHeading title={t('signIn.title')} message={t('signIn.message')} />
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('common.emailAddress')}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('signIn.sendCode')}
        endIcon="arrow-right"
        loading={codeDelivery.isPending}
        onPress={submitForm}
      />
    </>
  );
}
