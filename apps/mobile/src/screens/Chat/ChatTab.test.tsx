import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { mockChatApi } from '../../../dev/testing/mockChatApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { selectChatHistory, updateChatHistory } from '../../services/api/messagesApi';
import { applyMessageChanges, insertMessages } from '../../services/chat/chatHistory';
import { receiveMessage } from '../../services/chat/chatSync';
import { ChatTab } from './ChatTab';
import * as textBubbleModule from './rows/TextBubble';

// At noon every message is on one day, so no day separator shifts the row indexes.
jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });

const MESSAGE_COUNT = 5000;
/** The mocked list shows 9 rows. The rest is FlashList's draw distance and recycling pool. */
const MAX_MOUNTED_ROW_COUNT = 40;
const REACTION = { emoji: '👍', userId: 'user-3', userName: 'Yuna' };
const group = { id: 'group-1', ownerId: 'user-2', memberCount: 2 };

// A row has no memoized child, so each render of a row is one call of its bubble.
const renderBubble = jest.spyOn(textBubbleModule, 'TextBubble');
const getRenderedTexts = () => renderBubble.mock.calls.map(([{ text }]) => text);
const getMountedTexts = () =>
  screen.UNSAFE_getAllByType(renderBubble).map(({ props }) => props.text);
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function scrollToRow(index) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * 100 },
      contentSize: { width: 400, height: MESSAGE_COUNT * 100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await flushUpdates();
}

async function renderLongChat() {
  const server = mockChatApi();
  server.addMessages(MESSAGE_COUNT, { reactions: [REACTION] });
  const { store } = renderWithProviders(<ChatTab group={group} isVisible />);
  await flushUpdates();
  act(() =>
    store.dispatch(
      updateChatHistory(group.id, (chat) => insertMessages(chat, [...server.messages])),
    ),
  );
  await flushUpdates();
  await scrollToRow(MESSAGE_COUNT - 9);

  expect(selectChatHistory(store.getState(), group.id).messages).toHaveLength(MESSAGE_COUNT);
  expect(getMountedTexts()).toContain('Text 5000');
  renderBubble.mockClear();
  return { server, store };
}

describe('with 5,000 messages that have reactions', () => {
  test.each([
    ['another sender renders only its own row', { senderId: 'user-3' }, ['Text 5001']],
    ['the same sender also renders the row that loses the avatar', {}, ['Text 5000', 'Text 5001']],
  ])('a message from %s', async (_name, overrides, expectedTexts) => {
    const { server, store } = await renderLongChat();
    const createdAt = server.messages.at(-1).createdAt;
    await act(() =>
      store.dispatch(receiveMessage({ ...server.addMessages(1, overrides), createdAt })),
    );
    await flushUpdates();

    expect(getRenderedTexts().sort()).toEqual(expectedTexts);
  });

  test('a reaction renders only its own row', async () => {
    const { server, store } = await renderLongChat();
    const changed = {
      ...server.messages.at(-2),
      reactions: [REACTION, { ...REACTION, emoji: '🍜' }],
    };
    act(() =>
      store.dispatch(updateChatHistory(group.id, (chat) => applyMessageChanges(chat, [changed]))),
    );
    await flushUpdates();

    expect(getRenderedTexts()).toEqual(['Text 4999']);
  });

  test('a keystroke renders no row', async () => {
    await renderLongChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'H');
    await flushUpdates();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('H');
    expect(getRenderedTexts()).toEqual([]);
  });

  test('the number of mounted rows stays bounded while scrolling', async () => {
    await renderLongChat();
    for (const index of [4000, 2500, 1000, 10]) {
      await scrollToRow(index);

      expect(getMountedTexts()).toContain(`Text ${index + 1}`);
      expect(getMountedTexts().length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    }
  });
});

test('a card that an incoming message moves ignores the next tap', async () => {
  const server = mockChatApi();
  const restaurant = { id: 'restaurant-1', name: 'Forno Piccolo', tags: [] };
  server.addMessages(1, { kind: 'pick', pickDecision: 'dice', restaurant });
  const { store } = renderWithProviders(<ChatTab group={createTestGroup()} isVisible />);
  await flushUpdates();

  await act(() => store.dispatch(receiveMessage(server.addMessages(1))));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByTestId('move-shield', { includeHiddenElements: true })).toBeOnTheScreen();
});
