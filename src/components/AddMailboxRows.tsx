import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Spinner, type ListRowProps } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useOauthConnection } from '@/hooks/useOauthConnection';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/services/api/core/apiError';
import type { OauthProvider } from '@/services/api/endpoints/api.schemas';
import { listOauthProviders } from '@/services/api/endpoints/oauth';
import { queryKeys } from '@/services/query/queryKeys';
import { filterByOwner, MAX_MAILBOX_COUNT, PROVIDER_NAMES } from '@/utils/mailboxRules';

import { SharedOutlookSheet } from './SharedOutlookSheet';

/** One row per provider. With `teamId`, the new mailbox is shared with that team. */
export function AddMailboxRows({ teamId }: { teamId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: mailboxes = [] } = useMailboxes();
  const { data: configuredProviders } = useQuery({
    queryKey: queryKeys.oauthProviders,
    queryFn: async () => (await listOauthProviders()).items,
  });
  const connection = useOauthConnection();
  const [isOutlookSheetVisible, setIsOutlookSheetVisible] = useState(false);

  function connectProvider(provider: OauthProvider, sharedAddress?: string) {
    setIsOutlookSheetVisible(false);
    connection.mutate({ provider, teamId, sharedAddress });
  }

  function getRowProps(provider: OauthProvider): ListRowProps {
    const isConfigured = configuredProviders?.includes(provider) ?? true;
    const isActive = connection.variables?.provider === provider;
    return {
      icon: 'mail',
      title: PROVIDER_NAMES[provider],
      subtitle: isConfigured ? t(`accounts.providerHint.${provider}`) : t('accounts.notConfigured'),
      disabled: connection.isPending,
      trailing: isActive && connection.isPending ? <Spinner /> : undefined,
      footer: isActive && connection.error && <OauthErrorBanner error={connection.error} />,
    };
  }

  if (filterByOwner(mailboxes, teamId).length >= MAX_MAILBOX_COUNT) {
    return <Banner icon="info" title={t('errors.mailboxLimitReached')} />;
  }
  return (
    <>
      <ListRow {...getRowProps('gmail')} tint="pink" onPress={() => connectProvider('gmail')} />
      <ListRow
        {...getRowProps('outlook')}
        tint="blue"
        onPress={() => (teamId ? setIsOutlookSheetVisible(true) : connectProvider('outlook'))}
      />
      <ListRow
        icon="server"
        tint="green"
        title={t('accounts.otherProvider')}
        subtitle={t('accounts.providerHint.imap')}
        disabled={connection.isPending}
        onPress={() => navigation.navigate('ImapForm', { teamId })}
      />
      <SharedOutlookSheet
        visible={isOutlookSheetVisible}
        onClose={() => setIsOutlookSheetVisible(false)}
        onContinue={(sharedAddress) => connectProvider('outlook', sharedAddress)}
      />
    </>
  );
}

function OauthErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const variant = hasErrorCode(error, 'oauthCancelled') ? 'default' : 'danger';
  return <Banner variant={variant} icon="alert-circle" title={describeError(t, error)} />;
}
