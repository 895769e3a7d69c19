import { createAction, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { clearGroupCache } from '../../store/clearGroupCache';
import type { AppThunk, RootState } from '../../store/types';
import { createFeedHook } from '../feed/feedQueries';
import { mergeGroups } from '../feed/groupSummary';
import { generatedApi, type GroupListResponse, type GroupResponse } from './generatedApi';

/** `unknown` means that the group was missing from a refetched group list. */
export type MembershipEndReason = 'left' | 'removed' | 'deleted' | 'unknown';

export const membershipEnded = createAction<{ group: GroupResponse; reason: MembershipEndReason }>(
  'groups/membershipEnded',
);

const selectGroupList = generatedApi.endpoints.listGroups.select();

export function selectGroups(state: RootState): GroupResponse[] | undefined {
  return selectGroupList(state).data?.groups;
}

export function selectGroup(state: RootState, groupId: string): GroupResponse | undefined {
  return selectGroups(state)?.find((group) => group.id === groupId);
}

export function updateGroupList(recipe: (groupList: GroupListResponse) => void): AppThunk {
  return (dispatch) => {
    dispatch(generatedApi.util.updateQueryData('listGroups', undefined, recipe));
  };
}

/** Does nothing if the group is not in the cached list. */
export function updateGroupSummary(
  groupId: string,
  update: (group: GroupResponse) => GroupResponse,
): AppThunk {
  return (dispatch, getState) => {
    const groupList = selectGroupList(getState()).data;
    if (!groupList) return;
    const groups = groupList.groups.map((group) => (group.id === groupId ? update(group) : group));
    const updatedList = copyWithStructuralSharing(groupList, { ...groupList, groups });
    // RTK Query clones a value that is assigned to the draft, so its unchanged parts would render
    // again. It keeps a returned value as it is.
    if (updatedList !== groupList) dispatch(updateGroupList(() => updatedList));
  };
}

/**
 * Closes the group's screens, shows the notice and clears the group's data. A response and a socket
 * event both report the same change, so only the first call has an effect.
 */
export function endMembership(groupId: string, reason: MembershipEndReason): AppThunk {
  return (dispatch, getState) => {
    const group = selectGroup(getState(), groupId);
    if (!group) return;
    dispatch(membershipEnded({ group, reason }));
    // A response in flight may still list the group.
    dispatch(generatedApi.util.getRunningQueryThunk('listGroups', undefined))?.abort();
    dispatch(
      updateGroupList((groupList) => {
        groupList.groups = groupList.groups.filter(({ id }) => id !== groupId);
      }),
    );
    dispatch(clearGroupCache(groupId));
    dispatch(generatedApi.util.invalidateTags(['GroupList']));
  };
}

export const groupsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listGroups: {
      providesTags: ['GroupList'],
      merge: (draft, fetched) => {
        const cached = original(draft) ?? draft;
        const groups = fetched.groups.map((group) =>
          mergeGroups(cached.groups.find(({ id }) => id === group.id) ?? group, group),
        );
        return copyWithStructuralSharing(cached, { ...fetched, groups });
      },
    },
    createGroup: { invalidatesTags: ['GroupList'] },
    updateGroup: {
      async onQueryStarted({ groupId, updateGroupRequest }, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => null))) return;
        dispatch(
          updateGroupList(({ groups }) => {
            const group = groups.find(({ id }) => id === groupId);
            if (group) Object.assign(group, updateGroupRequest);
          }),
        );
      },
    },
    deleteGroup: { invalidatesTags: ['GroupList'] },
    leaveGroup: { invalidatesTags: ['GroupList'] },
  },
});

export const {
  useCreateGroupMutation,
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useMuteGroupMutation,
  useRemoveMemberMutation,
  useUnmuteGroupMutation,
  useTransferOwnershipMutation,
  useUpdateGroupMutation,
} = groupsApi;
export const useListMembersQuery = createFeedHook(groupsApi.useListMembersQuery);

/** Each new socket connection refetches the list, so a network change does not. */
export const useListGroupsQuery: typeof groupsApi.useListGroupsQuery = (arg, options) =>
  groupsApi.useListGroupsQuery(arg, { refetchOnReconnect: false, ...options });
