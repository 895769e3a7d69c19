import { areCriteriaEqual, EMPTY_CRITERIA, toggleExcludedTag, toggleTag } from './criteria';

const RESTAURANTS = [{ cuisine: 'ramen', tags: ['cheap'] }, { cuisine: 'sushi' }];
const RAMEN_CRITERIA = { ...EMPTY_CRITERIA, tags: ['ramen'] };

test.each([
  ['cheap', true],
  ['sushi', false],
])('adding %s to ramen sets requiresAllTags to %s', (tag, expected) => {
  expect(toggleTag(RAMEN_CRITERIA, tag, RESTAURANTS).requiresAllTags).toBe(expected);
});

test('excluding a required tag stops requiring it', () => {
  expect(toggleExcludedTag(RAMEN_CRITERIA, 'ramen')).toEqual({ tags: [], excludedTags: ['ramen'] });
});

test.each([
  [{ tags: ['a', 'b'] }, { tags: ['b', 'a'] }, true],
  [{ tags: ['a'] }, { tags: ['a'], requiresAllTags: false }, true],
  [{ tags: ['a', 'b'] }, { tags: ['a', 'b'], requiresAllTags: false }, false],
  [{ radius: { meters: 500, center: null } }, { radius: { meters: 300, center: null } }, false],
])('the equality of %j and %j is %s', (first, second, expected) => {
  expect(areCriteriaEqual({ ...EMPTY_CRITERIA, ...first }, { ...EMPTY_CRITERIA, ...second })).toBe(
    expected,
  );
});
