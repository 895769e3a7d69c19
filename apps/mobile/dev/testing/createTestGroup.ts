import type { GroupResponse } from '../../src/services/api/generatedApi';
import { createCity } from './createCity';

export function createTestGroup(overrides: Partial<GroupResponse> = {}): GroupResponse {
  return {
    id: 'group-1',
    name: 'Ramen Club',
    city: createCity('Tokyo'),
    ownerId: 'user-1',
    isSearchable: true,
    canMembersInvite: false,
    createdAt: '2026-01-01T00:00:00Z',
    revision: 0,
    memberCount: 2,
    restaurantCount: 0,
    unreadCount: 0,
    readSequenceNumber: 0,
    pendingRequestCount: 0,
    latestMessage: null,
    plans: [],
    openPolls: [],
    savedFilters: [],
    routines: [],
    ...overrides,
  };
}
