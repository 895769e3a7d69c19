import { requireNativeModule } from 'expo';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type MapPressEvent, Marker } from 'react-native-maps';

import { convertFromMapDatum, convertToMapDatum } from '../../utils/datum';
import type { MapAdapter, MapViewProps } from '../types';
import googleMapStyles from './googleMapStyles.json';
import { computeRegion } from './mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function MapView({
  pins,
  defaultCenter,
  colorScheme,
  isInteractive,
  showsUserLocation,
  onPinPress,
  onMapPress,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const mapPins = pins.map((pin) => ({
    ...pin,
    coordinate: convertToMapDatum(pin.coordinate),
  }));
  const region = computeRegion(
    mapPins.map((pin) => pin.coordinate),
    convertToMapDatum(defaultCenter),
  );

  // Sorted, so that reordering the same pins does not undo the user's pan and zoom.
  const pinIds = pins
    .map((pin) => pin.id)
    .sort()
    .join();
  const showRegion = useEffectEvent(() => mapRef.current?.animateToRegion(region));
  useEffect(() => {
    if (isReady) {
      showRegion();
    }
  }, [isReady, pinIds]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // A press on a marker also reaches the map.
    if (action !== 'marker-press') {
      const mapCoordinate = { lat: coordinate.latitude, lng: coordinate.longitude };
      onMapPress?.(convertFromMapDatum(mapCoordinate, defaultCenter));
    }
  }

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={colorScheme}
        customMapStyle={googleMapStyles[colorScheme]}
        showsPointsOfInterests={false}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
      >
        {mapPins.map(({ id, coordinate, accessibilityLabel, marker, zIndex }) => (
          <Marker
            key={id}
            coordinate={{ latitude: coordinate.lat, longitude: coordinate.lng }}
            zIndex={zIndex}
            anchor={CENTER_ANCHOR}
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPinPress?.(id)}
          >
            {marker}
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

/** Implemented in modules/play-services, for Android only. */
interface PlayServicesModule {
  isAvailable(): boolean;
}

function canDrawGoogleMaps(apiKey: string | undefined): boolean {
  return Boolean(apiKey) && requireNativeModule<PlayServicesModule>('PlayServices').isAvailable();
}

/** iOS draws Apple Maps, which needs no key. */
export function createMapAdapter(googleMapsApiKey: string | undefined): MapAdapter {
  return { isAvailable: Platform.OS === 'ios' || canDrawGoogleMaps(googleMapsApiKey), MapView };
}
