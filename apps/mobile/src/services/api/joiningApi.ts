import { generatedApi } from './generatedApi';

export const joiningApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getInvite: { providesTags: (_data, _error, { groupId }) => [{ type: 'Invite', id: groupId }] },
    regenerateInvite: {
      invalidatesTags: (_data, _error, { groupId }) => [{ type: 'Invite', id: groupId }],
    },
    createJoinRequest: { invalidatesTags: ['GroupList'] },
    cancelJoinRequest: { invalidatesTags: ['GroupList'] },
    listJoinRequests: {
      providesTags: (_data, _error, { groupId }) => [{ type: 'JoinRequests', id: groupId }],
    },
    approveJoinRequest: {
      invalidatesTags: (_data, _error, { groupId }) => [
        'GroupList',
        { type: 'JoinRequests', id: groupId },
        { type: 'Members', id: groupId },
      ],
    },
    rejectJoinRequest: {
      invalidatesTags: (_data, _error, { groupId }) => [
        'GroupList',
        { type: 'JoinRequests', id: groupId },
      ],
    },
  },
});

export const {
  useApproveJoinRequestMutation,
  useCancelJoinRequestMutation,
  useCreateJoinRequestMutation,
  useGetInvitedGroupQuery,
  useGetInviteQuery,
  useLazyGetInvitedGroupQuery,
  useListJoinRequestsQuery,
  useRegenerateInviteMutation,
  useRejectJoinRequestMutation,
  useSearchGroupsQuery,
} = joiningApi;
