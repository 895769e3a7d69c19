import { act, fireEvent, screen } from '@testing-library/react-native';

import { MESSAGES_PATH } from '../../../dev/testing/mockChatApi';
import { MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { groupsApi } from '../../services/api/groupsApi';
import { selectMessage } from '../../services/chat/chatExcerpts';
import { syncGroup } from '../../services/feed/syncGroup';
import { ChatTab } from './ChatTab';

jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));
let server;

async function renderChat(prepareServer) {
  server = new MockGroupApi();
  prepareServer(server);
  const group = server.getGroup();
  const { store } = renderWithProviders(<ChatTab group={group} isVisible />);
  act(() => void store.dispatch(groupsApi.endpoints.listGroups.initiate()));
  await flushUpdates();
  return store;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function deleteMessage(store, index) {
  server.deleteMessage(index);
  act(() => void store.dispatch(syncGroup('group-1')));
  await flushUpdates();
}

describe('a reply that is being written', () => {
  let store;

  beforeEach(async () => {
    store = await renderChat((api) => api.postMessages(1, { text: 'Secret' }));
    fireEvent(screen.getByLabelText('Secret'), 'longPress');
    await flushUpdates();
    await pressButton('Reply');
    fireEvent.changeText(screen.getByLabelText('Message'), 'West');
  });

  const listReplyToIds = () =>
    server.requests
      .filter(({ method }) => method === 'post')
      .map(({ data }) => JSON.parse(data).replyToId);

  test('only the next message answers the original', async () => {
    await pressButton('Send');
    fireEvent.changeText(screen.getByLabelText('Message'), 'See you');
    await pressButton('Send');

    expect(listReplyToIds()).toEqual(['message-1', undefined]);
  });

  test('cancelling it sends a plain text', async () => {
    await pressButton('Cancel reply');
    await pressButton('Send');

    expect(listReplyToIds()).toEqual([undefined]);
  });

  test('an unsent one keeps no text of a deleted original', async () => {
    server.routes[`POST ${MESSAGES_PATH}`] = { status: 503 };
    await pressButton('Send');
    await deleteMessage(store, 0);

    expect(screen.getByLabelText('Reply to Kenji: Message deleted')).toBeOnTheScreen();
    expect(JSON.stringify(store.getState())).not.toContain('Secret');
  });
});

describe('a jump to a message outside the loaded window', () => {
  let store;

  beforeEach(async () => {
    store = await renderChat((api) => {
      api.postMessages(2000, { createdAt: '2026-01-01T12:00:00Z' });
      const quote = { sequenceNumber: 300, senderId: 'user-2', senderName: 'Kenji', text: 'Old' };
      api.postMessages(1, { quote });
    });
    server.requests.length = 0;
    await pressButton('Reply to Kenji: Old');
  });

  test('shows the original after one request', () => {
    expect(screen.getByLabelText('Text 300')).toBeOnTheScreen();
    expect(server.requests.map(({ params }) => params)).toEqual([{ after: 250 }]);
  });

  test('follows the feed', async () => {
    await deleteMessage(store, 299);

    expect(selectMessage(store.getState(), 'group-1', 300).text).toBeNull();
  });

  test('loads later messages', async () => {
    await pressButton('Later messages');

    expect(selectMessage(store.getState(), 'group-1', 450).text).toBe('Text 450');
  });

  test('returns to the latest message', async () => {
    await pressButton('Go to the latest message');

    expect(screen.getByLabelText('Text 2001')).toBeOnTheScreen();
  });
});
