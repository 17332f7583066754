import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { triggerHaptic, useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { createMailbox, reconnectMailbox } from '@/services/api/endpoints/mailboxes';
import { cacheMailbox } from '@/services/query/mailboxCache';

import {
  getFieldErrors,
  getStoredFormValues,
  IMAP_FIELD_NAMES,
  imapFormSchema,
  suggestFormValues,
  type ImapSettings,
} from '../imapForm';

export type ImapFormState = ReturnType<typeof useImapForm>['form'];

/** Reconnects `mailbox`, or without one connects a new mailbox for the user or for `teamId`. */
export function useImapForm(mailbox: Mailbox | undefined, teamId: string | undefined) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const previousAddress = useRef('');
  const form = useForm({
    resolver: zodResolver(imapFormSchema),
    values: mailbox ? getStoredFormValues(mailbox) : suggestFormValues(''),
  });

  const connection = useMutation({
    mutationFn: ({ address, ...settings }: ImapSettings) =>
      mailbox
        ? reconnectMailbox(mailbox.id, settings)
        : createMailbox({ ...settings, address, teamId }),
    // The variables hold the password.
    gcTime: 0,
    onSuccess: (connectedMailbox) => {
      cacheMailbox(queryClient, connectedMailbox);
      showToast({ message: t('accounts.connected') });
    },
    onError: (error) => {
      const fieldErrors = getFieldErrors(error);
      if (fieldErrors.length === 0) return showErrorToast(error);
      triggerHaptic('error');
      fieldErrors.forEach(({ name, code }, index) =>
        form.setError(name, { message: code }, { shouldFocus: index === 0 }),
      );
    },
  });

  /** Updates each field that still holds the value suggested for the previous address. */
  function fillFromAddress(address: string) {
    const previousValues = suggestFormValues(previousAddress.current);
    const nextValues = suggestFormValues(address);
    previousAddress.current = address;
    for (const name of IMAP_FIELD_NAMES) {
      const value = form.getValues(name);
      if (value === previousValues[name] && value !== nextValues[name]) {
        form.setValue(name, nextValues[name], { shouldValidate: form.getFieldState(name).invalid });
      }
    }
  }

  const submitForm = form.handleSubmit((settings) => {
    if (!connection.isPending) connection.mutate(settings);
  });

  return { form, connection, fillFromAddress, submitForm };
}
