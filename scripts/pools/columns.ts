import { createSearchKey } from '@domain/pools';
import { PoolFileError } from './sourceRecord';

export interface ColumnOptions {
  nameColumn?: string;
  /** One column, or several separated by commas. */
  addressColumn?: string;
  latColumn?: string;
  lngColumn?: string;
}

// Each list holds normalised column names in order of preference.
export const NAME_COLUMNS = splitWords(`
  name poolname facilityname amenityname sitename nomcomplet nom nombre nome naam bezeichnung denominazione
  libelle title`);
export const LAT_COLUMNS = splitWords('lat latitude latitud latitudine breitengrad breite y');
export const LNG_COLUMNS = splitWords('lng lon long longitude longitud longitudine langengrad lange x');
/** Columns that hold both coordinates, as "POINT (lng lat)" or as "lat, lng". */
export const POINT_COLUMNS = splitWords('geopoint2d geopoint latlng latlon shape wkt thegeom geom geometry');

const ADDRESS_COLUMNS = splitWords(`
  address fulladdress streetaddress addrfull adresse direccion indirizzo adres anschrift endereco`);
const STREET_COLUMN_GROUPS = [
  ['addrstreet', 'addrhousenumber'],
  ['clasevial', 'nombrevia', 'num'],
  ['strasse', 'hausnummer'],
  ['street', 'housenumber'],
];
const CITY_COLUMNS = splitWords('addrcity city town localidad commune ville ort comune');

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Makes "Pool Name", "POOL_NAME" and "pool-name" equal, and likewise "@lat" and "lat". */
function normalizeColumnName(columnName: string): string {
  return createSearchKey(columnName).replace(/[ @:]/g, '');
}

/** Indexes the non-empty values by normalised column name, with their whitespace collapsed. */
export function createFields(entries: [columnName: string, value: string][]): Map<string, string> {
  const fields = new Map<string, string>();
  for (const [columnName, value] of entries) {
    const column = normalizeColumnName(columnName);
    const text = value
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text && !fields.has(column)) fields.set(column, text);
  }
  return fields;
}

export function findColumn(
  columnNames: string[],
  optionValue: string | undefined,
  knownColumns: string[],
): string | undefined {
  const availableColumns = columnNames.map(normalizeColumnName);
  const candidates = optionValue === undefined ? knownColumns : [normalizeColumnName(optionValue)];
  return candidates.find((candidate) => availableColumns.includes(candidate));
}

export function requireColumn(
  columnNames: string[],
  optionName: string,
  optionValue: string | undefined,
  knownColumns: string[] = [],
): string {
  const column = findColumn(columnNames, optionValue, knownColumns);
  if (column) return column;
  const problem =
    optionValue === undefined
      ? `No known column name matches: pass ${optionName}`
      : `${optionName} "${optionValue}" matches no column`;
  throw new PoolFileError(`${problem}. The columns are: ${columnNames.join(', ')}`);
}

type AddressReader = (fields: Map<string, string>) => string;

function joinValues(fields: Map<string, string>, columns: string[]): string {
  return columns.flatMap((column) => fields.get(column) ?? []).join(' ');
}

function readKnownAddress(fields: Map<string, string>): string {
  const street = [...ADDRESS_COLUMNS.map((column) => [column]), ...STREET_COLUMN_GROUPS]
    .map((columns) => joinValues(fields, columns))
    .find(Boolean);
  const city = CITY_COLUMNS.map((column) => fields.get(column)).find(Boolean);
  if (!street || !city) return street ?? city ?? '';
  return street.endsWith(city) ? street : `${street}, ${city}`;
}

export function createAddressReader(columnNames: string[], { addressColumn }: ColumnOptions): AddressReader {
  if (addressColumn === undefined) return readKnownAddress;
  const columns = addressColumn
    .split(',')
    .map((name) => requireColumn(columnNames, '--address-column', name));
  return (fields) => joinValues(fields, columns);
}
