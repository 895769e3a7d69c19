import type { RootState } from '../../store/types';
import { generatedApi, type AccountResponse } from './generatedApi';

/** Copies only `fields`, because the response to another update can be newer. */
function copyFields(
  source: AccountResponse,
  fields: string[],
): ReturnType<typeof generatedApi.util.updateQueryData> {
  return generatedApi.util.updateQueryData('getAccount', undefined, (account) => {
    const entries = Object.entries(source).filter(([field]) => fields.includes(field));
    Object.assign(account, Object.fromEntries(entries));
  });
}

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    updateAccount: {
      // A request whose response was lost can have taken effect.
      invalidatesTags: (_data, error) => (error ? ['Account'] : []),
      async onQueryStarted({ updateAccountRequest }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) dispatch(copyFields(result.data, Object.keys(updateAccountRequest)));
      },
    },
    changePassword: { invalidatesTags: ['Account'] },
    requestEmailChange: { invalidatesTags: ['Account'] },
    cancelEmailChange: { invalidatesTags: ['Account'] },
  },
});

export const {
  useCancelEmailChangeMutation,
  useChangePasswordMutation,
  useGetAccountQuery,
  useLogInMutation,
  useLogOutOtherDevicesMutation,
  useRequestEmailChangeMutation,
  useRequestPasswordResetMutation,
  useResendVerificationMutation,
  useSignUpMutation,
  useUpdateAccountMutation,
} = accountApi;

const selectAccountQuery = accountApi.endpoints.getAccount.select();

export function selectAccount(state: RootState): AccountResponse | undefined {
  return selectAccountQuery(state).data;
}
