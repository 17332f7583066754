import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisconnectionWarnings } from '@/components/DisconnectionWarnings';
import { useUserId } from '@/contexts/SessionContext';
import { ConfirmDialog, ListRow, spacing } from '@/design-system';
import type { Membership, Team } from '@/services/api/endpoints/api.schemas';
import { deleteMembership } from '@/services/api/endpoints/teams';
import { getMemberName } from '@/utils/memberNames';

import { useTeamMutation } from '../hooks/useTeamMutation';

/** The server lists members by seniority, and promotes the first when no admin remains. */
function describeDeparture(t: TFunction, remainingMembers: Membership[]): string {
  const [successor] = remainingMembers;
  if (!successor) return t('team.leave.lastMember');
  if (remainingMembers.some(({ role }) => role === 'admin')) return t('team.leave.message');
  return t('team.leave.lastAdmin', { name: getMemberName(successor) });
}

export function LeaveTeamRow({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUserId = useUserId();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useTeamMutation(async (membershipId: string) => {
    await deleteMembership(membershipId);
    if (navigation.isFocused()) navigation.goBack();
  });

  const ownMembership = team.members.find(({ userId }) => userId === currentUserId);
  const remainingMembers = team.members.filter(
    (member) => member.status === 'active' && member !== ownMembership,
  );
  if (!ownMembership) return null;

  return (
    <View style={styles.section}>
      <ListRow
        destructive
        icon="log-out"
        title={t('team.leave.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="log-out"
        title={t('team.leave.title', { team: team.name })}
        message={describeDeparture(t, remainingMembers)}
        confirmLabel={
          remainingMembers.length > 0 ? t('team.leave.action') : t('team.leave.leaveAndDelete')
        }
        loading={leave.isPending}
        onConfirm={() => leave.mutate(ownMembership.id)}
        onClose={() => setIsConfirming(false)}
      >
        {remainingMembers.length > 0 && (
          <DisconnectionWarnings userId={currentUserId} teamId={team.id} />
        )}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});
