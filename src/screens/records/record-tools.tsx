import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import type { RecordKind } from '../../core/timeline/owner';
import { IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';

/** The ways to keep records tidy, for Settings and for the menus above the lists. */
function useRecordTools(kind: RecordKind = 'customer') {
  const router = useRouter();
  return [
    { label: 'Campaigns', icon: Megaphone, path: '/campaigns' },
    { label: 'Tags', icon: Tag, path: '/tags' },
    { label: 'Find duplicates', icon: Merge, path: '/duplicates' },
    { label: 'Archived records', icon: Archive, path: `/settings/archive?kind=${kind}` },
  ].map(({ path, ...tool }) => ({ ...tool, onPress: () => router.push(path) }));
}

export function RecordToolsButton({ kind }: { kind: RecordKind }) {
  const dialog = useDialog();
  const tools = useRecordTools(kind);
  return (
    <IconButton label="Organise" icon={Ellipsis} onPress={() => dialog.menu('Organise', tools)} />
  );
}

export function RecordSettingsRows() {
  return (
    <Section title="Records">
      <Rows>
        {useRecordTools().map(({ label, ...tool }) => (
          <Row key={label} title={label} {...tool} />
        ))}
      </Rows>
    </Section>
  );
}
