import { screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { ReviewSheet } from './ReviewSheet';

jest.useFakeTimers();

const DRAFT = {};

test.each([
  [2, 1],
  [3, 0],
])(
  'a group of %i members gets %i warning that the author is obvious',
  (memberCount, expectedCount) => {
    renderWithProviders(
      <ReviewSheet
        group={createTestGroup({ memberCount })}
        restaurant={createRestaurant()}
        ownReview={null}
        draft={DRAFT}
        onClose={jest.fn()}
      />,
    );
    expect(screen.queryAllByText(/others can tell that this review is yours/)).toHaveLength(
      expectedCount,
    );
  },
);
