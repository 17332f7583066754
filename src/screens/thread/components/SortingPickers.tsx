import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_TINTS, CategoryChip } from '@/components/CategoryChip';
import { Chip, OptionSheet, PriorityDot, type IconName } from '@/design-system';
import { Category, Priority, type Thread } from '@/services/api/endpoints/api.schemas';

import { describePriorityReason } from '../utils/priorityReason';
import type { SortingCorrection } from './SortingRuleOffer';

interface SortingPickerProps {
  thread: Thread;
  onChange: (correction: SortingCorrection) => void;
}

const CATEGORY_ICONS: Record<Category, IconName> = {
  personal: 'heart',
  work: 'briefcase',
  newsletter: 'book-open',
  notification: 'bell',
  finance: 'credit-card',
  other: 'tag',
};

export function CategoryPicker({ thread, onChange }: SortingPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.category.${thread.category}`);

  return (
    <>
      <CategoryChip
        category={thread.category}
        accessibilityLabel={t('thread.category', { category: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('inbox.filter.category')}
        options={Object.values(Category).map((category) => ({
          value: category,
          label: t(`common.category.${category}`),
          icon: CATEGORY_ICONS[category],
          tint: CATEGORY_TINTS[category],
        }))}
        selectedValue={thread.category}
        onClose={() => setIsOpen(false)}
        onSelect={(category) => onChange({ category })}
      />
    </>
  );
}

export function PriorityPicker({ thread, onChange }: SortingPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.priority.${thread.priority}`);

  return (
    <>
      <Chip
        label={label}
        leading={<PriorityDot priority={thread.priority} />}
        endIcon="chevron-down"
        accessibilityLabel={t('inbox.row.priority', { priority: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('thread.priority')}
        subtitle={describePriorityReason(t, thread)}
        options={Object.values(Priority).map((priority) => ({
          value: priority,
          label: t(`common.priority.${priority}`),
          leading: <PriorityDot priority={priority} />,
        }))}
        selectedValue={thread.priority}
        onClose={() => setIsOpen(false)}
        onSelect={(priority) => onChange({ priority })}
      />
    </>
  );
}
