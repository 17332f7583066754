import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/design-system';
import type { ThreadListResult } from '@/hooks/useThreadList';
import { describeError } from '@/i18n/describeError';

interface ThreadListFallbackProps {
  query: ThreadListResult['query'];
  skeleton: ReactNode;
}

/** The state of a list whose first page is not available: offline, failed or loading. */
export function ThreadListFallback({ query, skeleton }: ThreadListFallbackProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        iconTone="secondary"
        title={t('common.loadFailed')}
        message={t('inbox.connection.notSaved')}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState message={describeError(t, query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return skeleton;
}
