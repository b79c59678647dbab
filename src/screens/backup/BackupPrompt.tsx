import { useRouter } from 'expo-router';
import { readBackupStatus } from '../../core/backup/status';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';

/** Draws nothing until a week's changes have no backup. */
export function BackupPrompt() {
  const router = useRouter();
  const status = useRead(readBackupStatus);
  if (!status?.isDue) return null;
  return (
    <Banner
      message={`Your last ${status.daysAtRisk} days of work are only on this phone.`}
      action={{ label: 'Back up', onPress: () => router.push('/settings/backup') }}
    />
  );
}
