import type { ReactNode } from 'react';

import { sortGroupsByActivity } from '../../utils/sortGroups';
import { groupsApi, useListGroupsQuery } from '../api/groupsApi';
import { messagesApi } from '../api/messagesApi';
import { restaurantsApi } from '../api/restaurantsApi';

/** Bounds the requests after a connection. Other groups are stored when the user opens them. */
const MAX_PREFETCHED_GROUP_COUNT = 10;

/** Fetches only what is missing. The socket's events and its recovery keep the rest current. */
const PREFETCH_OPTIONS = {
  refetchOnMountOrArgChange: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

function GroupPrefetch({ groupId }: { groupId: string }): null {
  restaurantsApi.endpoints.listRestaurants.useQuerySubscription({ groupId }, PREFETCH_OPTIONS);
  groupsApi.endpoints.listMembers.useQuerySubscription({ groupId }, PREFETCH_OPTIONS);
  messagesApi.endpoints.getChat.useQuerySubscription({ groupId }, PREFETCH_OPTIONS);
  return null;
}

/** Keeps the most recently active groups cached, so that they are readable offline. */
export function OfflinePrefetch(): ReactNode {
  const { data } = useListGroupsQuery(undefined, PREFETCH_OPTIONS);
  return sortGroupsByActivity(data?.groups ?? [])
    .slice(0, MAX_PREFETCHED_GROUP_COUNT)
    .map(({ id }) => <GroupPrefetch key={id} groupId={id} />);
}
