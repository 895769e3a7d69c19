import { act, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../../dev/testing/createRestaurant';
import { mockApi } from '../../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { useListRestaurantsQuery } from '../../../services/api/restaurantsApi';
import { SavedRestaurantCard } from './SavedRestaurantCard';
import { VisitButton } from './VisitButton';

jest.useFakeTimers();

const RESTAURANT = createRestaurant({ lastVisitedOn: '2026-01-02' });

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

function ListLoader({ children }) {
  useListRestaurantsQuery({ groupId: 'group-1' });
  return children;
}

test.each([
  ['lacks the restaurant', { data: [] }, true],
  ['has the restaurant', { data: [RESTAURANT] }, false],
  ['failed to load', { status: 500 }, false],
])('if the list %s (%j), the card is marked as removed: %s', async (_, response, expected) => {
  mockApi({ 'GET /groups/group-1/restaurants': response });
  renderWithProviders(
    <ListLoader>
      <SavedRestaurantCard groupId="group-1" restaurant={RESTAURANT} />
    </ListLoader>,
  );
  await advanceTime();

  expect(screen.queryByText(/Removed/) !== null).toBe(expected);
});

test.each([
  [null, 'Rate it'],
  [{ rating: 4, comment: null }, 'Your rating: 4'],
])('after a visit, with the own review %j, the button says %s', async (ownReview, expected) => {
  mockApi({
    'GET /groups/group-1/restaurants/restaurant-1/reviews': {
      data: { ownReview, otherReviews: [] },
    },
  });
  renderWithProviders(
    <VisitButton groupId="group-1" restaurant={RESTAURANT} pickedAt="2026-01-01T12:00:00Z" />,
  );
  await advanceTime();

  expect(screen.getByRole('button', { name: expected })).toBeEnabled();
});
