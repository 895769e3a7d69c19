import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestStore } from '../../../dev/testing/createTestStore';
import { mockApi } from '../../../dev/testing/mockApi';
import { AppProviders } from '../../AppProviders';
import { DeviceContext } from '../../device/DeviceContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { navigationRef } from '../../navigation/navigationRef';
import { endMembership, groupsApi } from '../api/groupsApi';
import { useMembershipEnd } from './useMembershipEnd';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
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
  const { store, device } = createTestStore();
  await store.dispatch(groupsApi.endpoints.listGroups.initiate());
  render(
    <DeviceContext value={device}>
      <Provider store={store}>
        <AppProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={HomeScreen} />
            <Stack.Screen name="AddRestaurant" component={DirtyFormScreen} />
          </Stack.Navigator>
        </AppProviders>
      </Provider>
    </DeviceContext>,
  );
  await act(async () => navigationRef.navigate('AddRestaurant', { groupId }));
  return store;
}

test('a form with unsaved text closes without a question', async () => {
  const store = await renderGroupForm('ramen');
  await act(async () => store.dispatch(endMembership('ramen', 'removed')));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');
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
