import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { confirmKept, createBackup, saveToFolder, type Backup } from '../../core/backup/backup';
import { sizeLabel } from '../../core/backup/space';
import { readBackupStatus } from '../../core/backup/status';
import { counted } from '../../core/base/format';
import { useDevice, useFormat } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { useAction } from '../../hooks/useAction';
import { useLongAction } from '../../hooks/useLongAction';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { Fact } from '../../ui/Row';
import { Screen, useGoBack } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { BookCard } from './BookCard';

export function BackupScreen() {
  const device = useDevice();
  const format = useFormat();
  const { usedFeature } = useMonitoring();
  const status = useRead(readBackupStatus);
  const { run, progress } = useLongAction();
  const [backup, setBackup] = useState<Backup>();
  if (backup) return <ReadyBackup backup={backup} />;

  const backUp = () =>
    run(async (_store, onProgress) => {
      usedFeature('backup');
      setBackup(await createBackup(device, onProgress));
    });
  return (
    <Screen
      title="Backup"
      footer={
        progress ? (
          <Progress {...progress} />
        ) : (
          <Button kind="main" label="Back up now" onPress={backUp} />
        )
      }
    >
      {status && (
        <Card>
          <Fact
            label="Last backup"
            value={status.lastBackupAt ? format.moment(status.lastBackupAt) : 'Never'}
          />
          <Fact
            label="Changed since"
            value={status.lastBackupAt && (status.changedSince ? 'Yes' : 'No')}
          />
        </Card>
      )}
      <Text ink="muted">
        This phone holds the only copy of your business. A backup is one file with every record,
        photo and attachment. Keep it somewhere else, such as a cloud drive or your computer.
      </Text>
    </Screen>
  );
}

function ReadyBackup({ backup }: { backup: Backup }) {
  const device = useDevice();
  const format = useFormat();
  const toast = useToast();
  const { run, pending } = useAction();
  const goBack = useGoBack();
  const [wasShared, setWasShared] = useState(false);
  const { createdAt, entries, missing } = backup.manifest;

  const share = () =>
    run(async () => {
      await device.share(backup.path, 'application/zip');
      setWasShared(true);
    });
  const confirm = () =>
    run(async (store) => {
      await store.write(confirmKept, backup);
      goBack();
    });
  const save = () =>
    run(async (store) => {
      if (await saveToFolder(device, store, backup)) toast({ message: 'Backup saved' });
    });
  const footer = wasShared ? (
    <>
      <Text variant="strong" align="center">
        Did the file arrive where you sent it?
      </Text>
      <Button label="No, try again" onPress={() => setWasShared(false)} />
      <Button kind="main" label="Yes, it arrived" onPress={confirm} busy={pending} />
    </>
  ) : (
    <>
      <Button icon={FolderDown} label="Save to a folder" onPress={save} disabled={pending} />
      <Button kind="main" icon={Share} label="Share" onPress={share} busy={pending} />
    </>
  );
  return (
    <Screen title="Backup ready" footer={footer}>
      <BookCard
        summary={backup.summary}
        caption={`${format.moment(createdAt)} · ${sizeLabel(backup.size)}`}
        files={entries.length - 1}
      />
      {missing.length > 0 && (
        <Banner
          tone="warning"
          message={`${counted(missing.length, 'attached file')} could not be found on this phone. Everything else is in the backup.`}
        />
      )}
      <Text ink="muted">
        The backup has passed its check. Now get it off this phone. It has no password, so put it
        where only you can open it.
      </Text>
    </Screen>
  );
}
