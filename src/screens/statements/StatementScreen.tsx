import { useLocalSearchParams, useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { statementPeriods } from '../../core/base/periods';
import { describeMovement, readStatement } from '../../core/billing/statements';
import { readCustomer } from '../../core/contacts/customers';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Fact, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PeriodField } from '../shared/PeriodField';

export function StatementScreen() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const router = useRouter();
  const { format, today } = useBusiness();
  const periods = statementPeriods(today);
  const [period, setPeriod] = useState(periods['Last 3 months']);
  const customer = useRead(readCustomer, customerId);
  const statement = useRead(readStatement, customerId, period);

  const header = (
    <Stack>
      <PeriodField periods={periods} value={period} onChange={setPeriod} />
      {statement && (
        <Card>
          <Fact label="Opening balance" value={format.balance(statement.openingCents)} />
          <Fact strong label="Closing balance" value={format.balance(statement.closingCents)} />
        </Card>
      )}
    </Stack>
  );
  const preview = () =>
    router.push({ pathname: '/statement/preview', params: { customerId, ...period } });

  return (
    <Screen
      title="Statement"
      subtitle={customer?.name}
      scroll={false}
      footer={<Button kind="main" label="Preview and share" onPress={preview} />}
    >
      <List
        header={header}
        pages={{ items: statement?.entries }}
        renderRow={(entry) => (
          <Row
            title={describeMovement(entry, format)}
            detail={[format.date(entry.date), entry.siteAddress?.split('\n')[0]]}
            value={format.money(entry.cents)}
            badge={<Text variant="caption">{format.balance(entry.balanceCents)}</Text>}
            onPress={() =>
              router.push(
                entry.documentId ? `/document/${entry.documentId}` : `/payment/${entry.id}`,
              )
            }
          />
        )}
        empty={<Empty icon={ScrollText} title="Nothing in this period" hint="Try other dates." />}
      />
    </Screen>
  );
}
