import { useState } from 'react';
import type { OnProgress } from '../core/base/progress';
import type { Store } from '../core/db/store';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

/** Like `useAction`, for work that reports progress. The screen cannot be left while it runs. */
export function useLongAction() {
  const action = useAction();
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  useLeaveGuard(progress !== null, async () => false);

  // Thousands of files report in, and only whole percents are worth drawing.
  const onProgress: OnProgress = (label, exact) => {
    const fraction = Math.floor(exact * 100) / 100;
    setProgress((last) =>
      last?.label === label && last.fraction === fraction ? last : { label, fraction },
    );
  };

  const run = (work: (store: Store, onProgress: OnProgress) => Promise<unknown>) =>
    action.run((store) => work(store, onProgress).finally(() => setProgress(null)));

  return { run, progress, pending: action.pending };
}
