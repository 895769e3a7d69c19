import type { GroupResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';

export function useIsOwner(group: GroupResponse): boolean {
  return useAppSelector(selectUserId) === group.ownerId;
}
