import { getButton } from './account';
import { saveRestaurant, type TestUser } from './api';
import { createTwoMemberGroup } from './chat';
import { getPlaceRow } from './detail';
import { openGroup } from './groups';
import { expect, test as base } from './test';

export const RESTAURANT_NAME = 'Forno Piccolo';

export const test = base.extend({
  /** Mei has saved one restaurant in a group that she shares with Kenji. */
  scenario: async ({ openApp }, provide) => {
    const { mei, kenji, group } = await createTwoMemberGroup();
    const restaurant = await saveRestaurant(mei, group, RESTAURANT_NAME);

    async function openDetail(user: TestUser, { name = RESTAURANT_NAME, device = {} } = {}) {
      const phone = await openApp(user, { device });
      await openGroup(phone.page, group);
      await getPlaceRow(phone.page, name).click();
      await expect(getButton(phone.page, 'Directions')).toBeVisible();
      return phone;
    }
    await provide({ mei, kenji, group, restaurant, openDetail });
  },
});
