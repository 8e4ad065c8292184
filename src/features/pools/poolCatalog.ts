import {
  findNearestPools,
  POOL_CATALOG_ID,
  type Coordinates,
  type PoolCatalog,
  type PoolTile,
  type PoolWithDistance,
} from '@domain/pools';
import { createRetryingTask } from '@/services/network/retry';
import type { Session } from '@/services/session';
import { listenToDocument, type Collection } from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';
import bundledCities from '../../../content/pools.json';

const TILE_BATCH_SIZE = 8;

export const poolCatalogCollection: Collection<PoolCatalog> = { name: 'poolCatalog' };
export const poolTilesCollection: Collection<PoolTile> = { name: 'poolTiles' };

const bundledPools = bundledCities.flatMap((city) => city.pools);
export const bundledCredits = bundledCities.map((city) => city.credit);

export function readNearestPools({ store }: Session, origin: Coordinates, count: number): PoolWithDistance[] {
  return findNearestPools(origin, count, {
    bundledPools,
    tiles: store.get(poolCatalogCollection, POOL_CATALOG_ID)?.tiles ?? [],
    readTilePools: (tileId) => store.get(poolTilesCollection, tileId)?.pools ?? [],
  });
}

async function fetchTile({ services }: Session, tileId: string): Promise<PoolTile> {
  const tile = await services.backend.fetchDocument<PoolTile>(`poolCatalog/${tileId}`);
  if (!tile) throw new Error(`poolCatalog/${tileId} was replaced while loading`);
  return tile;
}

function listTileIds(catalog: PoolCatalog | null): string[] {
  return catalog?.tiles.map((tile) => tile.id) ?? [];
}

/** Downloads every new tile, not only nearby ones, because that choice would tell the server the position. */
async function syncPoolCatalog(session: Session, catalog: PoolCatalog, signal: AbortSignal): Promise<void> {
  const { store } = session;
  const storedTileIds = listTileIds(store.get(poolCatalogCollection, POOL_CATALOG_ID));
  const currentTileIds = listTileIds(catalog);
  const missingTileIds = currentTileIds.filter((id) => !storedTileIds.includes(id));

  const tiles: PoolTile[] = [];
  for (let index = 0; index < missingTileIds.length && !signal.aborted; index += TILE_BATCH_SIZE) {
    const batch = missingTileIds.slice(index, index + TILE_BATCH_SIZE);
    tiles.push(...(await Promise.all(batch.map((id) => fetchTile(session, id)))));
  }
  if (signal.aborted) return;

  store.runTransaction(() => {
    storedTileIds
      .filter((id) => !currentTileIds.includes(id))
      .forEach((id) => store.remove(poolTilesCollection, id));
    tiles.forEach((tile) => store.put(poolTilesCollection, tile));
    store.put(poolCatalogCollection, catalog);
  });
}

export function startPoolSync(session: Session): Unsubscribe {
  let catalog: PoolCatalog | null = null;
  const task = createRetryingTask(async (signal) => {
    if (catalog) await syncPoolCatalog(session, catalog, signal);
  });

  return combineUnsubscribes(
    listenToDocument<PoolCatalog>(session, `poolCatalog/${POOL_CATALOG_ID}`, (document) => {
      catalog = document;
      task.request();
    }),
    task.stop,
  );
}
