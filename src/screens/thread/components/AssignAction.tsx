import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '@/contexts/SessionContext';
import { Avatar, IconButton, OptionSheet, triggerHaptic } from '@/design-system';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import type { Membership, Thread } from '@/services/api/endpoints/api.schemas';
import { getMemberName } from '@/utils/memberNames';

interface AssignActionProps {
  thread: Thread;
  /** The active members of the mailbox's team. */
  members: Membership[];
}

export function AssignAction({ thread, members }: AssignActionProps) {
  const { t } = useTranslation();
  const currentUserId = useUserId();
  const updateThread = useUpdateThread();
  const [isOpen, setIsOpen] = useState(false);
  const selectedUserId = thread.assigneeUserId ?? null;

  function assignThread(assigneeUserId: string | null) {
    if (assigneeUserId === selectedUserId) return;
    triggerHaptic('medium');
    updateThread(thread, { assigneeUserId });
  }

  const memberOptions = members.map((member) => ({
    value: member.userId ?? null,
    label: getMemberName(member),
    description: member.userId === currentUserId ? t('common.you') : member.email,
    leading: <Avatar address={member.email} name={member.displayName} size={32} />,
  }));
  const unassignedOption = {
    value: null,
    label: t('inbox.tabs.unassigned'),
    leading: <Avatar address="" size={32} />,
  };

  return (
    <>
      <IconButton
        icon={selectedUserId ? 'user-check' : 'user-plus'}
        label={t('thread.assign')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('thread.assign')}
        options={[...memberOptions, unassignedOption]}
        selectedValue={selectedUserId}
        onClose={() => setIsOpen(false)}
        onSelect={assignThread}
      />
    </>
  );
}
