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

/** Says what went wrong, and gives whether to try again. */
type Explain = (error: unknown, wasSaved: boolean) => Promise<boolean | void>;

/** Gives whether the action finished and saved something. */
async function attempt(store: Store, action: Action, explain: Explain): Promise<boolean> {
  const outcome = { saved: false };
  const stopWatching = store.onCommit(() => (outcome.saved = true));
  try {
    await action(store);
    return outcome.saved;
  } catch (error) {
    return (await explain(error, outcome.saved)) ? await attempt(store, action, explain) : false;
  } finally {
    stopWatching();
  }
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

  const explain: Explain = (error, wasSaved) => {
    if (error instanceof Refusal)
      return dialog.tell({ title: 'That can’t be done', message: error.message });
    report(error);
    const cause = causeOf(error);
    if (wasSaved) {
      return dialog.tell({
        title: 'That didn’t finish',
        message: `${cause} What was already saved is safe.`,
      });
    }
    return dialog.confirm({
      title: 'That didn’t work',
      message: `${cause} Nothing was saved.`,
      action: 'Retry',
    });
  };

  function run(action: Action): void {
    if (running.current) return;
    running.current = true;
    setPending(true);
    void attempt(store, action, explain)
      .then((saved) => saved && usedFeature('save'))
      .finally(() => {
        running.current = false;
        setPending(false);
      });
  }

  return { run, pending };
}
