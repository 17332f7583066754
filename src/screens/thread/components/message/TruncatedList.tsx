import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';

const TRUNCATED_ITEM_COUNT = 3;

/** Renders the first few of its children, and a button that reveals the others. */
export function TruncatedList({ children }: { children: ReactElement[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [showsAll, setShowsAll] = useState(false);
  // The button is as tall as one item, so it never replaces a single one.
  const isTruncated = !showsAll && children.length > TRUNCATED_ITEM_COUNT + 1;

  return (
    <>
      {isTruncated ? children.slice(0, TRUNCATED_ITEM_COUNT) : children}
      {isTruncated && (
        <Button
          variant="plain"
          label={t('thread.showAll', { total: formatNumber(children.length) })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
