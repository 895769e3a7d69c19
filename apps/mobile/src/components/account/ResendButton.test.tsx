import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { ResendButton } from './ResendButton';

jest.useFakeTimers();

test('the cooldown counts time spent in the background', () => {
  renderWithProviders(<ResendButton isMailSent onResend={jest.fn()} />);
  jest.setSystemTime(Date.now() + 44_000);
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByRole('timer')).toHaveTextContent('Resend in 15 s');
});

test('the button is enabled after the cooldown', () => {
  renderWithProviders(<ResendButton isMailSent onResend={jest.fn()} />);
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByRole('button', { name: 'Resend email' })).toBeEnabled();
});

test('a failed resend starts no cooldown', async () => {
  const onResend = () => Promise.reject({ code: 'offline', status: null });
  renderWithProviders(<ResendButton isMailSent={false} onResend={onResend} />);
  fireEvent.press(screen.getByRole('button', { name: 'Resend email' }));
  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Resend email' })).toBeEnabled();
});
