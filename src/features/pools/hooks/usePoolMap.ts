import { isNearby, type Coordinates, type PoolWithDistance } from '@domain/pools';
import { getDistance } from 'geolib';
import { useMemo, useState } from 'react';
import type { MapCamera } from '@/services/pool-map/poolMap';
import { useNearestPools } from './useNearestPools';

const FRAMED_POOL_COUNT = 3;
const DISTANT_POOL_COUNT = 5;
const FRAME_MARGIN_FACTOR = 1.3;
const SINGLE_POOL_RADIUS_METERS = 1500;

interface PoolMapState {
  /** The nearby pools, or else a few distant ones, nearest to the origin first. */
  listedPools: PoolWithDistance[];
  /** The pools nearest to the centre of the map, with their distance from the origin. */
  pinnedPools: PoolWithDistance[];
  selectedPool: PoolWithDistance | null;
  camera: MapCamera;
  selectPool: (pool: PoolWithDistance | null) => void;
  /** Selects the pool and moves the map to it. */
  focusPool: (pool: PoolWithDistance) => void;
  setMapCenter: (center: Coordinates) => void;
}

/** Frames the origin and the first few nearby pools, or else the nearest pool alone. */
function frameNearestPools(origin: Coordinates, pools: PoolWithDistance[]): MapCamera {
  const farthestPool = pools.slice(0, FRAMED_POOL_COUNT).filter(isNearby).pop();
  if (!farthestPool) return { center: pools[0] ?? origin, radiusMeters: SINGLE_POOL_RADIUS_METERS };
  return {
    center: origin,
    radiusMeters: Math.max(SINGLE_POOL_RADIUS_METERS, farthestPool.distanceMeters * FRAME_MARGIN_FACTOR),
  };
}

export function usePoolMap(origin: Coordinates): PoolMapState {
  const [selectedPool, selectPool] = useState<PoolWithDistance | null>(null);
  const [focusCamera, setFocusCamera] = useState<MapCamera | null>(null);
  const [mapCenter, setMapCenter] = useState(origin);
  const nearestPools = useNearestPools(origin);
  const nearbyPools = nearestPools.filter(isNearby);
  const poolsAtMapCenter = useNearestPools(mapCenter);
  const initialCamera = useMemo(() => frameNearestPools(origin, nearestPools), [origin, nearestPools]);

  function focusPool(pool: PoolWithDistance): void {
    selectPool(pool);
    setFocusCamera({ center: pool, radiusMeters: SINGLE_POOL_RADIUS_METERS });
    setMapCenter(pool);
  }

  return {
    listedPools: nearbyPools.length > 0 ? nearbyPools : nearestPools.slice(0, DISTANT_POOL_COUNT),
    pinnedPools: poolsAtMapCenter.map((pool) => ({ ...pool, distanceMeters: getDistance(origin, pool) })),
    selectedPool,
    camera: focusCamera ?? initialCamera,
    selectPool,
    focusPool,
    setMapCenter,
  };
}
