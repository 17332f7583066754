import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/design-system';
import { describeError } from '@/i18n/describeError';

import { RowSkeletons } from './RowSkeletons';

export interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows cached data whenever there is any, and otherwise the loading, offline or error state. */
export function QueryBoundary<Data>({
  query,
  placeholder = <RowSkeletons />,
  children,
}: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  const retryQuery = () => void query.refetch();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <ErrorState icon="wifi-off" message={t('common.notSavedOffline')} />;
  if (query.error && !query.isFetching) {
    return <ErrorState message={describeError(t, query.error)} onRetry={retryQuery} />;
  }
  return placeholder;
}
