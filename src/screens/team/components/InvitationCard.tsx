import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, spacing } from '@/design-system';
import type { Invitation } from '@/services/api/endpoints/api.schemas';
import { deleteMembership, joinTeam } from '@/services/api/endpoints/teams';

import { useTeamMutation } from '../hooks/useTeamMutation';

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { teamName, inviterName } = invitation;
  const accept = useTeamMutation(() => joinTeam(invitation.teamId));
  const decline = useTeamMutation(() => deleteMembership(invitation.membershipId));

  return (
    <ListRow
      icon="user-plus"
      tint="green"
      title={t('team.invitation.title', { team: teamName })}
      subtitle={inviterName ? t('team.invitation.from', { name: inviterName }) : t('team.invited')}
      value={t(`team.roles.${invitation.role}`)}
      footer={
        <View style={styles.actions}>
          <Button
            compact
            variant="secondary"
            label={t('team.invitation.decline')}
            loading={decline.isPending}
            disabled={accept.isPending}
            onPress={() => decline.mutate()}
            style={styles.action}
          />
          <Button
            compact
            label={t('team.invitation.accept')}
            loading={accept.isPending}
            disabled={decline.isPending}
            onPress={() => accept.mutate()}
            style={styles.action}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  action: { flexGrow: 1 },
});
