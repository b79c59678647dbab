import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Banknote from 'lucide-react-native/icons/banknote';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Percent from 'lucide-react-native/icons/percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { readBackupStatus } from '../../core/backup/status';
import { rateLabel } from '../../core/settings/tax-rates';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import type { Glyph } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { recordTools } from '../records/RecordToolsButton';

interface Entry {
  label: string;
  icon: Glyph;
  path: string;
  detail?: string;
}

const entry = (label: string, icon: Glyph, page: string, detail: string): Entry => ({
  label,
  icon,
  detail,
  path: `/settings/${page}`,
});

export function SettingsScreen() {
  const router = useRouter();
  const { profile, rates, format } = useBusiness();
  const lastBackup = useRead(readBackupStatus)?.lastBackupAt;
  const taxes = rates.filter((rate) => !rate.retired).map((rate) => rateLabel(rate, format));
  const backedUp = lastBackup
    ? `Last made ${format.moment(lastBackup)}`
    : 'Keep a copy off this phone';

  const sections: Record<string, Entry[]> = {
    Business: [
      entry('Business profile', Store, 'profile?part=business', profile.name),
      entry('Getting paid', Banknote, 'profile?part=payment', 'Terms, bank details, payment link'),
      entry('Tax', Percent, 'tax', taxes.join(' · ') || 'None charged'),
      entry('Price list', List, 'prices', 'Your usual work and parts'),
      entry('Documents', FileText, 'profile?part=documents', 'Paper, colour, titles and terms'),
      entry('Numbering', Hash, 'profile?part=numbering', 'Prefixes and next numbers'),
    ],
    Records: recordTools('customer'),
    'Your data': [
      entry('Backup', HardDriveDownload, 'backup', backedUp),
      entry('Restore', ArchiveRestore, 'restore', 'From a backup or a snapshot'),
      entry('Import', FileInput, 'import', 'From a CSV or contacts file'),
      entry('Export', FileOutput, 'export', 'CSV for a spreadsheet'),
      entry('Privacy', ShieldCheck, 'privacy', 'Usage data and crash reports'),
    ],
  };
  return (
    <Screen title="Settings">
      {Object.entries(sections).map(([title, entries]) => (
        <Section key={title} title={title}>
          <Rows>
            {entries.map(({ label, path, ...row }) => (
              <Row key={label} {...row} title={label} onPress={() => router.push(path)} />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
