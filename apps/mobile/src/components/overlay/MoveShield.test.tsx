import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { MoveShield } from './MoveShield';
import { SHIELD_DURATION_MS } from './TapShieldProvider';

jest.useFakeTimers();

const Row = ({ index }) => (
  <View>
    <MoveShield index={index} />
  </View>
);

test.each([
  [1, 0, false],
  [0, 0, true],
  [0, SHIELD_DURATION_MS, false],
])('a row moved from index 1 to %i is covered after %i ms: %s', (index, elapsedMs, expected) => {
  render(<Row index={1} />);

  screen.rerender(<Row index={index} />);
  act(() => jest.advanceTimersByTime(elapsedMs));

  const shield = screen.queryByTestId('move-shield', { includeHiddenElements: true });
  expect(shield !== null).toBe(expected);
});
