import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToast } from '@/design-system';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { createRequiredTextSchema, createTextSchema, emailListSchema } from '@/utils/fieldSchemas';

import { useUpdateMailbox } from './useMailboxMutations';

const MAX_ALIAS_COUNT = 20;

const formSchema = z.object({
  label: createRequiredTextSchema(20),
  senderName: createTextSchema(100),
  signature: createTextSchema(2000),
  aliases: emailListSchema.refine((aliases) => aliases.length <= MAX_ALIAS_COUNT, 'tooLong'),
});

function getFormValues({ label, senderName = '', signature = '', aliases }: Mailbox) {
  return { label, senderName, signature, aliases: aliases.join(', ') };
}

export function useMailboxForm(mailbox: Mailbox) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const update = useUpdateMailbox(mailbox.id);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(mailbox),
  });

  function confirmSave(savedMailbox: Mailbox) {
    reset(getFormValues(savedMailbox));
    showToast({ message: t('common.saved') });
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: update.isPending,
    submitForm: handleSubmit((values) => update.mutate(values, { onSuccess: confirmSave })),
  };
}
