/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** The document `pools/{placeId}`. */
export interface Pool extends Coordinates {
  placeId: string;
  name: string;
  /** Empty when the source gives none. */
  address: string;
}

export interface PoolWithDistance extends Pool {
  distanceMeters: number;
}

/** A circle that contains every pool of one tile. */
export interface PoolTileBounds {
  id: string;
  center: Coordinates;
  radiusMeters: number;
}

/** The document `poolCatalog/{id}`. The id is a hash of `pools`, so a tile never changes. */
export interface PoolTile {
  id: string;
  pools: Pool[];
}

/** The document `poolCatalog/current`: the index of the tiles, and the attribution that their sources require. */
export interface PoolCatalog {
  id: string;
  tiles: PoolTileBounds[];
  credits: string[];
}

export const POOL_CATALOG_ID = 'current';
