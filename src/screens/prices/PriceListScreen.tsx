import { useRouter } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { listPriceItems } from '../../core/pricing/price-list';
import { rateLabel } from '../../core/settings/tax-rates';
import { useBusiness } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { AddButton } from '../shared/AddButton';

export function PriceListScreen() {
  const router = useRouter();
  const { rates, format } = useBusiness();
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Price list"
      scroll={false}
      footer={<AddButton what="item" path="/settings/price" />}
    >
      <Toolbar>
        <SearchField label="Search the price list" value={search} onChange={setSearch} />
      </Toolbar>
      <List
        pages={usePages(listPriceItems, { search })}
        renderRow={(item) => {
          const rate = rates.find(({ id }) => id === item.taxRateId);
          return (
            <Row
              title={item.description}
              detail={
                rate && `${item.pricesIncludeTax ? 'Including' : 'Plus'} ${rateLabel(rate, format)}`
              }
              value={format.money(item.unitCents)}
              onPress={() => router.push(`/settings/price?id=${item.id}`)}
            />
          );
        }}
        empty={
          <Empty
            icon={ListIcon}
            title={search ? 'No items match' : 'No items yet'}
            hint="Items are suggested, with their price, as you type a line."
          />
        }
      />
    </Screen>
  );
}
