import { getFullName } from './restaurantName';

test('the branch follows the name', () => {
  expect(getFullName({ name: '麺屋 こはる', branch: '恵比寿店' })).toBe('麺屋 こはる 恵比寿店');
});

test('a branch that the name contains is not repeated', () => {
  expect(getFullName({ name: 'Koharu Ebisu', branch: 'Ebisu' })).toBe('Koharu Ebisu');
});

test('a restaurant without a branch keeps its name', () => {
  expect(getFullName({ name: 'Koharu', branch: null })).toBe('Koharu');
});
