import { useLocalSearchParams, useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { listArchived, type RecordHead } from '../../core/records/archive';
import { asOwner } from '../../core/timeline/owner';
import { usePages } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { optionsFrom, Segments } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { NoneArchived } from './NoneArchived';
import { RECORD_KINDS, recordPath } from './record-routes';
import { useArchiving } from './useArchiving';

const KINDS = optionsFrom({ customer: 'Customers', lead: 'Leads', job: 'Jobs' });

export function ArchiveScreen() {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = KINDS.find(({ value }) => value === params.kind)?.value ?? 'customer';
  const router = useRouter();
  const dialog = useDialog();
  const { restore, remove } = useArchiving();

  function offer(record: RecordHead) {
    const owner = asOwner(record);
    dialog.menu(record.name, [
      {
        label: 'Open',
        icon: RECORD_KINDS[record.kind].icon,
        onPress: () => router.push(recordPath(owner)),
      },
      { label: 'Restore', icon: ArchiveRestore, onPress: () => restore(owner) },
      { label: 'Delete', icon: Trash, destructive: true, onPress: () => remove(owner) },
    ]);
  }

  return (
    <Screen title="Archived records" scroll={false}>
      <Toolbar>
        <Segments
          label="Kind of record"
          options={KINDS}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
        />
      </Toolbar>
      <List
        pages={usePages(listArchived, kind)}
        renderRow={(record) => (
          <Row
            title={record.name}
            detail={record.detail}
            badge={record.merged === 1 && <Badge label="Merged" />}
            onPress={() => offer(record)}
          />
        )}
        empty={<NoneArchived kind={kind} />}
      />
    </Screen>
  );
}
