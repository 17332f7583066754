import { useTranslation } from 'react-i18next';

import { CategoryChip } from '@/components/CategoryChip';
import { Chip, Icon, IconTile, PriorityDot } from '@/design-system';

import { SketchRow } from './SketchRow';

export function InboxIllustration() {
  return (
    <>
      <SketchRow leading={<IconTile icon="briefcase" tint="blue" />} lineWidths={['60%', '100%']}>
        <CategoryChip category="work" />
        <PriorityDot priority="high" />
      </SketchRow>
      <SketchRow leading={<IconTile icon="credit-card" tint="green" />} lineWidths={['80%', '55%']}>
        <CategoryChip category="finance" />
        <PriorityDot priority="normal" />
      </SketchRow>
      <SketchRow leading={<IconTile icon="book-open" tint="purple" />} lineWidths={['65%', '95%']}>
        <CategoryChip category="newsletter" />
        <PriorityDot priority="low" />
      </SketchRow>
    </>
  );
}

export function RepliesIllustration() {
  const aiTile = <IconTile icon="zap" tint="blue" />;
  return (
    <>
      <SketchRow
        leading={<IconTile icon="help-circle" tint="orange" />}
        lineWidths={['45%', '90%']}
      >
        <Icon name="clock" size={16} tone="orange" />
      </SketchRow>
      <SketchRow variant="ai" leading={aiTile} lineWidths={['95%', '60%']}>
        <Icon name="arrow-right" size={16} tone="accent" />
      </SketchRow>
      <SketchRow variant="ai" leading={aiTile} lineWidths={['75%', '85%']}>
        <Icon name="arrow-right" size={16} tone="accent" />
      </SketchRow>
    </>
  );
}

export function TeamIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <SketchRow leading={<IconTile icon="users" tint="purple" />} lineWidths={['55%', '95%']}>
        <Chip label={t('common.you')} tint="purple" />
      </SketchRow>
      <SketchRow
        variant="note"
        leading={<IconTile icon="message-square" tint="orange" />}
        lineWidths={['90%', '50%']}
      >
        <Icon name="lock" size={16} tone="note" />
      </SketchRow>
      <SketchRow leading={<IconTile icon="send" tint="green" />} lineWidths={['40%', '80%']}>
        <Icon name="check-circle" size={16} tone="success" />
      </SketchRow>
    </>
  );
}
