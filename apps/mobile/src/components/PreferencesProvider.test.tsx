import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { TextField } from './form/TextField';
import { Text } from './Text';

jest.useFakeTimers();

const deviceState = { fontFamily: 'Hiragino Sans' };

test('text uses the font that the device selects for the language', () => {
  renderWithProviders(<Text>直</Text>, { deviceState });

  expect(screen.getByText('直')).toHaveStyle(deviceState);
});

test('a field uses the font that the device selects for the language', () => {
  renderWithProviders(<TextField label="Name" />, { deviceState });

  expect(screen.getByLabelText('Name')).toHaveStyle(deviceState);
});
