import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TypingNotice } from '@/components/TypingNotice';
import { BottomSheet, Divider, IconButton, type SheetScrollHandle } from '@/design-system';
import { useComments } from '@/hooks/useComments';
import { useFormatters } from '@/i18n/useFormatters';
import type { Membership } from '@/services/api/endpoints/api.schemas';

import { CommentField } from './CommentField';
import { CommentTimeline } from './CommentTimeline';

interface CommentsActionProps {
  threadId: string;
  /** The active members of the mailbox's team. */
  members: Membership[];
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export function CommentsAction({ threadId, members, isOpen, onOpenChange }: CommentsActionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const scrollRef = useRef<SheetScrollHandle>(null);
  const commentCount = useComments(threadId).data?.length;
  const total = commentCount ? formatNumber(commentCount) : undefined;
  const title = t('comments.title');

  function scrollToNewestEntry() {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
  }

  return (
    <>
      <IconButton
        icon="message-square"
        label={total ? t('common.labelWithCount', { label: title, total }) : title}
        badge={total}
        onPress={() => onOpenChange(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={title}
        subtitle={t('comments.privacy')}
        subtitleIcon="lock"
        scrollRef={scrollRef}
        onClose={() => onOpenChange(false)}
        footer={
          <>
            <TypingNotice threadId={threadId} />
            <CommentField threadId={threadId} members={members} />
          </>
        }
      >
        <Divider />
        <View onLayout={scrollToNewestEntry}>
          <CommentTimeline threadId={threadId} members={members} />
        </View>
      </BottomSheet>
    </>
  );
}
