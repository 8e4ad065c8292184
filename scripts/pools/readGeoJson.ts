import type { Coordinates } from '@domain/pools';
import { getCenterOfBounds } from 'geolib';
import * as z from 'zod';
import { createFields, requireColumn, type ColumnOptions } from './columns';
import { parseCoordinates, validateCoordinates } from './coordinates';
import { PoolFileError, type SourceRecord, type SourceTable } from './sourceRecord';

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
const collectionSchema = z.object({ features: z.array(featureSchema) });

const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const lineSchema = z.array(positionSchema).min(1);
/** Reduces a point, line, polygon or multi-part geometry to the list of its positions. */
const geometrySchema = z.object({
  coordinates: z.union([
    positionSchema.transform((position) => [position]),
    lineSchema,
    z.array(lineSchema).transform((lines) => lines.flat()),
    z.array(z.array(lineSchema)).transform((polygons) => polygons.flat(2)),
  ]),
});

type Feature = z.infer<typeof featureSchema>;

function parseFeatures(text: string): Feature[] {
  try {
    return collectionSchema.parse(JSON.parse(text)).features;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new PoolFileError(`The file is not a GeoJSON FeatureCollection: ${reason}`);
  }
}

function readGeometryCenter(geometry: unknown): Coordinates {
  const positions = geometrySchema.safeParse(geometry).data?.coordinates ?? [];
  const points = positions.map(([lng, lat]) => validateCoordinates({ lat, lng }));
  const [firstPoint] = points;
  if (!firstPoint) {
    throw new PoolFileError(
      `the geometry must have numeric coordinates, received ${JSON.stringify(geometry ?? null).slice(0, 80)}`,
    );
  }
  if (points.length === 1) return firstPoint;
  const { latitude, longitude } = getCenterOfBounds(points);
  return { lat: latitude, lng: longitude };
}

function listScalarProperties({ id, properties }: Feature): [string, string][] {
  return [['id', id] as const, ...Object.entries(properties ?? {})].flatMap(([key, value]) =>
    typeof value === 'string' || typeof value === 'number' ? [[key, String(value)]] : [],
  );
}

export function readGeoJson(text: string, { latColumn, lngColumn }: ColumnOptions): SourceTable {
  const features = parseFeatures(text);
  const columnNames = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  const coordinateColumns = (latColumn ?? lngColumn) && {
    lat: requireColumn(columnNames, '--lat-column', latColumn),
    lng: requireColumn(columnNames, '--lng-column', lngColumn),
  };

  const records = features.map((feature, index): SourceRecord => {
    const fields = createFields(listScalarProperties(feature));
    const readCoordinates = (): Coordinates =>
      coordinateColumns
        ? parseCoordinates(fields.get(coordinateColumns.lat), fields.get(coordinateColumns.lng))
        : readGeometryCenter(feature.geometry);
    return { label: `feature ${index + 1}`, fields, readCoordinates };
  });
  return { columnNames, records };
}
