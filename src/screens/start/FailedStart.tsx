import { isDiskFull } from '../../core/base/faults';
import { Refusal } from '../../core/base/refusal';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { Failure, type FailureProps } from './Boundary';

interface FailedStartProps extends FailureProps {
  /** Starts again on an empty database, where the snapshots and Restore are offered. */
  setAside: () => Promise<void>;
}

export function FailedStart({ setAside, ...failure }: FailedStartProps) {
  const dialog = useDialog();
  const hasOtherRemedy = failure.error instanceof Refusal || isDiskFull(failure.error);

  async function restore() {
    const isSure = await dialog.confirm({
      title: 'Set these records aside?',
      message: 'They stay on this phone untouched. You then choose a snapshot or a backup to use.',
      action: 'Set aside and restore',
    });
    if (isSure) await setAside();
  }

  return (
    <Failure {...failure}>
      {!hasOtherRemedy && <Button kind="quiet" label="Restore" onPress={() => void restore()} />}
    </Failure>
  );
}
