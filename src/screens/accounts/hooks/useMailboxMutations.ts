import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { MailboxUpdate } from '@/services/api/endpoints/api.schemas';
import { deleteMailbox, updateMailbox } from '@/services/api/endpoints/mailboxes';
import { cacheMailbox, uncacheMailbox } from '@/services/query/mailboxCache';

export function useUpdateMailbox(mailboxId: string) {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (update: MailboxUpdate) => updateMailbox(mailboxId, update),
    onSuccess: (mailbox) => cacheMailbox(queryClient, mailbox),
    onError: showErrorToast,
  });
}

export function useRemoveMailbox(mailboxId: string) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: () => deleteMailbox(mailboxId),
    onSuccess: () => {
      uncacheMailbox(queryClient, mailboxId);
      showToast({ message: t('accounts.settings.removed') });
    },
    onError: showErrorToast,
  });
}
