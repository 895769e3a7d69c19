import { fireEvent, screen } from '@testing-library/react-native';

import { createCity } from '../../../../dev/testing/createCity';
import { createRestaurant } from '../../../../dev/testing/createRestaurant';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { RestaurantListItem } from './RestaurantListItem';

jest.useFakeTimers();

async function renderItem(canManage: boolean) {
  const restaurant = createRestaurant({ canManage });
  const handlers = {
    onOpen: jest.fn(),
    onEditNote: jest.fn(),
    onRemove: jest.fn(),
    onSwipeStart: jest.fn(),
  };
  renderWithProviders(
    <RestaurantListItem
      {...handlers}
      restaurant={restaurant}
      city={createCity('Tokyo')}
      subtitle="Ebisu"
      isRemoving={false}
    />,
  );
  return {
    restaurant,
    handlers,
    row: await screen.findByRole('button', { name: /^Forno Piccolo/ }),
  };
}

test.each([
  ['note', 'onEditNote'],
  ['remove', 'onRemove'],
] as const)('the accessibility action %s calls %s', async (actionName, handlerName) => {
  const { restaurant, handlers, row } = await renderItem(true);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(handlers[handlerName]).toHaveBeenCalledWith(restaurant);
});

test('a member who cannot manage the restaurant is offered only the note', async () => {
  const { row } = await renderItem(false);
  expect(row).toHaveProp('accessibilityActions', [{ name: 'note', label: 'Note' }]);
});
