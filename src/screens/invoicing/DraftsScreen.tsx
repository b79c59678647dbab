import { useLocalSearchParams, useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { counted } from '../../core/base/format';
import { sumBy } from '../../core/base/money';
import { isReadyToIssue, issueAllInvoices, readRunInvoices } from '../../core/billing/invoice-runs';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen, Toolbar } from '../../ui/Screen';
import { DocumentRow } from '../documents/DocumentRow';
import { useInvoiceRun, type TrackRun } from './useInvoiceRun';

/** The drafts for finished jobs, to check and issue together. */
export function DraftsScreen() {
  const { track, working } = useInvoiceRun('Issuing');
  return working ?? <Drafts track={track} />;
}

function Drafts({ track }: { track: TrackRun }) {
  const { customerId, through } = useLocalSearchParams<{ customerId?: string; through?: string }>();
  const router = useRouter();
  const format = useFormat();
  const dialog = useDialog();
  const { run } = useAction();
  const batch = useRead(readRunInvoices, {
    customerIds: customerId ? [customerId] : undefined,
    through,
  });
  const ready = batch?.invoices.filter(isReadyToIssue) ?? [];
  const label = `Issue ${counted(ready.length, 'invoice')}`;
  const total = format.money(sumBy(ready, (draft) => draft.totalCents));

  const issueAll = () =>
    run(async () => {
      const message = `They come to ${total}. Each takes its number, and its lines can no longer change.`;
      if (!(await dialog.confirm({ title: `${label}?`, message, action: 'Issue' }))) return;
      await track((store, onProgress) => issueAllInvoices(store, ready, onProgress));
      router.replace('/to-share');
    });

  return (
    <Screen
      title="Draft invoices"
      subtitle={ready.length ? `${counted(ready.length, 'draft')} · ${total}` : undefined}
      scroll={false}
      footer={ready.length > 0 && <Button kind="main" label={label} onPress={issueAll} />}
    >
      <Toolbar>
        {batch?.undrafted ? (
          <Banner
            tone="warning"
            message={`${counted(batch.undrafted, 'job is', 'jobs are')} on no invoice yet, and will stay in “To invoice”.`}
          />
        ) : null}
      </Toolbar>
      <List
        pages={{ items: batch?.invoices }}
        renderRow={(invoice) => <DocumentRow document={invoice} byCustomer />}
        empty={
          <Empty
            icon={FileText}
            title="No drafts"
            hint="A completed job needs a price before it can be drafted."
          />
        }
      />
    </Screen>
  );
}
