import { useRef, useState } from 'react';
import { Refusal } from '../core/base/refusal';
import type { Store } from '../core/db/store';
import { useDialog } from '../ui/Dialog';
import { useStore } from './app';

export type Action = (store: Store) => Promise<unknown>;

const isDiskFull = (error: unknown) => /disk is full|no space|ENOSPC/i.test(String(error));

/**
 * Runs what a tap sets off. Further taps are ignored until it ends, a refusal is explained, and an
 * unexpected failure says whether anything was saved and offers to try again.
 */
export function useAction() {
  const store = useStore();
  const dialog = useDialog();
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  async function attempt(action: Action): Promise<void> {
    const outcome = { saved: false };
    const stopWatching = store.onCommit(() => (outcome.saved = true));
    try {
      await action(store);
    } catch (error) {
      if (error instanceof Refusal)
        return await dialog.tell({ title: 'That can’t be done', message: error.message });
      const cause = isDiskFull(error) ? 'The phone’s storage is full.' : 'Something went wrong.';
      if (outcome.saved) {
        return await dialog.tell({
          title: 'That didn’t finish',
          message: `${cause} What was already saved is safe.`,
        });
      }
      const question = {
        title: 'That didn’t work',
        message: `${cause} Nothing was saved.`,
        action: 'Retry',
      };
      if (await dialog.confirm(question)) await attempt(action);
    } finally {
      stopWatching();
    }
  }

  function run(action: Action): void {
    if (running.current) return;
    running.current = true;
    setPending(true);
    void attempt(action).finally(() => {
      running.current = false;
      setPending(false);
    });
  }

  return { run, pending };
}
