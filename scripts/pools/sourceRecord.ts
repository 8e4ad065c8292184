import type { Coordinates } from '@domain/pools';

/** One CSV row or GeoJSON feature. */
export interface SourceRecord {
  /** Identifies the record in an error message, such as "row 12". */
  label: string;
  /** The non-empty values by normalised column name. */
  fields: Map<string, string>;
  /** Throws a PoolFileError when the record has no valid position. */
  readCoordinates: () => Coordinates;
}

export interface SourceTable {
  columnNames: string[];
  records: SourceRecord[];
}

/** A fault in the file or the options, which the operator can correct. */
export class PoolFileError extends Error {}
