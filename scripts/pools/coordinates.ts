import type { Coordinates } from '@domain/pools';
import { PoolFileError } from './sourceRecord';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const WKT_POINT_PATTERN = /^POINT\s*\(\s*(\S+)\s+(\S+)\s*\)$/i;
const LAT_LNG_PATTERN = /^\(?([^,\s]+)\s*,\s*([^,\s)]+)\)?$/;

/** Degrees never reach 1,000, so a comma in `text` can only be a decimal separator. */
function parseDegrees(text: string, axisName: string): number {
  if (!text) throw new PoolFileError(`the ${axisName} is empty`);
  const decimalText = text.replace(',', '.').replace('−', '-').replace(/°$/, '');
  if (!DECIMAL_PATTERN.test(decimalText)) {
    throw new PoolFileError(`the ${axisName} must be in decimal degrees, received "${text}"`);
  }
  return Number(decimalText);
}

export function validateCoordinates({ lat, lng }: Coordinates): Coordinates {
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new PoolFileError(
      `latitude ${lat} and longitude ${lng} are out of range: use WGS 84 degrees, not projected coordinates`,
    );
  }
  if (lat === 0 && lng === 0) throw new PoolFileError('latitude 0 and longitude 0 denote a missing position');
  return { lat, lng };
}

export function parseCoordinates(latText = '', lngText = ''): Coordinates {
  return validateCoordinates({
    lat: parseDegrees(latText, 'latitude'),
    lng: parseDegrees(lngText, 'longitude'),
  });
}

export function parsePoint(text = ''): Coordinates {
  const wktMatch = WKT_POINT_PATTERN.exec(text);
  if (wktMatch) return parseCoordinates(wktMatch[2], wktMatch[1]);
  const pairMatch = LAT_LNG_PATTERN.exec(text);
  if (pairMatch) return parseCoordinates(pairMatch[1], pairMatch[2]);
  throw new PoolFileError(`the position must be "POINT (lng lat)" or "lat, lng", received "${text}"`);
}
