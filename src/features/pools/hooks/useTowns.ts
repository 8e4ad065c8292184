import { parseTowns, type IndexedTown } from '@domain/pools';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import townsAssetId from '../../../../assets/data/towns.tsv';

async function loadTowns(): Promise<IndexedTown[]> {
  const asset = await Asset.fromModule(townsAssetId).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  if (!response.ok) throw new Error(`Reading ${asset.uri} failed with status ${response.status}`);
  return parseTowns(await response.text());
}

export function useTowns(): UseQueryResult<IndexedTown[]> {
  return useQuery({
    queryKey: ['towns'],
    queryFn: loadTowns,
    staleTime: Infinity,
  });
}
