import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { listCustomers } from '../../core/contacts/customers';
import { useFormat } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';

export function CustomersScreen() {
  const router = useRouter();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const customers = usePages(listCustomers, { search });

  return (
    <Screen
      place="tab"
      title="Customers"
      scroll={false}
      footer={
        <Button
          kind="main"
          icon={Plus}
          label="Add customer"
          onPress={() => router.push('/customer/edit')}
        />
      }
    >
      <Toolbar>
        <SearchField label="Search customers" value={search} onChange={setSearch} />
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
          search ? (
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
            />
          )
        }
      />
    </Screen>
  );
}
