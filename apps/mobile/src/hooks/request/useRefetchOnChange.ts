import { useEffect, useRef } from 'react';

interface RefetchableQuery {
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** Refetches a query that the server derives from `source`, after each change of `source`. */
export function useRefetchOnChange(
  { isFetching, isUninitialized, refetch }: RefetchableQuery,
  source: unknown,
  isPaused = false,
): void {
  const fetchedSource = useRef(source);

  useEffect(() => {
    // A running request may have read the old data, and RTK Query would not start another.
    if (isPaused || isFetching || isUninitialized || fetchedSource.current === source) return;
    fetchedSource.current = source;
    refetch();
  }, [isFetching, isPaused, isUninitialized, refetch, source]);
}
