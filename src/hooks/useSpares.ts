import { useQuery } from '@tanstack/react-query';
import { readSpares } from '../core/backup/start';
import { useDevice } from './app';

/** The snapshots and damaged databases on this phone, or undefined until they are listed. */
export function useSpares() {
  const { files } = useDevice();
  const queryFn = () => readSpares(files);
  return useQuery({ queryKey: ['spares'], queryFn, staleTime: 0, throwOnError: true }).data;
}
