import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestMessage } from '../../../dev/testing/createTestMessage';
import { MESSAGES_PATH, mockChatApi } from '../../../dev/testing/mockChatApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { ChatTab } from './ChatTab';

jest.useFakeTimers();

const HISTORY_ROUTE = `GET ${MESSAGES_PATH}`;
const OLD_MESSAGE = createTestMessage(1, { text: 'Last year', createdAt: '2026-01-01T12:00:00Z' });
const group = { id: 'group-1', ownerId: 'user-2', memberCount: 2 };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 23, 59)));

/** Renders a chat with `recentMessages` in the last 3 days, and `OLD_MESSAGE` before them. */
async function renderChat(recentMessages) {
  const server = { isFailing: false };
  mockChatApi().routes[HISTORY_ROUTE] = ({ params }) => {
    if (server.isFailing) return { status: 503, data: { code: 'service_unavailable' } };
    const data = params?.before
      ? { messages: [OLD_MESSAGE], nextBefore: null, previousSequenceNumber: 0 }
      : { messages: recentMessages, nextBefore: '2026-01-02T00:00:00Z', previousSequenceNumber: 1 };
    return { data };
  };
  renderWithProviders(<ChatTab group={group} isVisible />);
  await advanceTime(1000);
  return server;
}

function createRecentMessage() {
  return createTestMessage(2, { createdAt: new Date().toISOString() });
}

async function scrollToTop(element) {
  for (const y of [100, 0]) {
    fireEvent.scroll(element, {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: 1000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
  }
  await advanceTime(100);
}

test('scrolling up in a quiet chat shows the earlier messages', async () => {
  await renderChat([]);
  await scrollToTop(screen.getByText("It's been quiet"));

  expect(screen.getByText('Last year')).toBeOnTheScreen();
});

test.each([
  ['does not repeat a failed request at once', 0, 0],
  ['repeats a failed request after a pause', 3000, 1],
])('scrolling up %s', async (_name, pauseMs, expectedCount) => {
  const server = await renderChat([createRecentMessage()]);
  server.isFailing = true;
  await scrollToTop(screen.getByTestId('message-list'));
  server.isFailing = false;
  await advanceTime(pauseMs);
  await scrollToTop(screen.getByTestId('message-list'));

  expect(screen.queryAllByText('Last year')).toHaveLength(expectedCount);
});

test('"Today" becomes "Yesterday" at midnight', async () => {
  await renderChat([createRecentMessage()]);
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test.each([
  ['\u200b\u200d\n\u3164\u2800\ufe0f', true],
  ['\u200b❤\ufe0f', false],
])('a draft of %j disables sending: %s', async (draft, isDisabled) => {
  await renderChat([createRecentMessage()]);
  fireEvent.changeText(screen.getByLabelText('Message'), draft);

  expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
});
