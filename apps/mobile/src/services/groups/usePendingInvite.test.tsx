import { act, screen } from '@testing-library/react-native';

import { createTestUser } from '../../../dev/testing/createTestUser';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppSelector } from '../../store/hooks';
import { inviteReceived, selectPendingInviteCode } from '../../store/pendingInviteSlice';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { useGetAccountQuery } from '../api/accountApi';
import { usePendingInvite } from './usePendingInvite';

jest.useFakeTimers();

const INVITE_CODE = 'K7PM4XQ2';

function SessionHooks() {
  useGetAccountQuery();
  usePendingInvite();
  return null;
}

function Root() {
  return useAppSelector(selectIsSignedIn) && <SessionHooks />;
}

/** The invite is in the store before the first render of the hook, as after a cold start. */
async function launchWithInvite(accountResponse) {
  mockApi({ 'GET /account': () => delayResponse(accountResponse, 100) });
  const { store } = renderWithProviders(<></>, { otherScreens: { JoinGroup: () => null } });
  act(() => store.dispatch(inviteReceived(INVITE_CODE)));
  screen.rerender(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return store;
}

test('a stored invite opens Join with its code', async () => {
  await launchWithInvite({ data: createTestUser() });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'JoinGroup',
    params: { inviteCode: INVITE_CODE },
  });
});

test('a stored invite is kept if the session has expired', async () => {
  const store = await launchWithInvite({ status: 401, data: { code: 'session_expired' } });

  expect(selectPendingInviteCode(store.getState())).toBe(INVITE_CODE);
});
