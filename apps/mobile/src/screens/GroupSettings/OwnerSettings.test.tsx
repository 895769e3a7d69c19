import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { useListGroupsQuery } from '../../services/api/groupsApi';
import { OwnerSettings } from './OwnerSettings';

jest.useFakeTimers();

const group = createTestGroup({ isSearchable: true });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getHiddenSwitch = () => screen.getByRole('switch', { name: /^Hide/ });

function LoadedSettings() {
  const loadedGroup = useListGroupsQuery().data?.groups[0];
  return loadedGroup ? <OwnerSettings group={loadedGroup} /> : null;
}

async function toggleHidden(response, tapCount) {
  mockApi({
    'GET /groups': { data: { groups: [group], pendingGroups: [] } },
    [`PATCH /groups/${group.id}`]: () => delayResponse(response, 500),
  });
  renderWithProviders(<LoadedSettings />);
  await advanceTime(100);
  for (let count = 0; count < tapCount; count++) {
    fireEvent.press(getHiddenSwitch());
    await advanceTime(100);
  }
  await advanceTime(2000);
}

test('the hidden switch keeps a saved value', async () => {
  await toggleHidden({ data: { ...group, isSearchable: false } }, 1);
  expect(getHiddenSwitch()).toBeChecked();
});

test("the hidden switch returns to the server's value after two failed taps", async () => {
  await toggleHidden({ status: 500 }, 2);
  expect(getHiddenSwitch()).not.toBeChecked();
});
