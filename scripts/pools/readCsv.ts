import type { Coordinates } from '@domain/pools';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  createFields,
  findColumn,
  LAT_COLUMNS,
  LNG_COLUMNS,
  NAME_COLUMNS,
  POINT_COLUMNS,
  requireColumn,
  type ColumnOptions,
} from './columns';
import { parseCoordinates, parsePoint } from './coordinates';
import { PoolFileError, type SourceRecord, type SourceTable } from './sourceRecord';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

type CoordinatesReader = (fields: Map<string, string>) => Coordinates;

function parseRows(text: string, options: Options): string[][] {
  try {
    return parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ...options,
    });
  } catch (error) {
    if (error instanceof CsvError)
      throw new PoolFileError(`row ${Number(error.records) + 1}: ${error.message}`);
    throw error;
  }
}

function scoreHeader({ columnNames }: Header, options: ColumnOptions): number {
  const matchCount = [
    findColumn(columnNames, options.nameColumn, NAME_COLUMNS),
    findColumn(columnNames, options.latColumn, [...LAT_COLUMNS, ...POINT_COLUMNS]),
    findColumn(columnNames, options.lngColumn, [...LNG_COLUMNS, ...POINT_COLUMNS]),
  ].filter(Boolean).length;
  // Among equal matches the widest row wins, so that an error can list the real columns.
  return matchCount + Math.min(columnNames.filter(Boolean).length, 3) / 4;
}

/** Finds the delimiter and the header row, which title rows may precede, by the columns that they yield. */
function findHeader(text: string, options: ColumnOptions): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text, { delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true }).map(
      (columnNames, rowIndex) => ({ delimiter, rowIndex, columnNames }),
    ),
  );
  const [header] = candidates.sort(
    (first, second) => scoreHeader(second, options) - scoreHeader(first, options),
  );
  if (!header) throw new PoolFileError('The file has no header row');
  return header;
}

function createCoordinatesReader(columnNames: string[], options: ColumnOptions): CoordinatesReader {
  const pointColumn = findColumn(columnNames, undefined, POINT_COLUMNS);
  const hasLatColumn = findColumn(columnNames, undefined, LAT_COLUMNS) !== undefined;
  if (pointColumn && !hasLatColumn && !options.latColumn && !options.lngColumn) {
    return (fields) => parsePoint(fields.get(pointColumn));
  }
  const latColumn = requireColumn(columnNames, '--lat-column', options.latColumn, LAT_COLUMNS);
  const lngColumn = requireColumn(columnNames, '--lng-column', options.lngColumn, LNG_COLUMNS);
  return (fields) => parseCoordinates(fields.get(latColumn), fields.get(lngColumn));
}

export function readCsv(text: string, options: ColumnOptions): SourceTable {
  const { delimiter, rowIndex: headerRowIndex, columnNames } = findHeader(text, options);
  const readCoordinates = createCoordinatesReader(columnNames, options);

  const records = parseRows(text, { delimiter }).flatMap((values, rowIndex): SourceRecord[] => {
    const filledLength = values.findLastIndex((value) => value.trim()) + 1;
    if (rowIndex <= headerRowIndex || filledLength === 0) return [];

    const label = `row ${rowIndex + 1}`;
    if (filledLength > columnNames.length) {
      throw new PoolFileError(
        `${label}: expected ${columnNames.length} fields, received ${filledLength}. Quote values that contain "${delimiter}"`,
      );
    }
    const fields = createFields(columnNames.map((columnName, index) => [columnName, values[index] ?? '']));
    return [{ label, fields, readCoordinates: () => readCoordinates(fields) }];
  });
  return { columnNames, records };
}
