import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { sortGroupsByActivity } from '../../utils/sortGroups';
import { groupsApi, useListGroupsQuery } from '../api/groupsApi';
import { joiningApi } from '../api/joiningApi';
import { messagesApi } from '../api/messagesApi';
import { useGetPlanQuery } from '../api/plansApi';
import { restaurantsApi } from '../api/restaurantsApi';
import { WITHOUT_REFETCH } from '../feed/feedQueries';

/** Bounds the requests after a connection. Other groups are stored when the user opens them. */
const MAX_PREFETCHED_GROUP_COUNT = 10;

function GroupPrefetch({ groupId, canInvite }: { groupId: string; canInvite: boolean }): null {
  restaurantsApi.endpoints.listRestaurants.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  groupsApi.endpoints.listMembers.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  messagesApi.endpoints.getChat.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  joiningApi.endpoints.getInvite.useQuerySubscription(
    { groupId },
    { ...WITHOUT_REFETCH, skip: !canInvite },
  );
  return null;
}

function PlanPrefetch(target: { groupId: string; planId: string }): null {
  useGetPlanQuery(target);
  return null;
}

/** Keeps the most recently active groups and every plan cached, so that they are readable offline. */
export function OfflinePrefetch(): ReactNode {
  const userId = useAppSelector(selectUserId);
  const groups = useListGroupsQuery(undefined, WITHOUT_REFETCH).data?.groups ?? [];
  return (
    <>
      {sortGroupsByActivity(groups)
        .slice(0, MAX_PREFETCHED_GROUP_COUNT)
        .map(({ id, ownerId, canMembersInvite }) => (
          <GroupPrefetch key={id} groupId={id} canInvite={canMembersInvite || ownerId === userId} />
        ))}
      {groups.flatMap(({ id: groupId, plans }) =>
        plans.map(({ id }) => <PlanPrefetch key={id} groupId={groupId} planId={id} />),
      )}
    </>
  );
}
