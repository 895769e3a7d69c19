import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { useAppDispatch } from '../../store/hooks';
import { chatHidden, chatShown } from '../../store/realtimeSlice';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the chat is visible, its messages count as read and cause no notification. */
export function useChatPresence(groupId: string, isVisible: boolean): void {
  const dispatch = useAppDispatch();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  useEffect(() => {
    if (!isVisible || isInBackground) return;
    dispatch(chatShown(groupId));
    return () => void dispatch(chatHidden(groupId));
  }, [dispatch, groupId, isVisible, isInBackground]);
}
