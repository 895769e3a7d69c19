import { createTestMessage } from '../../../../dev/testing/createTestMessage';
import { buildChatRows, findRowIndex } from './chatRows';

const buildRows = (messages, source = {}) =>
  buildChatRows({ messages, outgoingMessages: [], pageStartIds: [], ...source });

test('a separator is inserted only between two days', () => {
  const nextDay = { createdAt: '2026-01-02T12:00:00Z' };
  const rows = buildRows([createTestMessage(1), createTestMessage(2, nextDay)]);

  expect(rows.map(({ type }) => type)).toEqual(['message', 'day', 'message']);
});

test.each([
  ['the same sender and minute', { createdAt: '2026-01-01T12:00:59Z' }, false],
  ['another minute', { createdAt: '2026-01-01T12:01:00Z' }, true],
  ['another sender', { senderId: 'user-3' }, true],
  ['a card', { kind: 'pick' }, true],
])('sets the cluster boundary for %s', (_name, overrides, isBoundary) => {
  expect(buildRows([createTestMessage(1), createTestMessage(2, overrides)])).toMatchObject([
    { endsCluster: isBoundary },
    { startsCluster: isBoundary },
  ]);
});

test('the former first row is the same after a prepend', () => {
  const [firstRow] = buildRows([createTestMessage(2)]);
  const rows = buildRows([createTestMessage(1), createTestMessage(2)], {
    pageStartIds: ['message-2'],
  });

  expect(rows[1]).toEqual(firstRow);
});

test('an outgoing message that is already in the chat has no second row', () => {
  const message = createTestMessage(1, { clientMessageId: 'client-1' });
  const outgoing = { clientMessageId: 'client-1', createdAt: message.createdAt };

  expect(buildRows([message], { outgoingMessages: [outgoing] })).toHaveLength(1);
});

test('a folded message is found in the row of its fold', () => {
  const roll = { kind: 'pick', pickDecision: 'dice' };
  const rows = buildRows([{}, roll, roll].map((item, index) => createTestMessage(index + 1, item)));

  expect(findRowIndex(rows, 2)).toBe(1);
});
