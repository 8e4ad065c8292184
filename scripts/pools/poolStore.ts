import { POOL_CATALOG_ID, type Pool, type PoolCatalog } from '@domain/pools';
import type { BulkWriter, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { firestore } from '../../functions/src/shared/firestore';
import { buildTiles, computeTileBounds } from './buildTiles';
import { OSM_PLACE_ID_PREFIX } from './extractPools';

const OSM_CREDIT = '© OpenStreetMap contributors, ODbL 1.0';

/** An operator may have edited the document in the Firebase console. */
const poolDocumentSchema = z.object({
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  address: z.string().default(''),
  credit: z.string().optional(),
});

async function writeInBulk(enqueueWrites: (writer: BulkWriter) => Promise<unknown>[]): Promise<void> {
  const writer = firestore.bulkWriter({ throttling: false });
  await Promise.all([...enqueueWrites(writer), writer.close()]);
}

function parsePoolDocument(snapshot: QueryDocumentSnapshot): { pool: Pool; credit?: string } {
  const { data, error } = poolDocumentSchema.safeParse(snapshot.data());
  if (error) throw new Error(`${snapshot.ref.path} is invalid: ${z.prettifyError(error)}`);
  const { credit, ...fields } = data;
  const isFromOsm = snapshot.id.startsWith(OSM_PLACE_ID_PREFIX);
  return { pool: { placeId: snapshot.id, ...fields }, credit: isFromOsm ? OSM_CREDIT : credit };
}

/** Without `credit`, a pool that exists keeps its stored credit. */
export function savePools(pools: Pool[], credit?: string): Promise<void> {
  return writeInBulk((writer) =>
    pools.map((pool) =>
      writer.set(firestore.doc(`pools/${pool.placeId}`), credit ? { ...pool, credit } : pool, {
        merge: true,
      }),
    ),
  );
}

export async function writePoolCatalog(pools: Pool[], credits: string[]): Promise<void> {
  const tiles = buildTiles(pools);
  const catalog: PoolCatalog = { id: POOL_CATALOG_ID, tiles: tiles.map(computeTileBounds), credits };

  // In this order, poolCatalog/current never names a tile that does not exist.
  const collection = firestore.collection('poolCatalog');
  await writeInBulk((writer) => tiles.map((tile) => writer.set(collection.doc(tile.id), tile)));
  await collection.doc(POOL_CATALOG_ID).set(catalog);

  const currentIds = new Set([POOL_CATALOG_ID, ...tiles.map((tile) => tile.id)]);
  const obsoleteRefs = (await collection.listDocuments()).filter((ref) => !currentIds.has(ref.id));
  await writeInBulk((writer) => obsoleteRefs.map((ref) => writer.delete(ref)));
}

/** Rebuilds the tiles that devices download from the `pools` collection, and returns the pool count. */
export async function publishPoolCatalog(): Promise<number> {
  const documents = (await firestore.collection('pools').get()).docs.map(parsePoolDocument);
  const pools = documents.map(({ pool }) => pool);
  const credits = new Set(documents.flatMap(({ credit }) => credit ?? []));
  await writePoolCatalog(pools, [...credits].sort());
  return pools.length;
}
