import { generatedApi } from './generatedApi';

export const { useDismissJoinNoticeMutation, useListJoinNoticesQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      listJoinNotices: { providesTags: ['JoinNotices'] },
      dismissJoinNotice: { invalidatesTags: ['JoinNotices'] },
    },
  });
