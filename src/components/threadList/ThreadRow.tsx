import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';

import { SwipeableRow, useThemedStyles, type SwipeAction, type Theme } from '@/design-system';
import type { Thread, ThreadStatus } from '@/services/api/endpoints/api.schemas';

import { STATUS_ICONS, SWIPE_TARGETS } from './threadMoves';
import { ThreadRowContent } from './ThreadRowContent';
import { describeRow, type ThreadRowData } from './threadRowText';

interface ThreadRowProps extends ThreadRowData {
  isSelected: boolean;
  isSelectionMode: boolean;
  onOpen: (thread: Thread) => void;
  onMove: (threads: Thread[], status: ThreadStatus) => void;
  onToggleSelection: (thread: Thread) => void;
  onSwipingChange: (isSwiping: boolean) => void;
}

/** Every prop is a primitive or has a stable identity, so a change to one thread renders one row. */
export const ThreadRow = memo(function ThreadRow({
  isSelected,
  isSelectionMode,
  onOpen,
  onMove,
  onToggleSelection,
  onSwipingChange,
  ...row
}: ThreadRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { thread } = row;

  function createSwipeAction(status: ThreadStatus | undefined): SwipeAction | undefined {
    if (!status || isSelectionMode) return undefined;
    return {
      ...STATUS_ICONS[status],
      label: t(`inbox.moveTo.${status}`),
      slidesOut: status !== 'snoozed',
      onTrigger: () => onMove([thread], status),
    };
  }

  const startAction = createSwipeAction(SWIPE_TARGETS[thread.status].start);
  const endAction = createSwipeAction(SWIPE_TARGETS[thread.status].end);
  const selectAction = { label: t('inbox.select'), onTrigger: () => onToggleSelection(thread) };
  const actions = [endAction, startAction, selectAction].filter((action) => action !== undefined);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger();
  }

  return (
    <SwipeableRow startAction={startAction} endAction={endAction} onSwipingChange={onSwipingChange}>
      <Pressable
        role={isSelectionMode ? 'checkbox' : 'button'}
        aria-checked={isSelectionMode ? isSelected : undefined}
        aria-label={describeRow(t, row)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={isSelectionMode ? selectAction.onTrigger : () => onOpen(thread)}
        onLongPress={selectAction.onTrigger}
        style={({ pressed }) => (pressed || isSelected) && styles.highlighted}
      >
        <ThreadRowContent {...row} isSelected={isSelected} />
      </Pressable>
    </SwipeableRow>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    highlighted: { backgroundColor: colors.surface },
  });
