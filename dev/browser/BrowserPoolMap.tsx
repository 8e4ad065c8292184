import type { Coordinates } from '@domain/pools';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, IconButton, radii, sizes, spacing, Stack, Text } from '@/design-system';
import { PinMarker } from '@/services/pool-map/PinMarker';
import type { MapCamera, PoolMapProps } from '@/services/pool-map/poolMap';
import { MapBackdrop } from './MapBackdrop';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const PIN_WIDTH = 84;
const USER_MARKER_SIZE = 40;
const MIN_RADIUS_METERS = 200;
const MAX_RADIUS_METERS = 1_000_000;

interface Point {
  x: number;
  y: number;
}

/** The preview's map: pins at their true relative positions over a schematic backdrop, with drag and zoom. */
export function BrowserPoolMap({
  camera,
  userPosition,
  pins,
  selectedPinId,
  onPinPress,
  onCenterChange,
}: PoolMapProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [movement, setMovement] = useState<{ from: MapCamera; to: MapCamera } | null>(null);
  const lastPointer = useRef<Point>({ x: 0, y: 0 });

  const { center, radiusMeters } = movement?.from === camera ? movement.to : camera;
  const pixelsPerLat = (Math.min(size.width, size.height) / 2 / radiusMeters) * METERS_PER_LATITUDE_DEGREE;
  const pixelsPerLng = pixelsPerLat * Math.cos((center.lat * Math.PI) / 180);

  function projectToPoint({ lat, lng }: Coordinates): Point {
    return {
      x: size.width / 2 + (lng - center.lng) * pixelsPerLng,
      y: size.height / 2 - (lat - center.lat) * pixelsPerLat,
    };
  }

  function isVisible({ x, y }: Point): boolean {
    return x > 0 && x < size.width && y > 0 && y < size.height;
  }

  function recordPointer({ nativeEvent }: GestureResponderEvent): void {
    lastPointer.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function dragMap(event: GestureResponderEvent): void {
    const lat = center.lat + (event.nativeEvent.pageY - lastPointer.current.y) / pixelsPerLat;
    const lng = center.lng - (event.nativeEvent.pageX - lastPointer.current.x) / pixelsPerLng;
    recordPointer(event);
    setMovement({ from: camera, to: { center: { lat, lng }, radiusMeters } });
  }

  function scaleRadius(factor: number): void {
    const clampedRadius = Math.min(MAX_RADIUS_METERS, Math.max(MIN_RADIUS_METERS, radiusMeters * factor));
    setMovement({ from: camera, to: { center, radiusMeters: clampedRadius } });
  }

  const anchor = projectToPoint(camera.center);
  const userPoint = userPosition && projectToPoint(userPosition);

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={recordPointer}
        onResponderMove={dragMap}
        onResponderRelease={() => onCenterChange(center)}
      >
        <MapBackdrop
          offsetX={anchor.x}
          offsetY={anchor.y}
          scale={Math.sqrt(camera.radiusMeters / radiusMeters) * 0.8}
        />
      </View>
      {userPoint && (
        <View style={[styles.userHalo, { left: userPoint.x, top: userPoint.y }]}>
          <View style={styles.userDot} />
        </View>
      )}
      {pins
        .map((pin) => ({ pin, point: projectToPoint(pin) }))
        .filter(({ point }) => isVisible(point))
        .map(({ pin, point }) => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.accessibilityLabel}
            onPress={() => onPinPress(pin.id)}
            style={[
              styles.pin,
              { left: point.x, top: point.y },
              pin.id === selectedPinId && styles.selectedPin,
            ]}
          >
            <PinMarker caption={pin.caption} isSelected={pin.id === selectedPinId} />
          </Pressable>
        ))}
      <Text variant="caption" color="textSecondary" style={styles.legend}>
        Schematic preview map
      </Text>
      <Stack gap="xs" style={styles.zoomControls}>
        <IconButton icon={Plus} label="Zoom in" onPress={() => scaleRadius(0.5)} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => scaleRadius(2)} />
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN_WIDTH,
    height: sizes.touchTarget,
    marginLeft: -PIN_WIDTH / 2,
    marginTop: -sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  selectedPin: { zIndex: 1 },
  userHalo: {
    position: 'absolute',
    width: USER_MARKER_SIZE,
    height: USER_MARKER_SIZE,
    margin: -USER_MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: '#2F7DF640',
    pointerEvents: 'none',
  },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F7DF6',
  },
  legend: {
    position: 'absolute',
    zIndex: 2,
    left: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  zoomControls: { position: 'absolute', zIndex: 2, right: spacing.sm, bottom: spacing.sm },
}));
