import { fireEvent, screen } from '@testing-library/react-native';

import { createTestMessage } from '../../../dev/testing/createTestMessage';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { MessageActionSheet } from './MessageActionSheet';

test.each([
  ['restaurant-1', /from both the chat and the restaurant/],
  [null, /for everyone in the group/],
])('deleting an album with restaurantId %s says what is lost', async (restaurantId, expected) => {
  const photos = [{ photoKey: 'photo-1', restaurantId }];
  const message = createTestMessage(1, { kind: 'photo', senderId: 'user-1', photos });
  renderWithProviders(
    <MessageActionSheet groupId="group-1" target={{ message }} onClose={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
