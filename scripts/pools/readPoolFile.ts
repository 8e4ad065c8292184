import { readFileSync } from 'node:fs';
import type { ColumnOptions } from './columns';
import { extractPools, type PoolExtraction } from './extractPools';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import { PoolFileError } from './sourceRecord';

export interface PoolFileOptions extends ColumnOptions {
  encoding: string;
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new PoolFileError(
      `The file cannot be decoded as "${encoding}": pass its --encoding, such as iso-8859-1, windows-1252 or utf-16le`,
    );
  }
}

export function readPoolFile(filePath: string, options: PoolFileOptions): PoolExtraction {
  const text = decodeText(readFileSync(filePath), options.encoding);
  const readTable = /\.(geo)?json$/i.test(filePath) ? readGeoJson : readCsv;
  return extractPools(readTable(text, options), options);
}
