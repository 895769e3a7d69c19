import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Picker } from './Picker';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
beforeEach(() => jest.clearAllMocks());

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function renderPicker(latencyMs = 0) {
  const restaurant = createRestaurant({ name: 'Forno Piccolo' });
  const requests = mockApi({
    'GET /groups/group-1/restaurants': { data: [restaurant] },
    'POST /groups/group-1/picks': async () => {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return { data: { groupId: 'group-1', sequenceNumber: 1, kind: 'pick', restaurant } };
    },
  });
  renderWithProviders(<Picker groupId="group-1" />);
  await advanceTime(50);
  await advanceTime(50);
  return requests;
}

test('opening without a filter rolls once, with null candidateIds', async () => {
  const requests = await renderPicker();
  await advanceTime(2000);
  const pickRequests = requests.filter(({ method }) => method === 'post');
  expect(pickRequests.map(({ data }) => JSON.parse(data).candidateIds)).toEqual([null]);
});

test('the result stays hidden until the die lands', async () => {
  await renderPicker();
  await advanceTime(1200);
  expect(screen.queryByText('Posted to the chat')).toBeNull();
  await advanceTime(500);
  expect(screen.getByText('Posted to the chat')).toBeOnTheScreen();
});

test('the die keeps tumbling while the server is slow', async () => {
  await renderPicker(2500);
  await advanceTime(2300);
  expect(screen.getByRole('progressbar', { name: 'Rolling…' })).toBeOnTheScreen();
  await advanceTime(1400);
  expect(screen.getByText('Posted to the chat')).toBeOnTheScreen();
});

test('the landing gives one haptic tap', async () => {
  await renderPicker();
  await advanceTime(2000);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the result is announced to screen readers', async () => {
  await renderPicker();
  await advanceTime(2000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The dice picked Forno Piccolo. Posted to the chat.',
  );
});
