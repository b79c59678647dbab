import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** On a screen of several steps, makes Back return to the step before rather than leave. */
export function useStepBack(active: boolean, stepBack: () => void): void {
  useLeaveGuard(active, async () => {
    stepBack();
    return false;
  });
}
