import { useLocalSearchParams, useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { listDocuments, type DocumentFilter } from '../../core/billing/document-list';
import { TYPE_LABELS } from '../../core/billing/wording';
import { DOCUMENT_TYPES, type DocumentType } from '../../core/db/tables/billing';
import { readNumbering } from '../../core/settings/numbering';
import { usePages, useRead } from '../../hooks/useRead';
import { Button, IconButton } from '../../ui/Button';
import { Filter, optionsFrom, Segments } from '../../ui/Choice';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { DocumentRow } from './DocumentRow';
import { useStartDocument } from './useStartDocument';

type Show = NonNullable<DocumentFilter['show']> | 'All';

const FILTERS: Record<DocumentType, { value: Show; label: string }[]> = {
  invoice: optionsFrom({
    All: 'All',
    Owed: 'Unpaid',
    Overdue: 'Overdue',
    PartPaid: 'Part paid',
    Paid: 'Paid',
    Draft: 'Draft',
    RefundDue: 'Refund due',
    Void: 'Void',
  }),
  quote: optionsFrom({
    All: 'All',
    Draft: 'Draft',
    Sent: 'Sent',
    Accepted: 'Accepted',
    Declined: 'Declined',
    Void: 'Void',
  }),
  receipt: optionsFrom({ All: 'All', Issued: 'Issued', Void: 'Void' }),
  creditNote: optionsFrom({ All: 'All', Issued: 'Issued', Void: 'Void' }),
};

const FIRST_STEPS: Record<DocumentType, string> = {
  invoice: 'Write one here, or convert an accepted quote.',
  quote: 'Price the work, share the PDF, and turn it into an invoice when they say yes.',
  receipt: 'Record a payment on an invoice, then create its receipt.',
  creditNote: 'Open an invoice and choose Credit note.',
};

export function MoneyScreen() {
  const { type = 'invoice', show = 'All' } = useLocalSearchParams<{
    type?: DocumentType;
    show?: Show;
  }>();
  const router = useRouter();
  const startDocument = useStartDocument();
  const [search, setSearch] = useState('');
  const documents = usePages(listDocuments, {
    type,
    search,
    show: show === 'All' ? undefined : show,
  });
  const hasCreditNotes = Boolean(useRead(readNumbering)?.creditNote.lastUsed);

  const types = DOCUMENT_TYPES.filter((value) => value !== 'creditNote' || hasCreditNotes);
  const plural = `${TYPE_LABELS[type].toLowerCase()}s`;
  const newType = type === 'quote' ? 'quote' : 'invoice';
  const actions = (
    <>
      <IconButton
        label="Chasing"
        icon={BellRing}
        onPress={() => router.push(`/chasing?type=${newType}`)}
      />
      <IconButton label="Reports" icon={ChartColumn} onPress={() => router.push('/reports')} />
    </>
  );

  return (
    <Screen
      place="tab"
      title="Money"
      scroll={false}
      actions={actions}
      footer={
        <Button
          kind="main"
          icon={Plus}
          label={`New ${newType}`}
          onPress={() => startDocument({ type: newType })}
        />
      }
    >
      <Toolbar>
        <SearchField label="Search by customer or number" value={search} onChange={setSearch} />
        <Segments
          label="Type"
          options={types.map((value) => ({ value, label: `${TYPE_LABELS[value]}s` }))}
          value={type}
          onChange={(value) => router.setParams({ type: value, show: 'All' })}
        />
        <Filter
          label="Status"
          options={FILTERS[type]}
          value={show}
          onChange={(value) => router.setParams({ show: value })}
        />
      </Toolbar>
      <List
        key={type + show}
        pages={documents}
        renderRow={(document) => <DocumentRow document={document} byCustomer />}
        empty={
          search || show !== 'All' ? (
            <Empty
              icon={FileText}
              title={`No ${plural} match`}
              hint="Change the search or choose All."
            />
          ) : (
            <Empty icon={FileText} title={`No ${plural} yet`} hint={FIRST_STEPS[type]} />
          )
        }
      />
    </Screen>
  );
}
