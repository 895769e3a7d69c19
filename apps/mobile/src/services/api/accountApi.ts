import type { RootState } from '../../store/types';
import { generatedApi, type AccountResponse } from './generatedApi';

function patchAccount(changes: object): ReturnType<typeof generatedApi.util.updateQueryData> {
  return generatedApi.util.updateQueryData('getAccount', undefined, (account) => {
    Object.assign(account, changes);
  });
}

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    updateAccount: {
      async onQueryStarted({ updateAccountRequest }, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(patchAccount(updateAccountRequest));
        try {
          const { data } = await queryFulfilled;
          // Copies only this request's fields, because another update may still be running.
          const fields = Object.keys(updateAccountRequest) as (keyof AccountResponse)[];
          dispatch(patchAccount(Object.fromEntries(fields.map((field) => [field, data[field]]))));
        } catch {
          optimisticUpdate.undo();
        }
      },
    },
  },
});

export const {
  useGetAccountQuery,
  useLogInMutation,
  useRequestPasswordResetMutation,
  useResendVerificationMutation,
  useSignUpMutation,
  useUpdateAccountMutation,
} = accountApi;

const selectAccountQuery = accountApi.endpoints.getAccount.select();

export function selectAccount(state: RootState): AccountResponse | undefined {
  return selectAccountQuery(state).data;
}
