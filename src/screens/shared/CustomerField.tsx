import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { listCustomers, readCustomer, saveCustomer } from '../../core/contacts/customers';
import type { Reader } from '../../core/db/store';
import { useAction } from '../../hooks/useAction';
import { usePages, useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { PickerField } from '../../ui/Field';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { useDuplicateWarning } from '../records/useDuplicateWarning';

interface CustomerFieldProps {
  value: string | null;
  onChange: (customerId: string) => void;
  error?: string;
}

const readChosen = async (r: Reader, id: string | null) => (id ? readCustomer(r, id) : null);

/** Searches the customers, and adds the missing one in place. */
export function CustomerField({ value, onChange, error }: CustomerFieldProps) {
  const chosen = useRead(readChosen, value);
  const router = useRouter();
  const maySave = useDuplicateWarning();
  const { run } = useAction();
  const [open, setOpen] = useState(false);
  const [newName, setNewName] = useState('');

  // The write waits for the sheet to go, since a failure would need a sheet of its own.
  function addIfAsked() {
    if (!newName) return;
    setNewName('');
    run(async (store) => {
      const customer = { name: newName };
      if (await maySave(store, customer)) onChange(await store.write(saveCustomer, customer));
    });
  }

  return (
    <>
      <PickerField
        label="Customer"
        value={chosen?.name}
        error={error}
        onPress={() => setOpen(true)}
      />
      {chosen && !(chosen.phone ?? chosen.email ?? chosen.billingAddress) && (
        <Button
          kind="quiet"
          icon={Plus}
          label="Add their phone and address"
          onPress={() => router.push(`/customer/edit?id=${chosen.id}`)}
        />
      )}
      <Sheet
        tall
        title="Choose a customer"
        open={open}
        onClose={() => setOpen(false)}
        onClosed={addIfAsked}
      >
        <CustomerSearch
          onPick={(id) => {
            onChange(id);
            setOpen(false);
          }}
          onAdd={(name) => {
            setNewName(name);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function CustomerSearch({
  onPick,
  onAdd,
}: {
  onPick: (id: string) => void;
  onAdd: (name: string) => void;
}) {
  const [search, setSearch] = useState('');
  const customers = usePages(listCustomers, { search });
  const name = search.trim();
  return (
    <>
      <Toolbar>
        <SearchField
          label="Search or type a new name"
          value={search}
          onChange={setSearch}
          autoFocus
        />
        {name !== '' && (
          <Button icon={UserPlus} label={`Add “${name}”`} onPress={() => onAdd(name)} />
        )}
      </Toolbar>
      <List
        pages={customers}
        renderRow={(customer) => (
          <Row
            title={customer.name}
            detail={[customer.company, customer.billingAddress ?? customer.phone]}
            onPress={() => onPick(customer.id)}
          />
        )}
        empty={
          <Empty
            icon={Users}
            title={name ? 'Nobody by that name yet' : 'Type a name to add your first customer'}
          />
        }
      />
    </>
  );
}
