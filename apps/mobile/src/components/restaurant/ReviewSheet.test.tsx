import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { ReviewSheet } from './ReviewSheet';

jest.useFakeTimers();

test.each([
  ['a first rating', null, true],
  ['a changed rating', { rating: 2, comment: null }, true],
  ['the saved rating', { rating: 4, comment: null }, false],
])('closing the sheet that %s opened, over %j, asks first: %s', async (_, ownReview, expected) => {
  renderWithProviders(
    <ReviewSheet
      group={createTestGroup()}
      restaurant={createRestaurant()}
      ownReview={ownReview}
      draft={{ rating: 4 }}
      onClose={jest.fn()}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(300));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' })));

  expect(screen.queryByText('Discard your changes?') !== null).toBe(expected);
});
