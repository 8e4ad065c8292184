import type { Pool } from '@domain/pools';
import { publishPoolCatalog, savePools } from '../../scripts/pools/poolStore';

/** Fictional pools, in a city that the bundled list does not cover, to show pools that come from Firestore. */
const SAMPLE_POOLS: Pool[] = [
  {
    placeId: 'dev-otter-baths',
    name: 'Otter Baths (sample)',
    lat: 52.3664,
    lng: 4.8783,
    address: 'Voorbeeldgracht 12, Amsterdam',
  },
  {
    placeId: 'dev-little-fins',
    name: 'Little Fins Pool (sample)',
    lat: 52.3812,
    lng: 4.9121,
    address: 'Voorbeeldkade 3, Amsterdam',
  },
  {
    placeId: 'dev-park-lido',
    name: 'Park Lido (sample)',
    lat: 52.3571,
    lng: 4.9204,
    address: 'Voorbeeldpark 1, Amsterdam',
  },
  {
    placeId: 'dev-harbour-pool',
    name: 'Harbour Pool (sample)',
    lat: 52.3915,
    lng: 4.8716,
    address: 'Voorbeeldhaven 48, Amsterdam',
  },
];

export async function seedPools(): Promise<void> {
  await savePools(SAMPLE_POOLS, 'Fictional sample pools in Amsterdam');
  await publishPoolCatalog();
}
