import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { selectAccount } from '../../services/api/accountApi';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that tells whether the signed-in user has blocked `userId`. */
export function useIsBlocked(): (userId: string | null | undefined) => boolean {
  const blockedIds = useAppSelector((state) => selectAccount(state)?.blockedUserIds, shallowEqual);
  return useCallback((userId) => Boolean(userId && blockedIds?.includes(userId)), [blockedIds]);
}
