import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

jest.useFakeTimers();

test('only a value that stays unchanged for the delay is returned', () => {
  const returnedValues = new Set();
  const { rerender } = renderHook((value) => returnedValues.add(useDebouncedValue(value, 300)), {
    initialProps: '',
  });

  rerender('r');
  act(() => jest.advanceTimersByTime(299));
  rerender('ra');
  act(() => jest.advanceTimersByTime(300));

  expect([...returnedValues]).toEqual(['', 'ra']);
});
