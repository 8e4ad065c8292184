import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_FRACTION = 0.34;
const MIN_MAP_HEIGHT = 180;

export function useMapHeight(): number {
  return Math.max(MIN_MAP_HEIGHT, Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION));
}
