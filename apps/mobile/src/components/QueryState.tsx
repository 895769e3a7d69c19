import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/request/useErrorMessage';
import { toApiError } from '../services/api/apiError';
import { ErrorState } from './ErrorState';
import { FullHeightScrollView } from './FullHeightScrollView';
import { SkeletonRows } from './SkeletonRows';

export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  /** The result of a query hook. */
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also after a failed refetch, and otherwise its skeleton or error. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation('errors');
  const getErrorMessage = useErrorMessage();
  const error = query.error ? toApiError(query.error) : null;

  // After a 404 the cached data describes something that is gone or no longer accessible.
  if (!error || (query.currentData !== undefined && error.status !== 404)) {
    return query.data === undefined ? skeleton : children(query.data);
  }

  const isOffline = error.code === 'offline';
  return (
    <FullHeightScrollView>
      <ErrorState
        title={isOffline ? getErrorMessage(error) : undefined}
        message={isOffline ? t('notCached') : getErrorMessage(error)}
        isOffline={isOffline}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    </FullHeightScrollView>
  );
}
