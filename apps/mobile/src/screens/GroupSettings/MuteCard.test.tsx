import { act, screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { groupsApi } from '../../services/api/groupsApi';
import { MuteCard } from './MuteCard';

jest.useFakeTimers();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('a mute ends at its time without an event', async () => {
  const group = createTestGroup({ mute: { endsAt: new Date(Date.now() + 90_000).toISOString() } });
  mockApi({ 'GET /groups': { data: { groups: [group], pendingGroups: [] } } });
  const { store } = renderWithProviders(<MuteCard group={group} />);
  act(() => void store.dispatch(groupsApi.endpoints.listGroups.initiate()));
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Muted' })).toBeOnTheScreen();

  await advanceTime(150_000);

  expect(screen.getByRole('button', { name: 'Mute notifications' })).toBeOnTheScreen();
});
