import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { RatingDistribution } from './RatingDistribution';

jest.useFakeTimers();

test.each([
  [4, 0],
  [5, 5],
])('%d ratings show %d histogram bars', async (ratingCount, barCount) => {
  renderWithProviders(<RatingDistribution ratings={Array(ratingCount).fill(4)} />);

  await screen.findByLabelText(`Rated 4.0 out of 5, ${ratingCount} ratings`);
  expect(screen.queryAllByLabelText(/^\d stars?: /)).toHaveLength(barCount);
});
