import type { Coordinates } from '@domain/pools';
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useServices } from '@/services/services';

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 15_000;

export type LocationProblem = 'denied' | 'unavailable';

interface DeviceLocation {
  position: Coordinates | null;
  /** Null while the first attempt runs, and when there is a position. */
  problem: LocationProblem | null;
  /** Asks for permission again, or opens the settings when the system no longer shows its prompt. */
  retryLocation: () => Promise<void>;
}

/** The request has no timeout of its own, and indoors it may never resolve. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function locateDevice(): Promise<Coordinates | 'denied'> {
  let permission = await Location.getForegroundPermissionsAsync();
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (!permission.granted) return 'denied';

  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPosition());
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Keeps the position in memory only, and checks again when the app returns from the settings. */
export function useDeviceLocation(): DeviceLocation {
  const { openSettings } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: locateDevice,
    refetchOnWindowFocus: (query) => typeof query.state.data !== 'object',
    staleTime: 0,
    gcTime: 0,
  });

  async function retryLocation(): Promise<void> {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && !canAskAgain) return openSettings();
    if (!granted) await Location.requestForegroundPermissionsAsync();
    await refetch();
  }

  if (typeof data === 'object') return { position: data, problem: null, retryLocation };
  return { position: null, problem: isError ? 'unavailable' : (data ?? null), retryLocation };
}
