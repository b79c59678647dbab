import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { listToChase } from '../../core/billing/chasing';
import { useBusiness } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { optionsFrom, Segments } from '../../ui/Choice';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { keyDate } from '../documents/DocumentRow';

const TYPES = optionsFrom({ invoice: 'Overdue invoices', quote: 'Unanswered quotes' });

export function ChasingScreen() {
  const { type = 'invoice' } = useLocalSearchParams<{ type?: 'invoice' | 'quote' }>();
  const router = useRouter();
  const { format, today } = useBusiness();
  return (
    <Screen title="Chasing" scroll={false}>
      <Toolbar>
        <Segments
          label="Type"
          options={TYPES}
          value={type}
          onChange={(value) => router.setParams({ type: value })}
        />
      </Toolbar>
      <List
        key={type}
        pages={usePages(listToChase, { type })}
        renderRow={(document) => (
          <Row
            title={document.addressee ?? ''}
            detail={[document.number, keyDate(document, format, today)]}
            value={format.money(document.balanceCents || document.totalCents)}
            badge={
              document.chasedOn ? (
                <Badge label={`Chased ${format.date(document.chasedOn)}`} />
              ) : (
                <Badge tone="warning" label="Not chased" />
              )
            }
            onPress={() => router.push(`/document/chase?id=${document.id}`)}
          />
        )}
        empty={
          <Empty
            icon={CircleCheck}
            title="Nothing to chase"
            hint={
              type === 'invoice' ? 'No invoice is past its due date.' : 'Every quote has an answer.'
            }
          />
        }
      />
    </Screen>
  );
}
