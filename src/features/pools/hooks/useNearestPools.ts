import type { Coordinates, PoolWithDistance } from '@domain/pools';
import { useSession } from '@/services/session';
import { useLocalQuery } from '@/services/store';
import { poolCatalogCollection, readNearestPools } from '../poolCatalog';

const NEAREST_POOL_COUNT = 25;

export function useNearestPools({ lat, lng }: Coordinates): PoolWithDistance[] {
  const session = useSession();
  return useLocalQuery(poolCatalogCollection.name, ['nearest', lat, lng], () =>
    readNearestPools(session, { lat, lng }, NEAREST_POOL_COUNT),
  );
}
