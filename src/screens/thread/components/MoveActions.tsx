import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SnoozeSheet } from '@/components/SnoozeSheet';
import { STATUS_ICONS } from '@/components/threadList/threadMoves';
import { IconButton, OptionSheet, type IconName, type Tint } from '@/design-system';
import { useMoveThreads } from '@/hooks/useMoveThreads';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import type { Thread, ThreadStatus } from '@/services/api/endpoints/api.schemas';

import { useUnsubscribe } from '../hooks/useUnsubscribe';

interface MoveActionsProps {
  thread: Thread;
  /** The number of actions that get a header button; the others are in the menu. */
  buttonCount: number;
  canUnsubscribe: boolean;
}

type ThreadAction = ThreadStatus | 'markUnread' | 'unsubscribe';

/** The statuses that a thread in each status can move to, most likely first. */
const DESTINATIONS: Record<ThreadStatus, ThreadStatus[]> = {
  open: ['archived', 'snoozed', 'trashed', 'spam'],
  snoozed: ['archived', 'snoozed', 'open', 'trashed', 'spam'],
  archived: ['open', 'trashed', 'spam'],
  trashed: ['open'],
  spam: ['open', 'trashed'],
};

const ACTION_ICONS: Record<ThreadAction, { icon: IconName; tint: Tint }> = {
  ...STATUS_ICONS,
  markUnread: { icon: 'mail', tint: 'blue' },
  unsubscribe: { icon: 'bell-off', tint: 'purple' },
};

export function MoveActions({ thread, buttonCount, canUnsubscribe }: MoveActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveThreads = useMoveThreads();
  const updateThread = useUpdateThread();
  const unsubscribe = useUnsubscribe(thread.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'snooze'>();
  const closeSheet = () => setOpenSheet(undefined);

  function closeAfter(applyUpdate: () => void) {
    // The screen and its sheets stay tappable during their closing transition.
    if (!navigation.isFocused()) return;
    applyUpdate();
    navigation.goBack();
  }

  function moveThread(status: ThreadStatus, snoozeUntil?: Date) {
    closeAfter(() => moveThreads([thread], status, snoozeUntil));
  }

  function runAction(action: ThreadAction) {
    if (action === 'snoozed') {
      setOpenSheet('snooze');
    } else if (action === 'unsubscribe') {
      unsubscribe.mutate();
    } else if (action === 'markUnread') {
      closeAfter(() => updateThread(thread, { isRead: false }));
    } else {
      moveThread(action);
    }
  }

  const buildOption = (value: ThreadAction, label: string) => ({
    value,
    label,
    ...ACTION_ICONS[value],
  });
  const moveOptions = DESTINATIONS[thread.status].map((status) =>
    buildOption(status, t(`inbox.moveTo.${status}`)),
  );
  const menuOptions = [
    buildOption('markUnread', t('inbox.markUnread')),
    ...(canUnsubscribe ? [buildOption('unsubscribe', t('thread.unsubscribe'))] : []),
    ...moveOptions.slice(buttonCount),
  ];

  return (
    <>
      {moveOptions.slice(0, buttonCount).map(({ value, icon, label }) => (
        <IconButton key={value} icon={icon} label={label} onPress={() => runAction(value)} />
      ))}
      <IconButton
        icon="more-horizontal"
        label={t('thread.more')}
        loading={unsubscribe.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        visible={openSheet === 'menu'}
        title={t('thread.more')}
        options={menuOptions}
        onClose={closeSheet}
        onSelect={runAction}
      />
      <SnoozeSheet
        visible={openSheet === 'snooze'}
        onClose={closeSheet}
        onSelect={(time) => moveThread('snoozed', time)}
      />
    </>
  );
}
