import { useState } from 'react';
import type { OnProgress } from '../../core/billing/invoice-runs';
import type { Store } from '../../core/db/store';
import { useStore } from '../../hooks/app';
import { useDialog } from '../../ui/Dialog';
import { Progress } from '../../ui/Progress';

/** Runs a batch with a progress bar, and afterwards says what was left out and why. */
export function useInvoiceRun(doing: string) {
  const store = useStore();
  const dialog = useDialog();
  const [step, setStep] = useState<Parameters<OnProgress>[0]>();

  async function track(batch: (store: Store, onProgress: OnProgress) => Promise<string[]>) {
    const problems = await batch(store, setStep).finally(() => setStep(undefined));
    if (problems.length)
      await dialog.tell({ title: `${problems.length} left out`, message: problems.join('\n\n') });
  }

  const progress = step && (
    <Progress
      label={`${doing} ${step.done + 1} of ${step.total}`}
      fraction={step.done / step.total}
    />
  );
  return { track, progress };
}
