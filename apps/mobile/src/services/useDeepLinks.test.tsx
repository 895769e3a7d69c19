import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../dev/testing/mockApi';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { navigationRef } from '../navigation/navigationRef';
import { useDeepLinks } from './useDeepLinks';

jest.useFakeTimers();

const TOKEN = '0123456789abcdef0123456789abcdef';
const SHARED_URL = `https://forkroll.example/meal/${TOKEN}?utm_source=line`;
const NOT_FOUND = { status: 404, data: { code: 'not_found' } };

function Root() {
  useDeepLinks();
  return null;
}

/** Returns the URLs that the app opened. */
async function launchWithLink(launchUrl, response, isSignedIn = true) {
  mockApi(response ? { [`GET /guest-links/${TOKEN}`]: response } : {});
  const { controls } = renderWithProviders(<Root />, {
    isSignedIn,
    deviceState: { launchUrl },
    otherScreens: { Plan: () => null, Poll: () => null },
  });
  await act(() => jest.advanceTimersByTimeAsync(500));
  return controls.getState().openedUrls;
}

test.each([
  ['Plan', { groupId: 'g', planId: 'p' }],
  ['Poll', { groupId: 'g', pollId: 'p' }],
])('a guest link opens %s for a member', async (name, params) => {
  await launchWithLink(SHARED_URL, { data: { planId: null, pollId: null, ...params } });

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test.each([
  ['a non-member', NOT_FOUND, true],
  ['an expired session', { status: 401, data: { code: 'session_expired' } }, true],
  ['a signed-out user', null, false],
])('a guest link sends %s to the page in the browser', async (_caller, response, isSignedIn) => {
  expect(await launchWithLink(SHARED_URL, response, isSignedIn)).toEqual([
    `https://forkroll.example/guest/${TOKEN}`,
  ]);
});

test('a failed lookup does not make a member answer as a guest', async () => {
  expect(await launchWithLink(SHARED_URL, { status: 500 })).toEqual([]);
});

test("the guest page's link to the app tells a non-member what to do", async () => {
  await launchWithLink(`forkroll://meal/${TOKEN}`, NOT_FOUND);

  expect(screen.getByText(/answer as a guest in your browser/)).toBeOnTheScreen();
});
