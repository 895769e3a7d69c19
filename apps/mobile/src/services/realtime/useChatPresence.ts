import { useEffect } from 'react';

import { useIsAppInState } from '../../hooks/device/useIsAppInState';
import { useAppDispatch } from '../../store/hooks';
import { chatHidden, chatShown } from '../../store/realtimeSlice';

/** While the chat is visible, its messages count as read and cause no notification. */
export function useChatPresence(groupId: string, isVisible: boolean): void {
  const dispatch = useAppDispatch();
  const isInBackground = useIsAppInState('background');

  useEffect(() => {
    if (!isVisible || isInBackground) return;
    dispatch(chatShown(groupId));
    return () => void dispatch(chatHidden(groupId));
  }, [dispatch, groupId, isVisible, isInBackground]);
}
