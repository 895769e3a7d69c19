import { renderHook } from '@testing-library/react-native';

import { useCurrentMinute } from './useCurrentMinute';

test('gives the start of the minute while the clock advances between reads', () => {
  const minuteStart = Date.parse('2027-01-11T03:00:00Z');
  let now = minuteStart;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));

  const { result } = renderHook(useCurrentMinute);

  expect(result.current).toBe(minuteStart);
});
