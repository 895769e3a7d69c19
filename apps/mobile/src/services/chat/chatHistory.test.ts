import * as fc from 'fast-check';

import { createTestMessage } from '../../../dev/testing/createTestMessage';
import {
  getNewestSequenceNumber,
  insertMessages,
  applyMessageChanges,
  mergeHistories,
  renameMessageUser,
  trimHistory,
} from './chatHistory';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

function createRun(after, count) {
  const messages = Array.from({ length: count }, (_, index) =>
    createTestMessage(after + index + 1),
  );
  return { messages, previousSequenceNumber: after, nextBefore: after ? `before-${after}` : null };
}

const getSequenceNumbers = ({ messages }) => messages.map((message) => message.sequenceNumber);
const arbitraryRun = fc.tuple(fc.nat(30), fc.nat(15)).map((bounds) => createRun(...bounds));

describe('mergeHistories', () => {
  test('any sequence of runs merges into one contiguous run that ends with the newest', () => {
    fc.assert(
      fc.property(fc.array(arbitraryRun, { minLength: 1 }), (runs) => {
        const merged = runs.reduce(mergeHistories);
        const after = merged.previousSequenceNumber;
        const newest = Math.max(...runs.map(getNewestSequenceNumber));

        expect(merged).toEqual(createRun(after, newest - after));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a repeated merge returns the same object', () => {
    fc.assert(
      fc.property(arbitraryRun, arbitraryRun, (cached, fetched) => {
        const merged = mergeHistories(cached, fetched);

        expect(mergeHistories(merged, fetched)).toBe(merged);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a refetched message keeps its identity', () => {
    const cached = createRun(2, 2);

    expect(mergeHistories(cached, createRun(0, 6)).messages[2]).toBe(cached.messages[0]);
  });

  test('an outdated response does not restore a deleted message', () => {
    const cached = applyMessageChanges(createRun(0, 1), [
      createTestMessage(1, { isDeleted: true, text: null }),
    ]);

    expect(mergeHistories(cached, createRun(0, 2)).messages[0]).toMatchObject({
      isDeleted: true,
      text: null,
    });
  });
});

test('insertMessages ignores a message that follows a gap', () => {
  expect(getSequenceNumbers(insertMessages(createRun(0, 2), [createTestMessage(4)]))).toEqual([
    1, 2,
  ]);
});

test('trimHistory keeps the newest 200 messages and a cursor to the rest', () => {
  const trimmed = trimHistory(createRun(0, 250));

  expect(trimmed).toEqual({ ...createRun(50, 200), nextBefore: trimmed.messages[0].createdAt });
});

test('renameMessageUser removes the id and name of a deleted account', () => {
  const message = createTestMessage(1, { subjectId: 'user-2', subjectName: 'Kenji' });

  expect(renameMessageUser(message, 'user-2', null)).toMatchObject({
    senderId: null,
    senderName: null,
    subjectId: null,
    subjectName: null,
  });
});

describe('a user who is quoted and has reacted', () => {
  const message = createTestMessage(2, {
    quote: { senderId: 'user-3', senderName: 'Yuna' },
    reactions: [{ emoji: '👍', userId: 'user-3', userName: 'Yuna' }],
  });

  test('is renamed in both', () => {
    const { quote, reactions } = renameMessageUser(message, 'user-3', 'Yu');

    expect([quote.senderName, reactions[0].userName]).toEqual(['Yu', 'Yu']);
  });

  test('leaves both with their account', () => {
    const { quote, reactions } = renameMessageUser(message, 'user-3', null);

    expect([quote, reactions]).toEqual([{ senderId: null, senderName: null }, undefined]);
  });
});
