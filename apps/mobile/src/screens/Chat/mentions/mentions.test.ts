import { findEditEnd, findMentionQuery, insertMention, matchMembers } from './mentionQuery';
import { splitMentions } from './splitMentions';

test.each([
  ['@', ''],
  ['Hi @Ke', 'Ke'],
  ['今晚＠小', '小'],
  ['@Mei L', 'Mei L'],
  ['@Kenji ', undefined],
  ['meet @ 7', undefined],
  ['tom@exa', undefined],
  ['https://example.com/@me', undefined],
])('the mention query of %p is %p', (draft, expected) => {
  expect(findMentionQuery(draft, draft.length)?.text).toBe(expected);
});

test.each([
  ['an insertion', 'Hi  there', 'Hi @ there', 4],
  ['a deletion', 'Hi @Ke there', 'Hi @K there', 5],
  ['a committed composition', '@xiao 来吗', '@小 来吗', 2],
])('%s ends at the caret', (_name, previous, text, expected) => {
  expect(findEditEnd(previous, text)).toBe(expected);
});

test('a name replaces only the query', () => {
  const draft = 'Hi ＠ke there';

  expect(insertMention(draft, findMentionQuery(draft, 6), 'Kenji')).toBe('Hi @Kenji there');
});

test('hiragana finds a katakana name, and a prefix comes first', () => {
  const members = ['タケシ', 'Mei', 'ケンジ'].map((displayName) => ({ displayName }));

  expect(matchMembers(members, 'け')).toEqual([members[2], members[0]]);
});

test('offsets count code points', () => {
  const segments = splitMentions('🍜 @Mei!', [{ userId: 'mei', start: 2, end: 6 }]);

  expect(segments.map(({ text }) => text)).toEqual(['🍜 ', '@Mei', '!']);
});

test('members who have the same name share a segment', () => {
  const mentions = ['a', 'b'].map((userId) => ({ userId, start: 0, end: 4 }));

  expect(splitMentions('@Mei', mentions)).toEqual([
    { text: '@Mei', url: null, userIds: ['a', 'b'] },
  ]);
});
