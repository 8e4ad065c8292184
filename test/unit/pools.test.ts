import { findNearestPools, parseTowns, searchTowns, type Pool, type PoolSource } from '@domain/pools';
import fc from 'fast-check';
import { getDistance } from 'geolib';
import { readFileSync } from 'node:fs';
import bundledCities from '../../content/pools.json';
import { buildTiles, computeTileBounds } from '../../scripts/pools/buildTiles';
import { buildPoolGrid } from '../support/poolBuilders';

const towns = parseTowns(readFileSync('assets/data/towns.tsv', 'utf8'));

function createSource(pools: Pool[], bundledPools: Pool[] = []): PoolSource {
  const tiles = buildTiles(pools);
  return {
    bundledPools,
    tiles: tiles.map(computeTileBounds),
    readTilePools: jest.fn((tileId) => tiles.find((tile) => tile.id === tileId)?.pools ?? []),
  };
}

describe('findNearestPools', () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.integer({ min: -8900, max: 8900 }).map((value) => value / 100),
    lng: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
  });

  test('finds the same distances as a full scan, anywhere on Earth', () => {
    const positionsArbitrary = fc.array(coordinatesArbitrary, { maxLength: 600, size: 'max' });

    fc.assert(
      fc.property(coordinatesArbitrary, positionsArbitrary, (origin, positions) => {
        const pools = positions.map((position, index) => ({
          ...position,
          placeId: `${index}`,
          name: '',
          address: '',
        }));
        const expectedDistances = pools
          .map((pool) => getDistance(origin, pool))
          .sort((a, b) => a - b)
          .slice(0, 25);

        const nearestPools = findNearestPools(origin, 25, createSource(pools));

        expect(nearestPools.map((pool) => pool.distanceMeters)).toEqual(expectedDistances);
      }),
    );
  });

  test('reads at most 9 of the 128 tiles of 10,000 pools', () => {
    const source = createSource(buildPoolGrid(10_000, { lat: 52, lng: 4 }));

    findNearestPools({ lat: 52.5, lng: 4.75 }, 25, source);

    expect(jest.mocked(source.readTilePools).mock.calls.length).toBeLessThanOrEqual(9);
  });

  test('replaces a bundled pool with the imported pool of the same id', () => {
    const [pool] = buildPoolGrid(1, { lat: 52, lng: 4 });

    const nearestPools = findNearestPools(pool, 25, createSource([{ ...pool, name: 'Renamed' }], [pool]));

    expect(nearestPools).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe('bundled pools', () => {
  const pools = bundledCities.flatMap((city) => city.pools);

  test('hold at least 40 distinct pools in 6 cities', () => {
    expect(new Set(pools.map((pool) => pool.placeId)).size).toBeGreaterThanOrEqual(40);
    expect(bundledCities.length).toBeGreaterThanOrEqual(6);
  });

  test.each(bundledCities)('lie within 30 km of $city', ({ city, pools: cityPools }) => {
    const [town] = searchTowns(towns, city, 1);

    expect(Math.max(...cityPools.map((pool) => getDistance(town, pool)))).toBeLessThan(30_000);
  });
});

describe('searchTowns', () => {
  test.each([
    ['KOLN', 'Köln'],
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['hague', 'The Hague'],
    ['st louis', 'St. Louis'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['  new york ', 'New York City'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(searchTowns(towns, query, 1)[0].name).toBe(expectedName);
  });

  test('ranks towns of the same name by population', () => {
    expect(searchTowns(towns, 'london', 8).filter((town) => town.name === 'London')).toMatchObject([
      { region: 'United Kingdom' },
      { region: 'Canada' },
    ]);
  });

  test('includes a small town that matches exactly', () => {
    expect(searchTowns(towns, 'ely', 1).map((town) => town.name)).toEqual(['Elyria', 'Ely']);
  });

  test('narrows the region by the text after a comma', () => {
    expect(searchTowns(towns, 'london, can', 8)).toMatchObject([{ region: 'Canada' }]);
  });

  test('finds nothing for punctuation alone', () => {
    expect(searchTowns(towns, ' - ', 8)).toEqual([]);
  });
});
