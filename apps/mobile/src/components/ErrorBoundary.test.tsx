import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { Text } from './Text';

jest.useFakeTimers();

let isBroken;

function Content() {
  if (isBroken) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  isBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a render error is reported', () => {
  const { controls } = renderWithProviders(<Content />);
  expect(controls.getState().reportedErrors).toEqual(['Error: render failed']);
});

test('Restart renders the app again', async () => {
  renderWithProviders(<Content />);
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
