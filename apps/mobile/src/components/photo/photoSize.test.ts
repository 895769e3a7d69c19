import { getAlbumRows } from './photoSize';

test.each([
  [2, [2]],
  [3, [1, 2]],
  [4, [2, 2]],
  [5, [2, 3]],
  [7, [1, 3, 3]],
  [10, [1, 3, 3, 3]],
])('%i photos form rows of %j', (photoCount, expected) => {
  expect(getAlbumRows(photoCount).map(({ count }) => count)).toEqual(expected);
});
