import { generatedApi } from './generatedApi';

const changesGuests = { invalidatesTags: ['Guests'] as const };

export const guestsApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Guests'],
  endpoints: {
    listGuests: { providesTags: ['Guests'] },
    createGuestLink: changesGuests,
    revokeGuestLinks: changesGuests,
    removeGuest: changesGuests,
  },
});

export const {
  useCreateGuestLinkMutation,
  useListGuestsQuery,
  useRemoveGuestMutation,
  useRevokeGuestLinksMutation,
} = guestsApi;
