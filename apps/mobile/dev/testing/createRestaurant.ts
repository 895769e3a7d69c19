import type { RestaurantResponse } from '../../src/services/api/generatedApi';

export function createRestaurant(fields: Partial<RestaurantResponse> = {}): RestaurantResponse {
  return {
    id: 'restaurant-1',
    placeId: 'place-1',
    name: 'Forno Piccolo',
    nameEn: null,
    nameZh: null,
    nameJa: null,
    branch: null,
    address: null,
    area: null,
    areaEn: null,
    cuisine: null,
    lat: null,
    lng: null,
    sourceUrl: null,
    tags: [],
    addedById: null,
    addedByName: null,
    createdAt: '2026-10-03T09:00:00Z',
    canManage: true,
    averageRating: null,
    ratingCount: 0,
    lastVisitedOn: null,
    note: null,
    ...fields,
  };
}
