import { useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

interface PageRequest {
  /** Rejects with an `ApiError`. */
  loadPage(): Promise<void>;
  isLoading: boolean;
  isError: boolean;
}

export function usePageRequest(thunk: AppThunk<Promise<void>>): PageRequest {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  async function loadPage(): Promise<void> {
    setStatus('loading');
    try {
      await dispatch(thunk);
      setStatus('idle');
    } catch (error) {
      setStatus('failed');
      throw error;
    }
  }

  return { loadPage, isLoading: status === 'loading', isError: status === 'failed' };
}
