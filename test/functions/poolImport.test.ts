import { firestore } from '../support/admin';

import type { Pool, PoolCatalog, PoolTile } from '@domain/pools';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { publishPoolCatalog, savePools } from '../../scripts/pools/poolStore';

let name: string;
let filePath: string;

beforeEach(async () => {
  name = `Lido ${randomUUID()}`;
  filePath = path.join(tmpdir(), `${randomUUID()}.csv`);
  await writeFile(filePath, `name,lat,lng,address\n${name},-77.85,166.67,1 Test Street\n`);
});

afterEach(async () => {
  const { docs } = await firestore.collection('pools').where('name', '==', name).get();
  await Promise.all([rm(filePath), ...docs.map(({ ref }) => ref.delete())]);
});

afterAll(publishPoolCatalog);

function runImporter(...options: string[]): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)('npm', ['run', '--silent', 'pools:import', '--', filePath, ...options], {
    env: process.env,
  });
}

async function readCatalog(): Promise<PoolCatalog> {
  return (await firestore.doc('poolCatalog/current').get()).data() as PoolCatalog;
}

async function listPublishedPools(): Promise<Pool[]> {
  const { tiles } = await readCatalog();
  const snapshots = await Promise.all(tiles.map(({ id }) => firestore.doc(`poolCatalog/${id}`).get()));
  return snapshots
    .flatMap((snapshot) => (snapshot.data() as PoolTile).pools)
    .filter((pool) => pool.name === name);
}

function buildPool(placeId: string = randomUUID()): Pool {
  return { placeId, name, lat: -77.85, lng: 166.67, address: '' };
}

test('a dry run prints the pools as JSON and writes nothing', async () => {
  const { stdout } = await runImporter('--dry-run');

  expect(JSON.parse(stdout)).toEqual([
    { placeId: expect.any(String), name, lat: -77.85, lng: 166.67, address: '1 Test Street' },
  ]);
  expect((await firestore.collection('pools').where('name', '==', name).get()).empty).toBe(true);
});

test('importing a file twice publishes its pool once', async () => {
  await runImporter();
  await runImporter();

  expect(await listPublishedPools()).toHaveLength(1);
});

test('publishes the credit of each source', async () => {
  await savePools([buildPool(), buildPool('osm-node-1')], 'Test City, CC0');

  await publishPoolCatalog();

  expect((await readCatalog()).credits).toEqual(
    expect.arrayContaining(['Test City, CC0', '© OpenStreetMap contributors, ODbL 1.0']),
  );
});

test('deletes the tiles that a new catalog replaces', async () => {
  await savePools([buildPool()]);
  await publishPoolCatalog();
  await savePools([buildPool()]);

  await publishPoolCatalog();

  const { tiles } = await readCatalog();
  expect(await firestore.collection('poolCatalog').listDocuments()).toHaveLength(tiles.length + 1);
});
