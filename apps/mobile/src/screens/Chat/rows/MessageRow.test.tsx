import { screen } from '@testing-library/react-native';

import { createTestMessage } from '../../../../dev/testing/createTestMessage';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { MessageRow } from './MessageRow';

const restaurant = { id: 'restaurant-1', name: 'Koharu', branch: null, tags: [] };

function Preview({ message }) {
  return <Text>{useMessageSummary()(message)}</Text>;
}

describe.each([
  ['kind', { kind: 'future_kind', restaurant }],
  ['system type', { kind: 'system', systemType: 'future_type', restaurant }],
])('a %s that is newer than the app', (_name, content) => {
  const message = createTestMessage(1, content);

  test('asks for an update in the chat', async () => {
    renderWithProviders(<MessageRow message={message} />);

    expect(await screen.findByText(/^Update Forkroll to see this/)).toBeOnTheScreen();
  });

  test('asks for an update in a preview', async () => {
    renderWithProviders(<Preview message={message} />);

    expect(await screen.findByText('Update Forkroll to see this')).toBeOnTheScreen();
  });
});
