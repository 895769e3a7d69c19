import { generatedApi } from './generatedApi';
import { changesRatings } from './restaurantsApi';

const changesBars = {
  invalidatesTags: (_data: unknown, _error: unknown, { groupId }: { groupId: string }) =>
    [
      { type: 'Bars', id: groupId },
      { type: 'JoinRequests', id: groupId },
    ] as const,
};

export const moderationApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listBlockedUsers: { providesTags: ['Account'] },
    blockUser: { invalidatesTags: ['Account', 'GroupList', 'JoinRequests'] },
    unblockUser: { invalidatesTags: ['Account', 'GroupList'] },
    listBarredUsers: {
      providesTags: (_data, _error, { groupId }) => [{ type: 'Bars', id: groupId }],
    },
    barUser: changesBars,
    unbarUser: changesBars,
    removeReview: changesRatings,
    createReport: {
      // A review that was edited has a new handle.
      invalidatesTags: (_data, error) => (error ? ['Reviews'] : []),
    },
    listFormerReviews: { providesTags: [{ type: 'Reviews', id: 'former' }] },
    deleteFormerReview: { invalidatesTags: [{ type: 'Reviews', id: 'former' }] },
  },
});

export const {
  useBarUserMutation,
  useBlockUserMutation,
  useCreateReportMutation,
  useDeleteFormerReviewMutation,
  useListBarredUsersQuery,
  useListBlockedUsersQuery,
  useListFormerReviewsQuery,
  useRemoveReviewMutation,
  useUnbarUserMutation,
  useUnblockUserMutation,
} = moderationApi;
