import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Button } from '../../components/Button';
import { useGroupExit } from './useGroupExit';

jest.useFakeTimers();

function LeaveButton() {
  return <Button label="Leave" onPress={useGroupExit(createTestGroup(), 'leave').exitGroup} />;
}

test('the Leave dialog says that ratings and notes are kept', async () => {
  renderWithProviders(<LeaveButton />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Leave' })));

  expect(screen.getByText(/ratings stay.*notes would be waiting/)).toBeOnTheScreen();
});
