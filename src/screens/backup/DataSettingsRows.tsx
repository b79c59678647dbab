import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { readBackupStatus } from '../../core/backup/status';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';

export function DataSettingsRows() {
  const router = useRouter();
  const format = useFormat();
  const last = useRead(readBackupStatus)?.lastBackupAt;
  const open = (path: string) => () => router.push(`/settings/${path}`);
  return (
    <Section title="Your data">
      <Rows>
        <Row
          icon={HardDriveDownload}
          title="Backup"
          detail={last ? `Last made ${format.moment(last)}` : 'Keep a copy off this phone'}
          onPress={open('backup')}
        />
        <Row
          icon={ArchiveRestore}
          title="Restore"
          detail="From a backup or a snapshot"
          onPress={open('restore')}
        />
        <Row
          icon={FileInput}
          title="Import"
          detail="From a CSV or contacts file"
          onPress={open('import')}
        />
        <Row
          icon={FileOutput}
          title="Export"
          detail="CSV for a spreadsheet"
          onPress={open('export')}
        />
        <Row
          icon={ShieldCheck}
          title="Privacy"
          detail="Usage data and crash reports"
          onPress={open('privacy')}
        />
      </Rows>
    </Section>
  );
}
