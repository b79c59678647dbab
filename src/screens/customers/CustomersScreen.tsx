import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { listCustomers, type CustomerFilter } from '../../core/contacts/customers';
import { useFormat } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ArchivedFilter, TagFilter } from '../records/filters';
import { NoneArchived } from '../records/NoneArchived';
import { RecordToolsButton } from '../records/RecordToolsButton';
import { useFilter } from '../records/useFilter';
import { AddButton } from '../shared/AddButton';

export function CustomersScreen() {
  const router = useRouter();
  const format = useFormat();
  const { filter, bind, search, isNarrowed, isWholeArchive } = useFilter<CustomerFilter>();
  const customers = usePages(listCustomers, filter);

  return (
    <Screen
      place="tab"
      title="Customers"
      scroll={false}
      actions={<RecordToolsButton kind="customer" />}
      footer={<AddButton what="customer" path="/customer/edit" />}
    >
      <Toolbar>
        <SearchField label="Search customers" {...search} />
        <ChipRow>
          <TagFilter {...bind('tagId')} />
          <ArchivedFilter {...bind('archived')} />
        </ChipRow>
      </Toolbar>
      <List
        pages={customers}
        renderRow={({ id, name, company, phone, email, billingAddress, balanceCents }) => (
          <Row
            title={name}
            detail={company ?? billingAddress ?? phone ?? email}
            badge={
              balanceCents !== null &&
              balanceCents > 0 && (
                <Badge tone="warning" label={`Owes ${format.money(balanceCents)}`} />
              )
            }
            onPress={() => router.push(`/customer/${id}`)}
          />
        )}
        empty={
          isWholeArchive ? (
            <NoneArchived kind="customer" />
          ) : isNarrowed ? (
            <Empty
              icon={Users}
              title="No customers match"
              hint="Try a name, street, email or some phone digits."
            />
          ) : (
            <Empty
              icon={Users}
              title="No customers yet"
              hint="Add the people you work for. A name is enough."
            >
              <Button
                kind="quiet"
                label="Import a list"
                onPress={() => router.push('/settings/import')}
              />
            </Empty>
          )
        }
      />
    </Screen>
  );
}
