import { useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { Snapshot } from '../../core/db/snapshots';
import { useFormat } from '../../hooks/app';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';

interface RecoveryProps {
  newest: Snapshot | undefined;
  onStartEmpty: () => void;
}

/** Takes the place of onboarding on a phone that has held records before. */
export function RecoveryScreen({ newest, onStartEmpty }: RecoveryProps) {
  const router = useRouter();
  const format = useFormat();
  const remedy = newest
    ? `This phone has a snapshot from ${format.moment(newest.takenAt)} to go back to.`
    : 'Restore them from your last backup file.';
  const footer = (
    <>
      <Button kind="main" label="Restore" onPress={() => router.push('/settings/restore')} />
      <Button kind="quiet" label="Start with no records" onPress={onStartEmpty} />
    </>
  );
  return (
    <Screen title="Recovery" place="first" footer={footer}>
      <Empty
        icon={LifeBuoy}
        title="Your records would not open"
        hint={`Nothing has been deleted. ${remedy}`}
      />
    </Screen>
  );
}
