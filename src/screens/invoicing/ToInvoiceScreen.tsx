import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { shiftDate, startOf, type CalendarDate } from '../../core/base/calendar';
import { counted } from '../../core/base/format';
import { draftAllInvoices } from '../../core/billing/invoice-runs';
import { countToInvoice, listCustomersToInvoice } from '../../core/billing/to-invoice';
import { useBusiness } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { usePages, useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Filter } from '../../ui/Choice';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen, Toolbar } from '../../ui/Screen';
import { UnbilledRow } from './UnbilledRow';
import { useInvoiceRun, type TrackRun } from './useInvoiceRun';

export function ToInvoiceScreen() {
  const { track, working } = useInvoiceRun('Drafting');
  return working ?? <CustomersToInvoice track={track} />;
}

function CustomersToInvoice({ track }: { track: TrackRun }) {
  const { through } = useLocalSearchParams<{ through?: CalendarDate }>();
  const router = useRouter();
  const { format, today } = useBusiness();
  const { run } = useAction();
  const customers = usePages(listCustomersToInvoice, { through });
  const count = useRead(countToInvoice, { through });
  const lastMonthEnd = shiftDate(startOf('month', today), { days: -1 });

  const draftAll = () =>
    run(async () => {
      await track((store, onProgress) => draftAllInvoices(store, { through }, onProgress));
      router.push({ pathname: '/to-invoice/drafts', params: { through } });
    });
  const label = count?.drafted === count?.jobs ? 'Review drafts' : 'Draft all invoices';

  return (
    <Screen
      title="To invoice"
      subtitle={
        count?.jobs
          ? `${counted(count.jobs, 'job')} for ${counted(count.customers, 'customer')}`
          : undefined
      }
      scroll={false}
      footer={Boolean(count?.jobs) && <Button kind="main" label={label} onPress={draftAll} />}
    >
      <Toolbar>
        <Filter
          label="Period"
          options={[
            { value: undefined, label: 'Everything' },
            { value: lastMonthEnd, label: `Up to ${format.date(lastMonthEnd)}` },
          ]}
          value={through}
          onChange={(chosen) => router.setParams({ through: chosen })}
        />
      </Toolbar>
      <List
        pages={customers}
        renderRow={(customer) => <UnbilledRow customer={customer} through={through} />}
        empty={
          <Empty
            icon={CircleCheck}
            title="Nothing to invoice"
            hint="Completed jobs wait here until they are billed."
          />
        }
      />
    </Screen>
  );
}
