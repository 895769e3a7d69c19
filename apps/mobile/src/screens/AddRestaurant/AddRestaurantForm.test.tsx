import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { AddRestaurantForm } from './AddRestaurantForm';

jest.useFakeTimers();

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('a typed note survives choosing a suggestion for text without a link', async () => {
  const suggestions = [createRestaurant({ name: 'Forno Piccolo' })];
  mockApi({
    'POST /groups/group-1/places/resolve-link': { status: 422, data: { code: 'link_unreadable' } },
    'POST /groups/group-1/places/draft': { data: { place: { name: 'Forno', suggestions } } },
  });
  renderWithProviders(<AddRestaurantForm group={createTestGroup()} initialLinkText="📍 Forno" />);
  await advanceTime();
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText(/^Your note/), 'Cash only');

  fireEvent.press(screen.getByRole('button', { name: /Forno Piccolo/ }));
  await advanceTime();

  expect(screen.getByLabelText(/^Your note/)).toHaveDisplayValue('Cash only');
});
