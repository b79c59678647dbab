import { useRef, useState } from 'react';
import { DAMAGED_RECORDS, isDamagedDatabase, isDiskFull } from '../core/base/faults';
import { Refusal } from '../core/base/refusal';
import type { Store } from '../core/db/store';
import { useDialog } from '../ui/Dialog';
import { useStore } from './app';
import { useMonitoring } from './monitoring';

export type Action = (store: Store) => Promise<unknown>;

function causeOf(error: unknown): string {
  if (isDiskFull(error)) return 'The phone’s storage is full.';
  return isDamagedDatabase(error) ? DAMAGED_RECORDS : 'Something went wrong.';
}

/**
 * Runs what a tap sets off. Further taps are ignored until it ends, a refusal is explained, and an
 * unexpected failure says whether anything was saved and offers to try again.
 */
export function useAction() {
  const store = useStore();
  const dialog = useDialog();
  const { report, usedFeature } = useMonitoring();
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  async function attempt(action: Action): Promise<void> {
    const outcome = { saved: false };
    const stopWatching = store.onCommit(() => (outcome.saved = true));
    try {
      await action(store);
      if (outcome.saved) usedFeature('save');
    } catch (error) {
      if (error instanceof Refusal)
        return await dialog.tell({ title: 'That can’t be done', message: error.message });
      report(error);
      const cause = causeOf(error);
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
