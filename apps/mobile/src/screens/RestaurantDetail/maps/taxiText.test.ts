import { createRestaurant } from '../../../../dev/testing/createRestaurant';
import { buildTaxiText } from './taxiText';

test("a Latin name gives way to the one in the country's language", () => {
  const restaurant = createRestaurant({
    name: 'Din Tai Fung',
    nameZh: '鼎泰丰',
    branch: '新天地店',
  });
  expect(buildTaxiText(restaurant, 'CN')).toMatchObject({
    request: '请带我去这里',
    name: '鼎泰丰 新天地店',
  });
});

test('the name on the sign is kept when it is in the local script', () => {
  const restaurant = createRestaurant({ name: '鼎泰豐', nameZh: '鼎泰丰' });
  expect(buildTaxiText(restaurant, 'TW').name).toBe('鼎泰豐');
});
