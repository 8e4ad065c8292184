import type { Coordinates, Pool } from '@domain/pools';

/** Places `count` pools on a square grid, about a kilometre apart, to the north-east of `corner`. */
export function buildPoolGrid(count: number, corner: Coordinates): Pool[] {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => ({
    placeId: `grid-${index}`,
    name: `Grid pool ${index}`,
    lat: corner.lat + Math.floor(index / columnCount) * 0.01,
    lng: corner.lng + (index % columnCount) * 0.015,
    address: `${index} Test Street`,
  }));
}
