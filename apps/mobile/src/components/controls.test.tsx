import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { Button } from './Button';
import { CountBadge } from './CountBadge';
import { StarInput } from './form/StarInput';
import { TextField } from './form/TextField';
import { RatingSummary } from './RatingSummary';
import { SettingsRow } from './SettingsRow';

jest.useFakeTimers();

function renderThemed(element) {
  render(<ThemeProvider appearance="light">{element}</ThemeProvider>);
}

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  renderThemed(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByText('Save'));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [99, '99'],
  [100, '99+'],
])('CountBadge shows %i as %s', (count, expected) => {
  renderThemed(<CountBadge count={count} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [4, '4.0'],
  [null, 'No ratings'],
])('RatingSummary shows %j as %s', (average, expected) => {
  renderThemed(<RatingSummary average={average} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('StarInput reports the pressed star', () => {
  const onChange = jest.fn();
  renderThemed(<StarInput label="Your rating" value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(onChange).toHaveBeenCalledWith(4);
});

test('a SettingsRow switch reports the opposite state', () => {
  const onToggle = jest.fn();
  renderThemed(<SettingsRow label="Messages" isOn onToggle={onToggle} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Messages', checked: true }));

  expect(onToggle).toHaveBeenCalledWith(false);
});

describe('TextField', () => {
  test('has no counter far below the limit', () => {
    renderThemed(<TextField label="Name" value="🍜🍜🍜" characterLimit={5} />);

    expect(screen.queryByText('3/5')).toBeNull();
  });

  test('counts code points near the limit', () => {
    renderThemed(<TextField label="Name" value="🍜🍜🍜🍜" characterLimit={5} />);

    expect(screen.getByText('4/5')).toBeOnTheScreen();
  });

  test('reveals a password on request', () => {
    renderThemed(<TextField label="Password" value="secret" isPassword />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
