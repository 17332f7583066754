import { useNavigation } from '@react-navigation/native';

import type { Mailbox } from '@/services/api/endpoints/api.schemas';

import { useErrorToast } from './useErrorToast';
import { useOauthConnection } from './useOauthConnection';

/** Returns a function that asks for new credentials: in the IMAP form, or at the provider. */
export function useReconnectMailbox(): (mailbox: Mailbox) => void {
  const navigation = useNavigation();
  const oauthConnection = useOauthConnection();
  const showErrorToast = useErrorToast();

  return ({ id: mailboxId, provider }) => {
    if (provider === 'imap') {
      navigation.navigate('ImapForm', { mailboxId });
    } else if (!oauthConnection.isPending) {
      oauthConnection.mutate({ provider, mailboxId }, { onError: showErrorToast });
    }
  };
}
