import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/useErrorToast';
import type { RootStackParamList } from '@/navigation/routes';
import type { ContactUpdate } from '@/services/api/endpoints/api.schemas';
import { getContact, updateContact } from '@/services/api/endpoints/contacts';
import { queryKeys } from '@/services/query/queryKeys';

export type ContactKey = RootStackParamList['Contact'];

export function useContact({ mailboxId, address }: ContactKey) {
  return useQuery({
    queryKey: queryKeys.contact(mailboxId, address),
    queryFn: () => getContact(mailboxId, { address }),
  });
}

export function useUpdateContact({ mailboxId, address }: ContactKey) {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (update: ContactUpdate) => updateContact(mailboxId, update, { address }),
    onSuccess: (overview) =>
      queryClient.setQueryData(queryKeys.contact(mailboxId, address), overview),
    onError: showErrorToast,
  });
}
