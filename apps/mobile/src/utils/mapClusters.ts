import Supercluster from 'supercluster';

import type { Coordinate, MapRegion } from '../device/types';
import { getCoordinate, type OptionalCoordinate } from './distance';

/** Every marker is a mounted native view, so their number is bounded like that of list rows. */
export const MAX_MARKER_COUNT = 100;
/** In points, as is the radius. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
/** Places that are still close at this zoom, such as those in one building, stay one cluster. */
const MAX_ZOOM = 18;

export interface MapCluster<Place> {
  /** A single place's own id. */
  id: string;
  coordinate: Coordinate;
  places: [Place, ...Place[]];
  /** Whether zooming in separates the places. */
  isExpandable: boolean;
}

export type ClusterFinder<Place> = (region: MapRegion, zoom: number) => MapCluster<Place>[];

/** Returns the Web Mercator zoom level at which `region` fills a map of `width` points. */
export function computeZoom(region: MapRegion, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * region.lngSpan));
}

/** Indexes the places that have a pin. The result lists the markers of a region. */
export function createClusterFinder<Place extends OptionalCoordinate & { id: string }>(
  places: readonly Place[],
): ClusterFinder<Place> {
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM };
  const index = new Supercluster<{ place: Place }>(options).load(
    places.flatMap((place) => {
      const coordinate = getCoordinate(place);
      if (!coordinate) return [];
      const geometry = { type: 'Point' as const, coordinates: [coordinate.lng, coordinate.lat] };
      return { type: 'Feature' as const, geometry, properties: { place } };
    }),
  );

  return function findClusters(region, zoom) {
    const { lat, lng, latSpan, lngSpan } = region;
    const features = index.getClusters(
      [lng - lngSpan / 2, lat - latSpan / 2, lng + lngSpan / 2, lat + latSpan / 2],
      Math.min(Math.round(zoom), MAX_ZOOM),
    );
    if (features.length > MAX_MARKER_COUNT) return findClusters(region, zoom - 1);

    return features.map(({ geometry, properties }) => {
      const [markerLng, markerLat] = geometry.coordinates as [number, number];
      const coordinate = { lat: markerLat, lng: markerLng };
      if ('place' in properties) {
        const { place } = properties;
        return { id: place.id, coordinate, places: [place], isExpandable: false };
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        id: `cluster-${properties.cluster_id}`,
        coordinate,
        places: leaves.map((leaf) => leaf.properties.place) as [Place, ...Place[]],
        isExpandable: index.getClusterExpansionZoom(properties.cluster_id) <= MAX_ZOOM,
      };
    });
  };
}
