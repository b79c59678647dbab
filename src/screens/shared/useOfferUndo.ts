import { useAction, type Action } from '../../hooks/useAction';
import { useToast } from '../../ui/Toast';

/** Says what was just done, with the way to take it back. */
export function useOfferUndo() {
  const toast = useToast();
  const { run } = useAction();
  return (message: string, undo: Action) =>
    toast({ message, action: { label: 'Undo', onPress: () => run(undo) } });
}
