import { summarizeLive } from '../../core/backup/restore';
import { stageBackup, stageSnapshot, type Staged } from '../../core/backup/staging';
import { shareSetAside } from '../../core/backup/start';
import type { OnProgress } from '../../core/base/progress';
import type { Snapshot } from '../../core/db/snapshots';
import { useDevice, useFormat } from '../../hooks/app';
import { useLongAction } from '../../hooks/useLongAction';
import { useSpares } from '../../hooks/useSpares';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { Proposal } from './ConfirmRestore';

const REASONS: Record<Snapshot['reason'], string> = {
  daily: 'Daily',
  migration: 'Before an app update',
  import: 'Before an import',
  restore: 'Before a restore',
};

export function ChooseSource({ onStaged }: { onStaged: (proposal: Proposal) => void }) {
  const device = useDevice();
  const format = useFormat();
  const { snapshots = [], setAside = [] } = useSpares() ?? {};
  const { run, progress } = useLongAction();

  const propose = (stage: (onProgress: OnProgress) => Promise<Staged | null>) =>
    run(async (store, onProgress) => {
      const staged = await stage(onProgress);
      if (staged) onStaged({ staged, live: await summarizeLive(store) });
    });
  const pickFile = () =>
    propose(async (onProgress) => {
      const picked = await device.pickers.file();
      return picked && stageBackup(device, picked.uri, onProgress);
    });

  return (
    <Screen
      title="Restore"
      footer={
        progress ? (
          <Progress {...progress} />
        ) : (
          <Button kind="main" label="Choose a backup file" onPress={pickFile} />
        )
      }
    >
      <Text ink="muted">
        Bring back your records from a backup file{snapshots.length > 0 && ' or a snapshot'}. You
        see what it holds before anything changes.
      </Text>
      {snapshots.length > 0 && (
        <Section title="Snapshots on this phone">
          <Rows>
            {snapshots.map((snapshot) => (
              <Row
                key={snapshot.path}
                title={format.moment(snapshot.takenAt)}
                detail={REASONS[snapshot.reason]}
                onPress={() => propose((onProgress) => stageSnapshot(device, snapshot, onProgress))}
              />
            ))}
          </Rows>
        </Section>
      )}
      {setAside.length > 0 && (
        <Section title="Records that would not open">
          <Rows>
            {setAside.map(({ folder, at }) => (
              <Row
                key={folder}
                title={`Set aside ${format.moment(at)}`}
                detail="Share them with someone who can repair them"
                onPress={() => run(() => shareSetAside(device, folder))}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
