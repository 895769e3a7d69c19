import { fireEvent, screen } from '@testing-library/react-native';

import { createTestMessage } from '../../../../dev/testing/createTestMessage';
import { createTestUser } from '../../../../dev/testing/createTestUser';
import { mockApi } from '../../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { useGetAccountQuery } from '../../../services/api/accountApi';
import { SearchResultRow } from '../search/SearchResultRow';
import { MessageRow } from './MessageRow';

const blockedMessage = createTestMessage(1, { text: 'Abuse' });

function WithAccount({ children }) {
  return useGetAccountQuery().data ? children : null;
}

function Preview({ message }) {
  return <Text>{useMessageSummary()(message)}</Text>;
}

function renderWithBlock(element) {
  mockApi({ 'GET /account': { data: createTestUser({ blockedUserIds: ['user-2'] }) } });
  renderWithProviders(<WithAccount>{element}</WithAccount>);
}

const reply = createTestMessage(2, { senderId: 'user-3', quote: blockedMessage });

test.each([
  ['the chat', <MessageRow key="row" message={blockedMessage} handlers={{}} />],
  ['a quote', <MessageRow key="quote" message={reply} handlers={{}} />],
  ['a preview', <Preview key="preview" message={blockedMessage} />],
  ['a search result', <SearchResultRow key="result" message={blockedMessage} query="abuse" />],
])("%s hides a blocked person's text", async (_name, element) => {
  renderWithBlock(element);

  expect(await screen.findByText(/Blocked message/)).toBeOnTheScreen();
  expect(screen.queryByText(/Abuse/)).toBeNull();
});

test('a press reveals a blocked message', async () => {
  renderWithBlock(<MessageRow message={blockedMessage} handlers={{}} />);

  fireEvent.press(await screen.findByRole('button', { name: /Blocked message/ }));

  expect(await screen.findByText('Abuse')).toBeOnTheScreen();
});
