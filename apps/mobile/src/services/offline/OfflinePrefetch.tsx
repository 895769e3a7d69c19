import type { ReactNode } from 'react';

import { sortGroupsByActivity } from '../../utils/sortGroups';
import { groupsApi, useListGroupsQuery } from '../api/groupsApi';
import { messagesApi } from '../api/messagesApi';
import { restaurantsApi } from '../api/restaurantsApi';
import { WITHOUT_REFETCH } from '../feed/feedQueries';

/** Bounds the requests after a connection. Other groups are stored when the user opens them. */
const MAX_PREFETCHED_GROUP_COUNT = 10;

function GroupPrefetch({ groupId }: { groupId: string }): null {
  restaurantsApi.endpoints.listRestaurants.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  groupsApi.endpoints.listMembers.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  messagesApi.endpoints.getChat.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  return null;
}

/** Keeps the most recently active groups cached, so that they are readable offline. */
export function OfflinePrefetch(): ReactNode {
  const { data } = useListGroupsQuery(undefined, WITHOUT_REFETCH);
  return sortGroupsByActivity(data?.groups ?? [])
    .slice(0, MAX_PREFETCHED_GROUP_COUNT)
    .map(({ id }) => <GroupPrefetch key={id} groupId={id} />);
}
