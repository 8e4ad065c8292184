import type { Coordinates } from '@domain/pools';

export interface MapPin extends Coordinates {
  id: string;
  /** The short text drawn on the pin. */
  caption: string;
  accessibilityLabel: string;
}

/** A circle that the map keeps in view. */
export interface MapCamera {
  center: Coordinates;
  radiusMeters: number;
}

/** The map fills its parent. */
export interface PoolMapProps {
  /** The map moves when a different object is passed. In between, the user is free to pan and zoom. */
  camera: MapCamera;
  userPosition: Coordinates | null;
  pins: MapPin[];
  selectedPinId: string | null;
  onPinPress: (pinId: string) => void;
  /** Called when a movement ends. */
  onCenterChange: (center: Coordinates) => void;
}
