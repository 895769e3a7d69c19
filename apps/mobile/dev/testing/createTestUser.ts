import type { AccountResponse } from '../../src/services/api/generatedApi';
import { TEST_CREDENTIALS } from './createTestStore';

export function createTestUser(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    id: TEST_CREDENTIALS.userId,
    email: 'mei@example.com',
    pendingEmail: null,
    displayName: 'Mei',
    language: 'system',
    notifyActivity: true,
    notifyRequests: true,
    notifyMessages: true,
    notifyPlans: true,
    notifyByMail: true,
    blockedUserIds: [],
    autoCity: true,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
