import type { Locator, Page } from '@playwright/test';

import type { RestaurantResponse } from '../../src/services/api/generatedApi';
import { callApi, type TestGroup, type TestRestaurant, type TestUser } from './api';

/** Long links only, because a short link needs the internet. */
export const LINKS = {
  inCatalog:
    'https://www.google.com/maps/place/Menya+Koharu/@35.6465,139.7068,17z/data=!4m6!3m5!1s0x60188b4000000001:0x1a2b3c4d5e6f7081!8m2!3d35.64653!4d139.70682',
  withoutCoordinates:
    'https://maps.google.com/?q=Cantina+Lucciola,+2-4-6+Daikanyama,+Shibuya,+Tokyo&ftid=0x60188b4000000002:0x2b3c4d5e6f708192',
  nearNamesake:
    'https://www.google.com/maps/place/Trattoria+Forno+Piccolo/data=!4m2!3m1!1s0x60188ca99be93651:0x3c4d5e6f70819203',
  withoutName: 'https://www.openstreetmap.org/?mlat=35.6601&mlon=139.7303',
  inShanghai: 'https://uri.amap.com/marker?position=121.45712,31.22035&name=桂花小院',
  route: 'https://www.google.com/maps/dir/Shibuya/Ebisu',
};

/** Matches a row of the group's list or of the search results. */
export function getPlaceRow(page: Page, name: string): Locator {
  const outsidePinnedBar = page.locator(':not([data-testid=pinned-bar] *)');
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).and(outsidePinnedBar);
}

export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function listRestaurants(user: TestUser, group: TestGroup): Promise<RestaurantResponse[]> {
  return callApi(user, 'GET', `/groups/${group.id}/restaurants`);
}

export async function saveLink(user: TestUser, group: TestGroup, text: string): Promise<void> {
  const place = await callApi(user, 'POST', `/groups/${group.id}/places/resolve-link`, { text });
  await callApi(user, 'POST', `/groups/${group.id}/restaurants`, { place });
}

export function setReview(
  user: TestUser,
  { groupId, id }: TestRestaurant,
  rating: number,
  comment = '',
): Promise<void> {
  return callApi(user, 'PUT', `/groups/${groupId}/restaurants/${id}/review`, { rating, comment });
}
