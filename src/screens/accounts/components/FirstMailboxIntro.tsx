import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListRow } from '@/design-system';
import { useInvitations } from '@/hooks/useInvitations';

/** Somebody who came for a team needs no mailbox of their own, so invitations are listed too. */
export function FirstMailboxIntro({ onOpenTeam }: { onOpenTeam: () => void }) {
  const { t } = useTranslation();
  const { data: invitations } = useInvitations();

  return (
    <>
      <View>
        <EmptyState
          icon="at-sign"
          title={t('accounts.emptyTitle')}
          message={t('accounts.emptyMessage')}
        />
      </View>
      {invitations?.map(({ membershipId, teamName }) => (
        <ListRow
          key={membershipId}
          icon="users"
          tint="purple"
          title={teamName}
          subtitle={t('accounts.invited')}
          onPress={onOpenTeam}
        />
      ))}
    </>
  );
}
