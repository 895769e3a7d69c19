import { useState } from 'react';

import { useErrorToast } from './useErrorToast';

export interface RefetchableQuery {
  refetch: () => { unwrap: () => Promise<unknown> };
}

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns list props whose spinner follows the user's pull, not background refetches. */
export function usePullToRefresh(...queries: RefetchableQuery[]): PullToRefreshProps {
  const showErrorToast = useErrorToast();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    Promise.all(queries.map((query) => query.refetch().unwrap()))
      .catch(showErrorToast)
      .finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
