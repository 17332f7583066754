import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisconnectionWarnings } from '@/components/DisconnectionWarnings';
import { useUserId } from '@/contexts/SessionContext';
import {
  Avatar,
  Chip,
  ConfirmDialog,
  Icon,
  ListRow,
  OptionSheet,
  Spinner,
  type SheetOption,
} from '@/design-system';
import type { Membership } from '@/services/api/endpoints/api.schemas';
import { deleteMembership, updateMembership } from '@/services/api/endpoints/teams';
import { getMemberName } from '@/utils/memberNames';

import { useTeamMutation } from '../hooks/useTeamMutation';

type MemberAction = 'changeRole' | 'remove';

export function MemberRow({ member, canManage }: { member: Membership; canManage: boolean }) {
  const { t } = useTranslation();
  const isCurrentUser = member.userId === useUserId();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'confirmation'>();
  const name = getMemberName(member);
  const isInvited = member.status === 'invited';
  const otherRole = member.role === 'admin' ? 'member' : 'admin';
  const changeRole = useTeamMutation(() => updateMembership(member.id, { role: otherRole }));
  const remove = useTeamMutation(() => deleteMembership(member.id));
  const closeOverlay = () => setOpenOverlay(undefined);

  const roleOption: SheetOption<MemberAction> = {
    value: 'changeRole',
    icon: 'shield',
    label: t(`team.changeRole.${otherRole}`),
  };
  const removeOption: SheetOption<MemberAction> = {
    value: 'remove',
    icon: 'user-x',
    label: isInvited ? t('team.invite.revoke') : t('team.remove.action'),
    destructive: true,
  };

  function removeMember() {
    closeOverlay();
    remove.mutate();
  }

  function runAction(action: MemberAction) {
    if (action === 'changeRole') changeRole.mutate();
    else if (isInvited) removeMember();
    else setOpenOverlay('confirmation');
  }

  return (
    <>
      <ListRow
        title={name}
        numberOfLines={1}
        subtitle={member.displayName ? member.email : t(`team.roles.${member.role}`)}
        leading={<Avatar address={member.email} name={member.displayName} size={32} />}
        trailing={
          <>
            {changeRole.isPending || remove.isPending ? <Spinner /> : <RoleChip member={member} />}
            {canManage && <Icon name="more-horizontal" size={16} tone="secondary" />}
          </>
        }
        onPress={canManage ? () => setOpenOverlay('menu') : undefined}
      />
      <OptionSheet
        visible={openOverlay === 'menu'}
        title={name}
        subtitle={t(`team.roles.${member.role}`)}
        options={isCurrentUser ? [roleOption] : [roleOption, removeOption]}
        onClose={closeOverlay}
        onSelect={runAction}
      />
      <ConfirmDialog
        destructive
        visible={openOverlay === 'confirmation'}
        icon="user-x"
        title={t('team.remove.title', { name })}
        message={t('team.remove.message')}
        confirmLabel={t('common.remove')}
        onConfirm={removeMember}
        onClose={closeOverlay}
      >
        <DisconnectionWarnings userId={member.userId} teamId={member.teamId} />
      </ConfirmDialog>
    </>
  );
}

function RoleChip({ member: { role, status } }: { member: Membership }) {
  const { t } = useTranslation();

  if (status === 'invited') return <Chip tint="orange" label={t('team.invited')} />;
  return <Chip tint={role === 'admin' ? 'blue' : 'gray'} label={t(`team.roles.${role}`)} />;
}
