import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { User } from '@/services/api/endpoints/api.schemas';
import { learnTone, updateCurrentUser } from '@/services/api/endpoints/user';
import { queryKeys } from '@/services/query/queryKeys';
import { createRequiredTextSchema, createTextSchema } from '@/utils/fieldSchemas';

export const MAX_SAMPLE_COUNT = 3;
export const MAX_PROFILE_LENGTH = 2000;

const formSchema = z.object({
  samples: z.array(z.object({ text: createRequiredTextSchema(8000) })),
  toneProfile: createTextSchema(MAX_PROFILE_LENGTH),
});

type ToneFormValues = z.infer<typeof formSchema>;

function getFormValues({ toneProfile = '' }: User): ToneFormValues {
  return { samples: [], toneProfile };
}

/** With samples, submitting learns a new profile from them; without, it saves the edited one. */
export function useToneForm(user: User) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(user),
  });

  const submission = useMutation({
    mutationFn: ({ samples, toneProfile }: ToneFormValues) =>
      samples.length > 0
        ? learnTone({ samples: samples.map(({ text }) => text) })
        : updateCurrentUser({ toneProfile }),
    onSuccess: (savedUser) => {
      queryClient.setQueryData(queryKeys.currentUser, savedUser);
      queryClient.removeQueries({ queryKey: queryKeys.allSuggestions });
      reset(getFormValues(savedUser));
      showToast({ message: t('common.saved') });
    },
    onError: showErrorToast,
  });

  return {
    control,
    samples: useFieldArray({ control, name: 'samples' }),
    isDirty: formState.isDirty,
    isSubmitting: submission.isPending,
    submitForm: handleSubmit((values) => submission.mutate(values)),
  };
}
