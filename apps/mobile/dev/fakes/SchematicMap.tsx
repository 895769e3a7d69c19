import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Coordinate, MapViewProps } from '../../src/device/types';
import { createMapProjection, type Point, type Size } from './createMapProjection';
import { MapBackground } from './MapBackground';

const MARKER_BOX_SIZE = 120;

interface SchematicMapProps extends MapViewProps {
  userCoordinate: Coordinate | null;
}

export function SchematicMap(props: SchematicMapProps): ReactElement {
  const { pins, isInteractive, userCoordinate, onPinPress, onMapPress } = props;
  const mapRef = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const projection = createMapProjection(useFramedCoordinates(props), size);

  function handleMapPress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    mapRef.current?.measureInWindow((left, top) =>
      onMapPress?.(projection.toCoordinate({ x: pageX - left, y: pageY - top })),
    );
  }

  return (
    <View
      ref={mapRef}
      testID="fake-map"
      style={[styles.map, props.style, !isInteractive && styles.inert]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Pressable
        testID="fake-map-background"
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={handleMapPress}
      >
        <MapBackground colorScheme={props.colorScheme} />
      </Pressable>
      {props.showsUserLocation && userCoordinate && (
        <Marker point={projection.toPoint(userCoordinate)}>
          <View testID="fake-map-user-location" style={styles.userLocation} />
        </Marker>
      )}
      {pins.map((pin) => (
        <Marker key={pin.id} point={projection.toPoint(pin.coordinate)} zIndex={pin.zIndex}>
          {isInteractive && onPinPress ? (
            <Pressable
              role="button"
              aria-label={pin.accessibilityLabel}
              onPress={() => onPinPress(pin.id)}
            >
              {pin.marker}
            </Pressable>
          ) : (
            <View accessible role="img" aria-label={pin.accessibilityLabel} style={styles.inert}>
              {pin.marker}
            </View>
          )}
        </Marker>
      ))}
    </View>
  );
}

/** The framing changes only with the pin ids, so that a moved pin does not recenter the map. */
function useFramedCoordinates({ pins, defaultCenter }: MapViewProps): Coordinate[] {
  const pinIds = pins.map(({ id }) => id).join();
  const coordinates = pins.map(({ coordinate }) => coordinate);
  const [framing, setFraming] = useState({ pinIds, coordinates });
  if (framing.pinIds !== pinIds) setFraming({ pinIds, coordinates });
  return framing.coordinates.length > 0 ? framing.coordinates : [defaultCenter];
}

interface MarkerProps {
  point: Point;
  zIndex?: number;
  children: ReactNode;
}

function Marker({ point, zIndex, children }: MarkerProps): ReactElement {
  return <View style={[styles.marker, { left: point.x, top: point.y, zIndex }]}>{children}</View>;
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  userLocation: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#0A84FF',
  },
});
