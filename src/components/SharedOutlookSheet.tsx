import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button } from '@/design-system';
import { optionalEmailSchema } from '@/utils/fieldSchemas';
import { PROVIDER_NAMES } from '@/utils/mailboxRules';

import { EMAIL_INPUT_PROPS, FormField } from './FormField';

interface SharedOutlookSheetProps {
  visible: boolean;
  onClose: () => void;
  onContinue: (sharedAddress: string | undefined) => void;
}

const formSchema = z.object({ address: optionalEmailSchema });

/** A Microsoft 365 shared mailbox has no sign-in of its own, so a delegate names it beforehand. */
export function SharedOutlookSheet({ onContinue, ...sheetProps }: SharedOutlookSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={PROVIDER_NAMES.outlook}
      subtitle={t('accounts.sharedOutlookHint')}
    >
      <SharedAddressForm onContinue={onContinue} />
    </BottomSheet>
  );
}

function SharedAddressForm({ onContinue }: Pick<SharedOutlookSheetProps, 'onContinue'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) => onContinue(address || undefined));

  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="address"
        label={t('accounts.sharedAddress')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.continue')} endIcon="arrow-right" onPress={submitForm} />
    </>
  );
}
