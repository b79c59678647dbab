import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import type { RecordKind } from '../../core/timeline/owner';
import { IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';

/** The ways to keep records tidy, for Settings and for the menus above the lists. */
export const recordTools = (kind: RecordKind) => [
  { label: 'Campaigns', icon: Megaphone, path: '/campaigns' },
  { label: 'Tags', icon: Tag, path: '/tags' },
  { label: 'Find duplicates', icon: Merge, path: '/duplicates' },
  { label: 'Archived records', icon: Archive, path: `/settings/archive?kind=${kind}` },
];

export function RecordToolsButton({ kind }: { kind: RecordKind }) {
  const router = useRouter();
  const dialog = useDialog();
  const tools = recordTools(kind).map((tool) => ({
    ...tool,
    onPress: () => router.push(tool.path),
  }));
  return (
    <IconButton label="Organise" icon={Ellipsis} onPress={() => dialog.menu('Organise', tools)} />
  );
}
