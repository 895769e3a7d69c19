import type { ReactElement } from 'react';

import type { MapAdapter, MapViewProps } from '../../src/device/types';
import { useFakeDeviceState, type FakeDeviceStore } from './fakeDeviceStore';
import { SchematicMap } from './SchematicMap';

export function createFakeMap(store: FakeDeviceStore): MapAdapter {
  // On a phone the availability is fixed at build time, so it changes only with a new launch.
  const isAvailable = store.getState().isMapAvailable;

  function MapView(props: MapViewProps): ReactElement {
    const { coordinate } = useFakeDeviceState(store);
    if (!isAvailable) throw new Error('MapView was mounted while map.isAvailable is false.');
    return <SchematicMap {...props} userCoordinate={coordinate} />;
  }

  return { isAvailable, MapView };
}
