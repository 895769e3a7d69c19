import { generatedApi } from './generatedApi';

export const { useDismissJoinNoticeMutation, useListJoinNoticesQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      // A notice appears exactly when a pending group leaves the group list.
      listJoinNotices: { providesTags: ['GroupList'] },
      dismissJoinNotice: { invalidatesTags: ['GroupList'] },
    },
  });
