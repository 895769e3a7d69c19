import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Coordinate, MapRegion } from '../../device/types';
import { listCoordinates, type OptionalCoordinate } from '../../utils/distance';
import { computeZoom, createClusterFinder, type MapCluster } from '../../utils/mapClusters';
import { computeRegion } from '../../utils/mapRegion';

/** About 60 m, at which every expandable cluster has separated. */
const MIN_CLUSTER_SPAN_DEGREES = 0.0006;

interface MapClusters<Place> {
  clusters: MapCluster<Place>[];
  zoom: number;
  /** For the map's `region`: all places, or those of the last `zoomTo`. */
  region: MapRegion;
  isZoomedIn: boolean;
  /** Frames `cluster`, or all places if it is null. */
  zoomTo(cluster: MapCluster<Place> | null): void;
  /** For the map's `onRegionChange`. */
  setVisibleRegion(region: MapRegion): void;
}

export function useMapClusters<Place extends OptionalCoordinate & { id: string }>(
  places: readonly Place[],
  defaultCenter: Coordinate,
): MapClusters<Place> {
  const { width } = useWindowDimensions();
  const findClusters = useMemo(() => createClusterFinder(places), [places]);
  const fullRegion = useMemo(
    () => computeRegion(listCoordinates(places), defaultCenter),
    [places, defaultCenter],
  );

  // A reordering or an edit leaves the extent unchanged, and must not undo the user's pan and zoom.
  const extent = JSON.stringify(fullRegion);
  const [frame, setFrame] = useState({ extent, region: fullRegion, isZoomedIn: false });
  if (frame.extent !== extent) setFrame({ extent, region: fullRegion, isZoomedIn: false });

  const [visibleRegion, setVisibleRegion] = useState(fullRegion);
  const zoom = computeZoom(visibleRegion, width);
  const clusters = useMemo(
    () => findClusters(visibleRegion, zoom),
    [findClusters, visibleRegion, zoom],
  );

  function zoomTo(cluster: MapCluster<Place> | null): void {
    const region = cluster
      ? computeRegion(listCoordinates(cluster.places), defaultCenter, MIN_CLUSTER_SPAN_DEGREES)
      : { ...fullRegion };
    setFrame({ extent, region, isZoomedIn: cluster !== null });
  }

  return {
    clusters,
    zoom,
    region: frame.region,
    isZoomedIn: frame.isZoomedIn,
    zoomTo,
    setVisibleRegion,
  };
}
