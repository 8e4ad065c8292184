import { createSearchKey, type Coordinates, type Pool } from '@domain/pools';
import { createHash } from 'node:crypto';
import { createAddressReader, NAME_COLUMNS, requireColumn, type ColumnOptions } from './columns';
import { PoolFileError, type SourceRecord, type SourceTable } from './sourceRecord';

const PRIVATE_ACCESS_VALUES = ['private', 'no'];
const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;
const MAX_TEXT_LENGTH = 300;
const MAX_LISTED_ERROR_COUNT = 20;

export const OSM_PLACE_ID_PREFIX = 'osm-';

export interface PoolExtraction {
  pools: Pool[];
  privateCount: number;
  unnamedCount: number;
  duplicateCount: number;
}

function readOsmId({ fields }: SourceRecord): string | undefined {
  return [fields.get('id') ?? '', `${fields.get('type')}/${fields.get('id')}`].find((id) =>
    OSM_ID_PATTERN.test(id),
  );
}

/** An OpenStreetMap id survives a correction. Other ids are unique only within one file, so they are not used. */
function createPlaceId(record: SourceRecord, name: string, { lat, lng }: Coordinates): string {
  const osmId = readOsmId(record);
  if (osmId) return OSM_PLACE_ID_PREFIX + osmId.replace('/', '-');
  const identity = [createSearchKey(name), lat.toFixed(4), lng.toFixed(4)].join('|');
  return createHash('sha256').update(identity).digest('hex').slice(0, 16);
}

function createPool(record: SourceRecord, name: string, address: string): Pool {
  const length = Math.max(name.length, address.length);
  if (length > MAX_TEXT_LENGTH) {
    throw new PoolFileError(
      `name and address may have ${MAX_TEXT_LENGTH} characters each, received ${length}`,
    );
  }
  const coordinates = record.readCoordinates();
  return { placeId: createPlaceId(record, name, coordinates), name, ...coordinates, address };
}

function createErrorReport(errorMessages: string[]): PoolFileError {
  const listedMessages = errorMessages.slice(0, MAX_LISTED_ERROR_COUNT);
  return new PoolFileError([`Invalid records: ${errorMessages.length}`, ...listedMessages].join('\n  '));
}

/** Returns the distinct public pools that have a name. Throws if one of them is invalid. */
export function extractPools({ columnNames, records }: SourceTable, options: ColumnOptions): PoolExtraction {
  // An OpenStreetMap export has no `name` column when none of its pools has a name.
  const canLackNames = !options.nameColumn && records.every((record) => readOsmId(record));
  const nameColumn = canLackNames
    ? 'name'
    : requireColumn(columnNames, '--name-column', options.nameColumn, NAME_COLUMNS);
  const readAddress = createAddressReader(columnNames, options);

  const publicRecords = records.filter(
    ({ fields }) => !PRIVATE_ACCESS_VALUES.includes(fields.get('access')?.toLowerCase() ?? ''),
  );
  const poolsById = new Map<string, Pool>();
  const errorMessages: string[] = [];
  let unnamedCount = 0;

  for (const record of publicRecords) {
    const name = record.fields.get(nameColumn);
    if (!name) {
      unnamedCount++;
      continue;
    }
    try {
      const pool = createPool(record, name, readAddress(record.fields));
      poolsById.set(pool.placeId, pool);
    } catch (error) {
      if (!(error instanceof PoolFileError)) throw error;
      errorMessages.push(`${record.label} ("${name.slice(0, 60)}"): ${error.message}`);
    }
  }
  if (errorMessages.length > 0) throw createErrorReport(errorMessages);

  return {
    pools: [...poolsById.values()],
    privateCount: records.length - publicRecords.length,
    unnamedCount,
    duplicateCount: publicRecords.length - unnamedCount - poolsById.size,
  };
}
