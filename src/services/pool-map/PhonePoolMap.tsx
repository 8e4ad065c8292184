import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { motion, useTheme } from '@/design-system';
import { PinMarker } from './PinMarker';
import type { MapCamera, PoolMapProps } from './poolMap';

const METERS_PER_LATITUDE_DEGREE = 111_320;

function convertToRegion({ center, radiusMeters }: MapCamera): Region {
  const latitudeDelta = (2 * radiusMeters) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = Math.min(180, latitudeDelta / Math.cos((center.lat * Math.PI) / 180));
  return { latitude: center.lat, longitude: center.lng, latitudeDelta, longitudeDelta };
}

export function PhonePoolMap({
  camera,
  userPosition,
  pins,
  selectedPinId,
  onPinPress,
  onCenterChange,
}: PoolMapProps): ReactElement {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    if (isMapReady) mapRef.current?.animateToRegion(convertToRegion(camera), motion.transitionMs);
  }, [camera, isMapReady]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={convertToRegion(camera)}
      userInterfaceStyle={colorScheme}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={({ latitude, longitude }) => onCenterChange({ lat: latitude, lng: longitude })}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          identifier={pin.id}
          accessibilityLabel={pin.accessibilityLabel}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          zIndex={pin.id === selectedPinId ? 1 : 0}
          onPress={() => onPinPress(pin.id)}
        >
          <PinMarker caption={pin.caption} isSelected={pin.id === selectedPinId} />
        </Marker>
      ))}
    </MapView>
  );
}
