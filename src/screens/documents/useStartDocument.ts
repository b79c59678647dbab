import { useRouter } from 'expo-router';
import type { DraftStart } from '../../core/billing/editing';
import { useStore } from '../../hooks/app';

/** Opens the editor on a new draft. Its id is in the address, so a restart finds it again. */
export function useStartDocument() {
  const router = useRouter();
  const { newId } = useStore();
  return (start: Omit<DraftStart, 'id'>) =>
    router.push({ pathname: '/document/edit', params: { ...start, id: newId() } });
}
