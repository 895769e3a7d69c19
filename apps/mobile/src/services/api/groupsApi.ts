import { createAction } from '@reduxjs/toolkit';

import { clearGroupCache } from '../../store/clearGroupCache';
import type { AppThunk, RootState } from '../../store/types';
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

/** Dispatches `update` at once, and again over a group list in flight, which may predate it. */
export function applyGroupListChange(update: AppThunk): AppThunk {
  return (dispatch) => {
    dispatch(update);
    const runningQuery = dispatch(generatedApi.util.getRunningQueryThunk('listGroups', undefined));
    void runningQuery?.then(() => dispatch(update));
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
    const removeGroup = updateGroupList((groupList) => {
      groupList.groups = groupList.groups.filter(({ id }) => id !== groupId);
    });
    dispatch(applyGroupListChange(removeGroup));
    dispatch(clearGroupCache(groupId));
  };
}

export const groupsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listGroups: { providesTags: ['GroupList'] },
    createGroup: { invalidatesTags: ['GroupList'] },
    updateGroup: {
      invalidatesTags: ['GroupList'],
      onQueryStarted({ groupId, updateGroupRequest }, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          generatedApi.util.updateQueryData('listGroups', undefined, ({ groups }) => {
            const group = groups.find(({ id }) => id === groupId);
            if (group) Object.assign(group, updateGroupRequest);
          }),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
    },
    deleteGroup: { invalidatesTags: ['GroupList'] },
    leaveGroup: { invalidatesTags: ['GroupList'] },
    listMembers: {
      providesTags: (_data, _error, { groupId }) => [{ type: 'Members', id: groupId }],
    },
    removeMember: {
      invalidatesTags: (_data, _error, { groupId }) => [
        'GroupList',
        { type: 'Members', id: groupId },
      ],
    },
    transferOwnership: {
      invalidatesTags: (_data, _error, { groupId }) => [
        'GroupList',
        { type: 'Members', id: groupId },
      ],
    },
  },
});

export const {
  useCreateGroupMutation,
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useListGroupsQuery,
  useListMembersQuery,
  useRemoveMemberMutation,
  useTransferOwnershipMutation,
  useUpdateGroupMutation,
} = groupsApi;
