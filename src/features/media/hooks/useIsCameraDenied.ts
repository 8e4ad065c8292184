import { useServices } from '@/services/services';
import { useQuery } from '@tanstack/react-query';

/** Checks again on foreground, which is when the user returns from the device settings. */
export function useIsCameraDenied(): boolean {
  const { mediaPicker } = useServices();
  const { data } = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: mediaPicker.isCameraDenied,
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  return data ?? false;
}
