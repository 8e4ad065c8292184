import type { Pool, PoolTile, PoolTileBounds } from '@domain/pools';
import { getCenterOfBounds, getDistance } from 'geolib';
import { createHash } from 'node:crypto';

export const MAX_TILE_POOL_COUNT = 128;

/** Covers the rounding of three distances to whole metres. */
const RADIUS_MARGIN_METERS = 2;

function measureSpan(pools: Pool[], axis: 'lat' | 'lng'): number {
  const values = pools.map((pool) => pool[axis]);
  return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
}

/** Halves `pools` along the longer axis until each group fits a tile, as a k-d tree does. */
function partitionPools(pools: Pool[]): Pool[][] {
  if (pools.length <= MAX_TILE_POOL_COUNT) return [pools];
  const axis = measureSpan(pools, 'lat') > measureSpan(pools, 'lng') ? 'lat' : 'lng';
  const sortedPools = [...pools].sort((first, second) => first[axis] - second[axis]);
  const middleIndex = Math.floor(pools.length / 2);
  return [sortedPools.slice(0, middleIndex), sortedPools.slice(middleIndex)].flatMap(partitionPools);
}

export function buildTiles(pools: Pool[]): PoolTile[] {
  if (pools.length === 0) return [];
  return partitionPools(pools).map((tilePools) => ({
    id: createHash('sha256').update(JSON.stringify(tilePools)).digest('hex').slice(0, 20),
    pools: tilePools,
  }));
}

export function computeTileBounds({ id, pools }: PoolTile): PoolTileBounds {
  const { latitude, longitude } = getCenterOfBounds(pools);
  const center = { lat: latitude, lng: longitude };
  const radiusMeters = Math.max(...pools.map((pool) => getDistance(center, pool))) + RADIUS_MARGIN_METERS;
  return { id, center, radiusMeters };
}
