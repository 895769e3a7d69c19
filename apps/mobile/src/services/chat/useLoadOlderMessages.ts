import { useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { loadOlderMessages } from './chatSync';

interface OlderMessagesRequest {
  /** Rejects with an `ApiError`. */
  loadOlder(): Promise<void>;
  isLoading: boolean;
  isError: boolean;
}

export function useLoadOlderMessages(groupId: string): OlderMessagesRequest {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  async function loadOlder(): Promise<void> {
    setStatus('loading');
    try {
      await dispatch(loadOlderMessages(groupId));
      setStatus('idle');
    } catch (error) {
      setStatus('failed');
      throw error;
    }
  }

  return { loadOlder, isLoading: status === 'loading', isError: status === 'failed' };
}
