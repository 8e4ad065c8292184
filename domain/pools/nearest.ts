import { getDistance } from 'geolib';
import type { Coordinates, Pool, PoolTileBounds, PoolWithDistance } from './types';

export const NEARBY_RADIUS_METERS = 50_000;

export interface PoolSource {
  bundledPools: Pool[];
  tiles: PoolTileBounds[];
  readTilePools: (tileId: string) => Pool[];
}

/** A later pool replaces an earlier one with the same `placeId`. */
function selectNearest(origin: Coordinates, pools: Pool[], count: number): PoolWithDistance[] {
  const poolsById = new Map(pools.map((pool) => [pool.placeId, pool]));
  return [...poolsById.values()]
    .map((pool) => ({ ...pool, distanceMeters: getDistance(origin, pool) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, count);
}

/** Returns the `count` pools nearest to `origin`, nearest first, and reads only the tiles that can hold one. */
export function findNearestPools(
  origin: Coordinates,
  count: number,
  { bundledPools, tiles, readTilePools }: PoolSource,
): PoolWithDistance[] {
  const tilesByDistance = tiles
    .map(({ id, center, radiusMeters }) => ({
      id,
      minDistanceMeters: getDistance(origin, center) - radiusMeters,
    }))
    .sort((first, second) => first.minDistanceMeters - second.minDistanceMeters);

  let nearestPools = selectNearest(origin, bundledPools, count);
  for (const tile of tilesByDistance) {
    const cutoffMeters = nearestPools[count - 1]?.distanceMeters ?? Infinity;
    if (tile.minDistanceMeters > cutoffMeters) break;
    nearestPools = selectNearest(origin, [...nearestPools, ...readTilePools(tile.id)], count);
  }
  return nearestPools;
}

export function isNearby(pool: PoolWithDistance): boolean {
  return pool.distanceMeters <= NEARBY_RADIUS_METERS;
}
