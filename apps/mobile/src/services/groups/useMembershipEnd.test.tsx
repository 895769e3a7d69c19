import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { navigationRef } from '../../navigation/navigationRef';
import { endMembership, groupsApi } from '../api/groupsApi';
import { useMembershipEnd } from './useMembershipEnd';

jest.useFakeTimers();

const GROUPS = [
  { id: 'ramen', name: 'Ramen Club' },
  { id: 'lunch', name: 'Office Lunch' },
];

function HomeScreen() {
  useMembershipEnd();
  return null;
}

function DirtyFormScreen() {
  useDiscardGuard(true);
  return null;
}

async function renderGroupForm(groupId: string) {
  mockApi({ 'GET /groups': { data: { groups: GROUPS, pendingGroups: [] } } });
  const { store } = renderWithProviders(<HomeScreen />, {
    otherScreens: { AddRestaurant: DirtyFormScreen },
  });
  await act(() => store.dispatch(groupsApi.endpoints.listGroups.initiate()));
  await act(async () => navigationRef.navigate('AddRestaurant', { groupId }));
  return store;
}

test('a form with unsaved text closes without a confirmation', async () => {
  const store = await renderGroupForm('ramen');
  await act(async () => store.dispatch(endMembership('ramen', 'removed')));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Test');
});

test("another group's screen stays open", async () => {
  const store = await renderGroupForm('lunch');
  await act(async () => store.dispatch(endMembership('ramen', 'removed')));

  expect(navigationRef.getCurrentRoute()?.name).toBe('AddRestaurant');
});

test('a second report of the same change does not replace the notice', async () => {
  const store = await renderGroupForm('ramen');
  await act(async () => {
    store.dispatch(endMembership('ramen', 'left'));
    store.dispatch(endMembership('ramen', 'removed'));
  });

  expect(screen.getByText('You left Ramen Club')).toBeOnTheScreen();
});
