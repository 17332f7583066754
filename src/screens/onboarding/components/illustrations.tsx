import { useTranslation } from 'react-i18next';

import { CategoryChip } from '@/components/CategoryChip';
import { Avatar, Icon, IconTile, PriorityDot } from '@/design-system';

import { SketchRow } from './SketchRow';

const SENDER_NAME = 'Nina';
const TEAMMATE_NAME = 'Leo';
const INBOX_ROWS = [
  { name: SENDER_NAME, category: 'work', priority: 'high', lineWidth: '95%' },
  { name: 'Omar', category: 'finance', priority: 'normal', lineWidth: '70%' },
  { name: 'Yuki', category: 'personal', priority: 'low', lineWidth: '85%' },
] as const;

function SketchAvatar({ name }: { name: string }) {
  return <Avatar name={name} address={name} size={32} />;
}

export function InboxIllustration() {
  return INBOX_ROWS.map(({ name, category, priority, lineWidth }) => (
    <SketchRow key={name} leading={<SketchAvatar name={name} />} title={name} lineWidth={lineWidth}>
      <CategoryChip category={category} />
      <PriorityDot priority={priority} />
    </SketchRow>
  ));
}

export function RepliesIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <SketchRow
        leading={<SketchAvatar name={SENDER_NAME} />}
        title={t('composer.asked', { name: SENDER_NAME })}
        lineWidth="90%"
      >
        <Icon name="clock" size={16} tone="orange" />
      </SketchRow>
      <SketchRow
        variant="ai"
        leading={<IconTile icon="zap" tint="blue" />}
        title={t('suggestions.title.reply')}
        lineWidth="75%"
      >
        <Icon name="arrow-right" size={16} tone="accent" />
      </SketchRow>
      <SketchRow
        leading={<IconTile icon="send" tint="green" />}
        title={t('drafts.sentToast')}
        lineWidth="60%"
      >
        <Icon name="check-circle" size={16} tone="success" />
      </SketchRow>
    </>
  );
}

export function TeamIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <SketchRow
        leading={<IconTile icon="user-check" tint="purple" />}
        title={t('inbox.row.assignee', { name: TEAMMATE_NAME })}
        lineWidth="85%"
      />
      <SketchRow
        variant="note"
        leading={<IconTile icon="message-square" tint="orange" />}
        title={t('comments.title')}
        lineWidth="70%"
      >
        <Icon name="lock" size={16} tone="note" />
      </SketchRow>
      <SketchRow
        leading={<SketchAvatar name={TEAMMATE_NAME} />}
        title={t('comments.typing', { name: TEAMMATE_NAME })}
        lineWidth="45%"
      />
    </>
  );
}
