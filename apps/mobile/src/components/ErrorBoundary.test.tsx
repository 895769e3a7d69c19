import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { Text } from './Text';

jest.useFakeTimers();

let shouldThrow;

function Content() {
  if (shouldThrow) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a render error is reported', () => {
  const { controls } = renderWithProviders(<Content />);
  expect(controls.getState().reportedErrors).toEqual(['Error: render failed']);
});

test('Restart renders the app again', async () => {
  renderWithProviders(<Content />);
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
