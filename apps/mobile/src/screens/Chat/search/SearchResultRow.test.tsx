import { screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../../dev/testing/createRestaurant';
import { createTestMessage } from '../../../../dev/testing/createTestMessage';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { SearchResultRow } from './SearchResultRow';

const PICK = { kind: 'pick', restaurant: createRestaurant(), routineName: null };

test.each([
  ['Team lunch', { ...PICK, pickDecision: 'dice', routineName: 'Team lunch' }],
  ['Vote result', { ...PICK, pickDecision: 'most_votes' }],
  ['Vote result', { kind: 'system', systemType: 'poll_cancelled' }],
  ['Deleted user', { kind: 'text' }],
])('a result without a sender is titled "%s" (case %#)', (expectedTitle, fields) => {
  const message = createTestMessage(1, { senderId: null, senderName: null, ...fields });

  renderWithProviders(<SearchResultRow message={message} query="ramen" onPress={jest.fn()} />);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
