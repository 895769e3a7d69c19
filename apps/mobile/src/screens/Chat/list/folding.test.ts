import { createTestMessage } from '../../../../dev/testing/createTestMessage';
import { foldMessages } from './folding';

const TEXT = {};
const ROLL = { kind: 'pick', pickDecision: 'dice' };
const POLL_RESULT = { kind: 'pick', pickDecision: 'most_votes' };
const SAVE = { kind: 'system', systemType: 'restaurant_saved' };

const createMessages = (...contents) =>
  contents.map((content, index) => createTestMessage(index + 1, content));

test.each([
  ['rolls', [ROLL, ROLL, { ...ROLL, senderId: 'user-3' }], [2]],
  ['saves', [SAVE, SAVE], [1]],
  ['rolls around a text', [ROLL, TEXT, ROLL], [0, 0, 0]],
  ['rolls around a poll result', [ROLL, POLL_RESULT, ROLL], [0, 0, 0]],
  ['saves and rolls', [SAVE, SAVE, ROLL, ROLL], [1, 1]],
  ['rolls on two days', [ROLL, { ...ROLL, createdAt: '2026-01-02T12:00:00Z' }], [0, 0]],
])('counts the folded messages of %s', (_name, contents, expected) => {
  const folds = foldMessages(createMessages(...contents), []);

  expect(folds.map(({ foldedMessages = [] }) => foldedMessages.length)).toEqual(expected);
});

test('a fold shows its last message under the key of its first', () => {
  expect(foldMessages(createMessages(ROLL, ROLL), [])).toMatchObject([
    { key: 'message-1', message: { id: 'message-2' } },
  ]);
});

test('a prepended roll does not join the former first row', () => {
  const messages = createMessages(ROLL, ROLL, ROLL);

  expect(foldMessages(messages, ['message-2']).slice(1)).toEqual(
    foldMessages(messages.slice(1), []),
  );
});
