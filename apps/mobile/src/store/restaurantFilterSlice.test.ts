import { NEARBY_RADIUS } from '../utils/filters/criteria';
import {
  filterChanged,
  restaurantFilterSlice,
  userCoordinateChanged,
} from './restaurantFilterSlice';

const POINT_RADIUS = { meters: 500, center: { lat: 35.6, lng: 139.7 } };

test.each([
  [NEARBY_RADIUS, null],
  [POINT_RADIUS, POINT_RADIUS],
])('without the location permission, the radius %j becomes %j', (radius, expected) => {
  const state = [
    filterChanged({ groupId: 'group-1', changes: { radius } }),
    userCoordinateChanged(null),
  ].reduce(restaurantFilterSlice.reducer, undefined);

  expect(state.filtersByGroupId['group-1'].radius).toEqual(expected);
});
