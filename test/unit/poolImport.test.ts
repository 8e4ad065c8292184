import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readPoolFile, type PoolFileOptions } from '../../scripts/pools/readPoolFile';

const directory = mkdtempSync(path.join(tmpdir(), 'pool-import-'));
afterAll(() => rmSync(directory, { recursive: true }));

function importFile(fileName: string, content: string | Buffer, options: Partial<PoolFileOptions> = {}) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return readPoolFile(filePath, { encoding: 'utf-8', ...options });
}

function importCsv(content: string | Buffer, options?: Partial<PoolFileOptions>) {
  return importFile('pools.csv', content, options);
}

function importFeatures(...features: object[]) {
  const geometry = { type: 'Point', coordinates: [4.9, 52.3] };
  const collection = {
    type: 'FeatureCollection',
    features: features.map((feature) => ({ geometry, ...feature })),
  };
  return importFile('pools.geojson', JSON.stringify(collection));
}

describe('CSV', () => {
  test.each([
    ['commas', 'name,lat,lng\nLido,52.3,4.9'],
    ['semicolons and decimal commas', 'NOMBRE;LATITUD;LONGITUD\nLido;52,3;4,9'],
    ['tabs and Overpass column names', '@lat\t@lon\tname\n52.3\t4.9\tLido'],
    ['a byte order mark and CRLF', '\ufeffname,lat,lng\r\nLido,52.3,4.9\r\n'],
    ['a title and empty rows', 'Pools, 2027\n\nname,lat,lng\n,,\nLido,52.3,4.9\n\n'],
    ['X and Y columns', 'X,Y,Facility Name\n4.9,52.3,Lido'],
    ['projected X and Y beside degrees', 'name,x,y,latitude,longitude\nLido,121000,487000,52.3,4.9'],
    ['a WKT point', 'SHAPE,NAME\nPOINT (4.9 52.3),Lido'],
    ['a "lat, lng" column', 'nom;Geo Point\nLido;52.3, 4.9'],
  ])('reads a file with %s', (_title, content) => {
    expect(importCsv(content).pools).toMatchObject([{ name: 'Lido', lat: 52.3, lng: 4.9 }]);
  });

  test('reads the columns that the options name', () => {
    const options = { nameColumn: 'Bad', addressColumn: 'Weg,Nr', latColumn: 'N', lngColumn: 'O' };

    const { pools } = importCsv('Bad;Weg;Nr;N;O\n"Lido; Nord";Am See;3;52.3;4.9', options);

    expect(pools).toEqual([
      { placeId: expect.any(String), name: 'Lido; Nord', lat: 52.3, lng: 4.9, address: 'Am See 3' },
    ]);
  });

  const latin1Content = Buffer.from('name,lat,lng\nAlcántara,40.4,-3.6', 'latin1');

  test('decodes the encoding that the option names', () => {
    expect(importCsv(latin1Content, { encoding: 'iso-8859-1' }).pools).toMatchObject([{ name: 'Alcántara' }]);
  });

  test('asks for --encoding when the file is not UTF-8', () => {
    expect(() => importCsv(latin1Content)).toThrow('--encoding');
  });

  test.each([
    ['Baths,,4.9', 'row 3 ("Baths"): the latitude is empty'],
    ['Baths,north,4.9', 'row 3 ("Baths"): the latitude must be in decimal degrees, received "north"'],
    ['Baths,487000,121000', 'row 3 ("Baths"): latitude 487000 and longitude 121000 are out of range'],
    ['Baths,0,0', 'row 3 ("Baths"): latitude 0 and longitude 0 denote a missing position'],
    ['Baths,52,3,4,9', 'row 3: expected 3 fields, received 5'],
    ['"Baths,52.3,4.9', 'row 3: Quote Not Closed'],
  ])('names the row of %s', (row, message) => {
    expect(() => importCsv(`name,lat,lng\nLido,52.3,4.9\n${row}`)).toThrow(message);
  });

  test('lists the columns when none holds the name', () => {
    expect(() => importCsv('Bad,lat,lng\nLido,52.3,4.9')).toThrow(
      'pass --name-column. The columns are: Bad, lat, lng',
    );
  });

  test('gives a pool the same id wherever its row is', () => {
    const [pool] = importCsv('id,name,lat,lng\n1,Lido,52.3,4.9').pools;

    expect(importCsv('id,name,lat,lng\n1,Baths,51,4\n2,Lido,52.30,4.90').pools[1].placeId).toBe(pool.placeId);
  });

  test('keeps different pools that share a name', () => {
    expect(importCsv('name,lat,lng\nLido,52.3,4.9\nLido,51,4').pools).toHaveLength(2);
  });
});

describe('GeoJSON', () => {
  test('counts the private, unnamed and duplicate features that it skips', () => {
    const lido = { id: 'node/1', properties: { name: 'Lido' } };

    const result = importFeatures(
      lido,
      lido,
      { properties: { name: 'Garden', access: 'private' } },
      { properties: null },
    );

    expect(result).toMatchObject({
      pools: [{ name: 'Lido' }],
      privateCount: 1,
      unnamedCount: 1,
      duplicateCount: 1,
    });
  });

  test('takes only the id, name and address from OpenStreetMap tags', () => {
    const properties = {
      '@id': 'way/7',
      '@user': 'mapper',
      name: 'Lido',
      'addr:street': 'Kade',
      'addr:housenumber': 3,
      'addr:city': 'Amsterdam',
    };

    expect(importFeatures({ properties }).pools).toEqual([
      { placeId: 'osm-way-7', name: 'Lido', lat: 52.3, lng: 4.9, address: 'Kade 3, Amsterdam' },
    ]);
  });

  test('places a polygon at its centre', () => {
    const geometry = {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [4, 52],
            [6, 52],
            [6, 54],
            [4, 52],
          ],
        ],
      ],
    };

    expect(importFeatures({ geometry, properties: { name: 'Lido' } }).pools).toMatchObject([
      { lat: 53, lng: 5 },
    ]);
  });

  test('names a feature without a geometry', () => {
    expect(() => importFeatures({ geometry: null, properties: { name: 'Lido' } })).toThrow(
      'feature 1 ("Lido")',
    );
  });

  test('rejects JSON that is not a feature collection', () => {
    expect(() => importFile('pools.json', '[]')).toThrow('not a GeoJSON FeatureCollection');
  });

  test('counts an OpenStreetMap export without any name as unnamed', () => {
    expect(importFeatures({ id: 'node/1', properties: { leisure: 'swimming_pool' } }).unnamedCount).toBe(1);
  });

  test('reads an empty collection', () => {
    expect(importFeatures().pools).toEqual([]);
  });
});
