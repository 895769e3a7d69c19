import type { PlanSummary } from '../../src/services/api/generatedApi';

/** By default the plan is for Friday, 15 January 2027 at 7:30 PM in Tokyo. */
export function createTestPlan(overrides: Partial<PlanSummary> = {}): PlanSummary {
  return {
    id: 'plan-1',
    status: 'scheduled',
    startsAt: '2027-01-15T10:30:00Z',
    moveCount: 0,
    restaurant: {
      id: 'restaurant-1',
      name: 'Koharu',
      branch: null,
      area: null,
      areaEn: null,
      cuisine: null,
      tags: [],
    },
    pollId: null,
    goingCount: 1,
    maybeCount: 0,
    firstGoing: [],
    ownStatus: 'going',
    ...overrides,
  };
}
