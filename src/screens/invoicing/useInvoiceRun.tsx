import { useState } from 'react';
import type { OnRunProgress } from '../../core/billing/invoice-runs';
import type { Store } from '../../core/db/store';
import { useStore } from '../../hooks/app';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDialog } from '../../ui/Dialog';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';

export type TrackRun = ReturnType<typeof useInvoiceRun>['track'];

/**
 * Runs a batch, and afterwards says what was left out and why. `working` takes the screen's place
 * meanwhile, since a list left in view would be read again after every invoice.
 */
export function useInvoiceRun(doing: string) {
  const store = useStore();
  const dialog = useDialog();
  const [step, setStep] = useState<Parameters<OnRunProgress>[0]>();

  const liftGuard = useLeaveGuard(step !== undefined, async () => false);

  async function track(batch: (store: Store, onProgress: OnRunProgress) => Promise<string[]>) {
    const problems = await batch(store, setStep).finally(() => setStep(undefined));
    liftGuard();
    if (problems.length)
      await dialog.tell({ title: `${problems.length} left out`, message: problems.join('\n\n') });
  }

  const working = step && (
    <Screen title={`${doing} invoices`} place="first">
      <Progress
        label={`${doing} ${step.done + 1} of ${step.total}`}
        fraction={step.done / step.total}
      />
    </Screen>
  );
  return { track, working };
}
