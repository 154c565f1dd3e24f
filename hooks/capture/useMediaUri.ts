import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../contexts/ServicesContext';
import { queryKeys } from '../../services/queryKeys';

/** Returns undefined while loading, and null if the file is absent or cannot be read. */
export function useMediaUri(fileName: string): string | null | undefined {
  const { mediaFiles } = useDevice();
  return useQuery({
    queryKey: queryKeys.mediaUri(fileName),
    queryFn: () => mediaFiles.getUri(fileName).catch(() => null),
    gcTime: 0,
  }).data;
}
