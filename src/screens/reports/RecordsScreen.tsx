import { useLocalSearchParams, useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { listRecordsBehind, type Behind } from '../../core/reports/records-behind';
import { useFormat } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

const EVENTS = { document: null, void: 'Voided', payment: 'Payment', refund: 'Refund' };

/** The records behind one figure of a report. */
export function RecordsScreen() {
  const { title, figure, ...behind } = useLocalSearchParams<
    Pick<Behind, keyof Behind> & { title: string; figure: string }
  >();
  const router = useRouter();
  const format = useFormat();
  return (
    <Screen title={title} subtitle={figure} scroll={false}>
      <List
        pages={usePages(listRecordsBehind, behind)}
        renderRow={({ id, name, event, number, date, cents, documentId }) => (
          <Row
            title={name}
            detail={[EVENTS[event], number, format.date(date)]}
            value={format.money(cents)}
            onPress={() => router.push(documentId ? `/document/${documentId}` : `/payment/${id}`)}
          />
        )}
        empty={
          <Empty icon={FileText} title="No records" hint="Nothing counts towards this figure." />
        }
      />
    </Screen>
  );
}
