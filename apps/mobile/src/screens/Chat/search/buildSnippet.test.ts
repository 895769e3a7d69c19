import { buildSnippet } from './buildSnippet';

test.each([
  ['Café Noodles 🍜 at 7', 'noo CAFE', ['Café', 'Noo']],
  ['明日ラーメン屋に行こう', 'らーめん', ['ラーメン']],
  ['周五去吃火锅', '火鍋', ['火锅']],
  ['Soba (cold)', '(cold', ['cold']],
])('%p shows the matches of %p as written', (text, query, expected) => {
  const matches = buildSnippet(text, query).filter(({ isMatch }) => isMatch);

  expect(matches.map((match) => match.text)).toEqual(expected);
});

test('a late match moves to the start', () => {
  const segments = buildSnippet(`${'a'.repeat(500)} soba`, 'soba');

  expect(segments.map(({ text }) => text)).toEqual([`…${'a'.repeat(15)} `, 'soba']);
});
