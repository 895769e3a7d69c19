import { generatedApi, type AccountResponse } from './generatedApi';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    updateAccount: {
      async onQueryStarted({ updateAccountRequest }, { dispatch, queryFulfilled }) {
        const updateUser = (changes: object) =>
          dispatch(
            generatedApi.util.updateQueryData('getAccount', undefined, (user) => {
              Object.assign(user, changes);
            }),
          );

        const optimisticUpdate = updateUser(updateAccountRequest);
        try {
          const { data } = await queryFulfilled;
          // Copies only this request's fields, because another update may still be running.
          const fields = Object.keys(updateAccountRequest) as (keyof AccountResponse)[];
          updateUser(Object.fromEntries(fields.map((field) => [field, data[field]])));
        } catch {
          optimisticUpdate.undo();
        }
      },
    },
  },
});

export const {
  useDeleteAccountMutation,
  useGetAccountQuery,
  useLogInMutation,
  useRequestPasswordResetMutation,
  useResendVerificationMutation,
  useSignUpMutation,
  useUpdateAccountMutation,
} = accountApi;
