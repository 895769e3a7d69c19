import { generatedApi } from './generatedApi';

const decidesRequest = {
  invalidatesTags: (_data: unknown, _error: unknown, { groupId }: { groupId: string }) =>
    [{ type: 'JoinRequests', id: groupId }] as const,
};

export const joiningApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getInvite: { providesTags: (_data, _error, { groupId }) => [{ type: 'Invite', id: groupId }] },
    regenerateInvite: {
      // After an error the code may have been replaced all the same.
      invalidatesTags: (_data, error, { groupId }) =>
        error ? [{ type: 'Invite', id: groupId }] : [],
      async onQueryStarted(arg, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response)
          dispatch(generatedApi.util.updateQueryData('getInvite', arg, () => response.data));
      },
    },
    getInvitedGroup: { providesTags: ['InvitedGroup'] },
    createJoinRequest: {
      invalidatesTags: (_data, error) => (error ? ['GroupList', 'InvitedGroup'] : ['GroupList']),
    },
    cancelJoinRequest: { invalidatesTags: ['GroupList'] },
    listJoinRequests: {
      providesTags: (_data, _error, { groupId }) => [{ type: 'JoinRequests', id: groupId }],
    },
    approveJoinRequest: decidesRequest,
    approveJoinRequests: decidesRequest,
    rejectJoinRequest: decidesRequest,
  },
});

export const {
  useApproveJoinRequestMutation,
  useApproveJoinRequestsMutation,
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
