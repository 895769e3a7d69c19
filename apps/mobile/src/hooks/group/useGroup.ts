import type { GroupResponse } from '../../services/api/generatedApi';
import { selectGroup } from '../../services/api/groupsApi';
import { useAppSelector } from '../../store/hooks';

/** Reads a group from the cached group list without a request. */
export function useGroup(groupId: string): GroupResponse | undefined {
  return useAppSelector((state) => selectGroup(state, groupId));
}
