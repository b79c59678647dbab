import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { counted } from '../../core/base/format';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';
import { KINDS, type Incoming } from './kinds';
import { DuplicateRows, SkippedRows } from './row-lists';

interface ImportedProps {
  incoming: Incoming;
  saved: number;
  withDuplicates: boolean;
  onAnother: () => void;
}

export function Imported({ incoming, saved, withDuplicates, onAnother }: ImportedProps) {
  const router = useRouter();
  const { kind, fileName } = incoming;
  const footer = (
    <>
      <Button label="Import another file" onPress={onAnother} />
      <Button
        kind="main"
        label={`See ${kind}s`}
        onPress={() => router.dismissTo(KINDS[kind].href)}
      />
    </>
  );
  return (
    <Screen title="Import finished" subtitle={fileName} footer={footer}>
      <Empty
        icon={CircleCheck}
        title={`${counted(saved, kind)} imported`}
        hint="To undo this, open Restore in Settings and choose the snapshot from before the import."
      />
      {!withDuplicates && <DuplicateRows {...incoming} title="Duplicates left out" />}
      <SkippedRows {...incoming} />
    </Screen>
  );
}
