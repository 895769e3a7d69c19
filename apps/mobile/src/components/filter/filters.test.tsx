import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestPlan } from '../../../dev/testing/createTestPlan';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { groupsApi } from '../../services/api/groupsApi';
import { filterChanged } from '../../store/restaurantFilterSlice';
import { EMPTY_CRITERIA } from '../../utils/filters/criteria';
import { FilterChips } from './FilterChips';
import { SaveFilterSheet } from './SaveFilterSheet';

jest.useFakeTimers({ now: Date.parse('2027-01-11T03:00:00Z') });

const CRITERIA = { ...EMPTY_CRITERIA, isOpen: true };
const GROUP = createTestGroup({
  plans: [createTestPlan()],
  savedFilters: [{ id: 'filter-1', name: 'Quick lunch', criteria: CRITERIA }],
});

const waitForRequests = () => act(() => jest.advanceTimersByTimeAsync(1000));

test("applying a saved filter replaces a plan's time with the current time", async () => {
  mockApi({ 'GET /groups': { data: { groups: [GROUP], pendingGroups: [] } } });
  const { store } = renderWithProviders(<FilterChips groupId={GROUP.id} />);
  const changes = { isOpen: true, planId: 'plan-1', isUntried: true };
  act(() => {
    void store.dispatch(groupsApi.endpoints.listGroups.initiate());
    store.dispatch(filterChanged({ groupId: GROUP.id, changes }));
  });
  await waitForRequests();

  fireEvent.press(screen.getByRole('button', { name: 'Quick lunch' }));

  expect(screen.getByRole('button', { name: 'Open now' })).toBeOnTheScreen();
});

describe('after a save whose response was lost', () => {
  let requests: ReturnType<typeof mockApi>;

  const buildSheet = (isVisible: boolean) => (
    <SaveFilterSheet
      group={GROUP}
      criteria={CRITERIA}
      savedFilter={undefined}
      isVisible={isVisible}
      onClose={jest.fn()}
    />
  );
  const listSaveUrls = () =>
    requests.filter(({ method }) => method === 'put').map(({ url }) => url);

  async function saveFilter(name: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('Filter name'), name);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitForRequests();
  }

  beforeEach(async () => {
    requests = mockApi();
    renderWithProviders(buildSheet(true));
    await saveFilter('Cheap');
  });

  test('a retry saves the same filter', async () => {
    await saveFilter('Cheap');

    const [firstUrl, secondUrl] = listSaveUrls();
    expect(secondUrl).toBe(firstUrl);
  });

  test('the reopened sheet saves another filter', async () => {
    screen.rerender(buildSheet(false));
    screen.rerender(buildSheet(true));

    await saveFilter('Nearby');

    expect(new Set(listSaveUrls()).size).toBe(2);
  });
});
