import { restore } from '../../core/backup/restore';
import type { Staged } from '../../core/backup/staging';
import type { BookSummary } from '../../core/backup/summary';
import { counted } from '../../core/base/format';
import { useDevice, useFormat } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { useLongAction } from '../../hooks/useLongAction';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useStepBack } from '../shared/useStepBack';
import { BookCard } from './BookCard';

export interface Proposal {
  staged: Staged;
  live: BookSummary | 'damaged';
}

interface ConfirmRestoreProps extends Proposal {
  onRestored: (outcome: { knowsNumbers: boolean }) => void;
  onCancel: () => void;
}

export function ConfirmRestore({ staged, live, onRestored, onCancel }: ConfirmRestoreProps) {
  const device = useDevice();
  const format = useFormat();
  const { usedFeature } = useMonitoring();
  const { run, progress } = useLongAction();
  useStepBack(progress === null, onCancel);
  const replaces = live !== 'damaged' && live.business !== null;

  const confirm = () =>
    run(async (store, onProgress) => {
      usedFeature('restore');
      onRestored(await restore(device, store, staged, onProgress));
    });
  const answers = (
    <>
      <Button kind="main" label={replaces ? 'Replace and restore' : 'Restore'} onPress={confirm} />
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <Screen
      title={`Restore this ${staged.kind}?`}
      footer={progress ? <Progress {...progress} /> : answers}
    >
      <Section title="It holds">
        <BookCard
          summary={staged.summary}
          caption={format.moment(staged.madeAt)}
          files={staged.files.length}
        />
      </Section>
      {staged.missingFiles > 0 && (
        <Banner
          tone="warning"
          message={`${counted(staged.missingFiles, 'attached file')} had already gone missing when it was made.`}
        />
      )}
      {replaces && (
        <>
          <Section title="It replaces">
            <BookCard summary={live} caption="On this phone now" />
          </Section>
          <Text ink="muted">
            A snapshot of what is here now is taken first, so you can undo this from Restore.
          </Text>
        </>
      )}
      {live === 'damaged' && (
        <Banner message="The records now on this phone are damaged. They will be set aside, not deleted." />
      )}
    </Screen>
  );
}
