import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, maxFontScales } from '@/design-system';

import type { InboxFilter } from '../hooks/useInboxFilter';
import { FilterSheet } from './FilterSheet';

export const FilterButton = memo(function FilterButton({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mailbox, category, isNarrowed } = filter;
  const activeLabels = [mailbox?.label, category && t(`common.category.${category}`)].filter(
    Boolean,
  );
  const label = isNarrowed ? activeLabels.join(' · ') : t('inbox.filter.allMailboxes');

  return (
    <>
      <Button
        compact
        variant={isNarrowed ? 'primary' : 'secondary'}
        icon="filter"
        label={label}
        aria-label={t('inbox.filter.button', { selection: label })}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.header}
        onPress={() => setIsSheetVisible(true)}
      />
      <FilterSheet
        visible={isSheetVisible}
        filter={filter}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
