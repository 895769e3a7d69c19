import { screen } from '@testing-library/react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestPlan } from '../../../dev/testing/createTestPlan';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { PlanActions } from './PlanActions';

test("a cancelled plan's guest link stays revocable", () => {
  const plan = createTestPlan({ status: 'cancelled' });

  renderWithProviders(<PlanActions group={createTestGroup()} plan={plan} saved={undefined} />);

  expect(screen.getByRole('button', { name: 'Guest link' })).toBeOnTheScreen();
});
