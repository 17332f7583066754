import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, type SheetOption } from '@/design-system';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import { ThreadStatus, type Thread } from '@/services/api/endpoints/api.schemas';

import { STATUS_ICONS } from './threadMoves';
import type { ThreadSelection } from './useThreadSelection';

interface SelectionActionsProps {
  selection: ThreadSelection;
  onMove: (threads: Thread[], status: ThreadStatus) => void;
}

type MenuAction = ThreadStatus | 'toggleRead' | 'selectAll';

const HEADER_ACTION_COUNT = 2;

/** The header's buttons while threads are selected. */
export function SelectionActions({ selection, onMove }: SelectionActionsProps) {
  const { t } = useTranslation();
  const updateThread = useUpdateThread();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const threads = selection.selectedThreads;
  const hasUnread = threads.some((thread) => !thread.isRead);
  const targetStatuses = Object.values(ThreadStatus).filter((status) =>
    threads.some((thread) => thread.status !== status),
  );

  const menuOptions: SheetOption<MenuAction>[] = [
    {
      value: 'toggleRead',
      icon: 'mail',
      label: t(hasUnread ? 'inbox.markRead' : 'inbox.markUnread'),
    },
    ...targetStatuses.slice(HEADER_ACTION_COUNT).map((status) => ({
      ...STATUS_ICONS[status],
      value: status,
      label: t(`inbox.moveTo.${status}`),
    })),
    { value: 'selectAll', icon: 'check-square', tint: 'gray', label: t('inbox.selectAll') },
  ];

  function runMenuAction(action: MenuAction) {
    if (action === 'selectAll') {
      selection.selectAllThreads();
    } else if (action === 'toggleRead') {
      for (const thread of threads) updateThread(thread, { isRead: hasUnread });
      selection.clearSelection();
    } else {
      onMove(threads, action);
    }
  }

  return (
    <>
      {targetStatuses.slice(0, HEADER_ACTION_COUNT).map((status) => (
        <IconButton
          key={status}
          icon={STATUS_ICONS[status].icon}
          label={t(`inbox.moveTo.${status}`)}
          onPress={() => onMove(threads, status)}
        />
      ))}
      <IconButton
        icon="more-horizontal"
        label={t('inbox.moreActions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        title={t('inbox.selectedCount', { count: threads.length })}
        options={menuOptions}
        onSelect={runMenuAction}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
