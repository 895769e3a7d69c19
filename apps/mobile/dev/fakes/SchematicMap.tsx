import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Coordinate, MapViewProps } from '../../src/device/types';
import { createMapProjection, type Point, type Size } from './createMapProjection';
import { MapBackground } from './MapBackground';

const MARKER_BOX_SIZE = 120;

interface SchematicMapProps extends MapViewProps {
  userCoordinate: Coordinate | null;
}

export function SchematicMap(props: SchematicMapProps): ReactElement {
  const { pins, region, isInteractive, userCoordinate, onPinPress, onMapPress, onRegionChange } =
    props;
  const mapRef = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const projection = useMemo(() => createMapProjection(region, size), [region, size]);

  useEffect(() => onRegionChange?.(projection.visibleRegion), [projection, onRegionChange]);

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
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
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
        <Marker key={pin.id} point={projection.toPoint(pin.coordinate)}>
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

interface MarkerProps {
  point: Point;
  children: ReactNode;
}

function Marker({ point, children }: MarkerProps): ReactElement {
  return <View style={[styles.marker, { left: point.x, top: point.y }]}>{children}</View>;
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
