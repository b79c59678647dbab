import { useQuery } from '@tanstack/react-query';
import { useDevice } from './app';

/** An address for showing a stored file. Stored files never change, so it is cached. */
export function useStoredUri(path: string): string | undefined {
  const { files } = useDevice();
  return useQuery({ queryKey: ['file', path], queryFn: () => files.displayUri(path) }).data;
}
