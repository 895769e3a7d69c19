import type { GroupResponse } from '../services/api/generatedApi';

function getActivityTime(group: GroupResponse): number {
  return Date.parse(group.latestMessage?.createdAt ?? group.createdAt);
}

/** Returns a copy of `groups` with the most recently active group first. */
export function sortGroupsByActivity(groups: readonly GroupResponse[]): GroupResponse[] {
  return [...groups].sort((first, second) => getActivityTime(second) - getActivityTime(first));
}
