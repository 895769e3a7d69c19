import { selectGroup } from '../../services/api/groupsApi';
import { useAppSelector } from '../../store/hooks';
import { useCurrentMinute } from '../time/useCurrentMinute';

/** A mute expires without an event, so this compares its end with the clock. */
export function useIsMuted(groupId: string): boolean {
  const mute = useAppSelector((state) => selectGroup(state, groupId)?.mute);
  const nowMs = useCurrentMinute();
  if (!mute) return false;
  return mute.endsAt === null || Date.parse(mute.endsAt) > nowMs;
}
