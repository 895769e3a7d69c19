import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { PressableArea } from '../PressableArea';
import { Dialog } from './Dialog';
import { SHIELD_DURATION_MS } from './TapShieldProvider';

jest.useFakeTimers();

const TOUCH_EVENT = { nativeEvent: { pageX: 120, pageY: 300 } };

const queryShield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
const tapControl = () => fireEvent.press(screen.getByLabelText('Control'), TOUCH_EVENT);
const expireShield = () => act(() => jest.advanceTimersByTime(SHIELD_DURATION_MS));

function Example({ role = 'button', hasControl = true, hasOther = true, hasDialog = false }) {
  return (
    <>
      {hasControl && <PressableArea role={role} label="Control" onPress={jest.fn()} />}
      {hasOther && <PressableArea label="Other" onPress={jest.fn()} />}
      <Dialog isVisible={hasDialog} title="Already saved" onClose={jest.fn()} />
    </>
  );
}

test('the position of a tap is covered', () => {
  renderWithProviders(<Example />);

  tapControl();

  expect(queryShield()).toHaveStyle({ left: 120, top: 300 });
});

test('the shield expires', () => {
  renderWithProviders(<Example />);
  tapControl();

  expireShield();

  expect(queryShield()).toBeNull();
});

test('a screen reader does not see the shield', () => {
  renderWithProviders(<Example />);

  tapControl();

  expect(queryShield()).not.toBeVisible();
});

test('a press without a position covers nothing', () => {
  renderWithProviders(<Example />);

  fireEvent.press(screen.getByLabelText('Control'), { nativeEvent: {} });

  expect(queryShield()).toBeNull();
});

test.each(['checkbox', 'switch'])('a %s can be tapped again at once', (role) => {
  renderWithProviders(<Example role={role} />);

  tapControl();

  expect(queryShield()).toBeNull();
});

test.each([
  ['the tapped control unmounts', { hasControl: false }, true],
  ['a dialog opens', { hasDialog: true }, true],
  ['another control unmounts', { hasOther: false }, false],
])('after a slow request, when %s (%j), the tap is covered again: %s', (_, props, expected) => {
  renderWithProviders(<Example />);
  tapControl();
  expireShield();

  screen.rerender(<Example {...props} />);

  expect(queryShield() !== null).toBe(expected);
});
