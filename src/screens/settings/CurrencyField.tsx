import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { CURRENCIES } from '../../core/base/currencies';
import { fold } from '../../core/search/words';
import { hasNumberedDocuments } from '../../core/settings/numbering';
import { useRead } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { PickerField } from '../../ui/Field';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { useField } from '../shared/form/fields';
import type { ProfileFieldsProps } from './profile-fields';

export function CurrencyField({ form }: ProfileFieldsProps) {
  const [{ value, onChange, error }] = useField(form, 'currency');
  const isLocked = useRead(hasNumberedDocuments);
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const matches = CURRENCIES.filter(({ code, name }) =>
    fold(`${code} ${name}`).includes(fold(search.trim())),
  );

  return (
    <>
      <PickerField
        label="Currency"
        value={value}
        error={error}
        disabled={isLocked}
        hint={isLocked ? 'Fixed, now that a document has been issued.' : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet tall title="Currency" open={open} onClose={() => setOpen(false)}>
        <Toolbar>
          <SearchField label="Search currencies" value={search} onChange={setSearch} autoFocus />
        </Toolbar>
        <List
          pages={{ items: matches.map(({ code, name }) => ({ id: code, name })) }}
          renderRow={({ id, name }) => (
            <Row
              title={name}
              value={id}
              onPress={() => {
                onChange(id);
                setOpen(false);
              }}
            />
          )}
          empty={
            <Empty icon={Coins} title="No currency matches" hint="Try its three-letter code." />
          }
        />
      </Sheet>
    </>
  );
}
