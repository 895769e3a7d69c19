import { requireNativeModule } from 'expo';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  type Region,
} from 'react-native-maps';

import { convertFromMapDatum, convertToMapDatum } from '../../utils/datum';
import type { Coordinate, MapAdapter, MapPin, MapViewProps } from '../types';
import googleMapStyles from './googleMapStyles.json';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToNative(coordinate: Coordinate): LatLng {
  const { lat, lng } = convertToMapDatum(coordinate);
  return { latitude: lat, longitude: lng };
}

function PinMarker({ pin, onPress }: { pin: MapPin; onPress(): void }): ReactElement {
  const { lat, lng } = pin.coordinate;
  const coordinate = useMemo(() => convertToNative({ lat, lng }), [lat, lng]);
  return (
    <Marker
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      onPress={onPress}
    >
      {pin.marker}
    </Marker>
  );
}

function MapView({
  pins,
  region,
  colorScheme,
  isInteractive,
  showsUserLocation,
  onPinPress,
  onMapPress,
  onRegionChange,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const nativeRegion = useMemo(
    () => ({
      ...convertToNative(region),
      latitudeDelta: region.latSpan,
      longitudeDelta: region.lngSpan,
    }),
    [region],
  );
  // Fabric removes and reinserts a marker whose index or `zIndex` changes, so neither may.
  const orderedPins = [...pins].sort((first, second) => (first.id < second.id ? -1 : 1));

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(nativeRegion);
  }, [isReady, nativeRegion]);

  function convertFromNative({ latitude, longitude }: LatLng): Coordinate {
    return convertFromMapDatum({ lat: latitude, lng: longitude }, region);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // A press on a marker also reaches the map.
    if (action !== 'marker-press') onMapPress?.(convertFromNative(coordinate));
  }

  function handleRegionChange(visibleRegion: Region): void {
    const { latitudeDelta: latSpan, longitudeDelta: lngSpan } = visibleRegion;
    onRegionChange?.({ ...convertFromNative(visibleRegion), latSpan, lngSpan });
  }

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={nativeRegion}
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
        onRegionChangeComplete={handleRegionChange}
      >
        {orderedPins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} onPress={() => onPinPress?.(pin.id)} />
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
