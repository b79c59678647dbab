import { useLocalSearchParams, useRouter } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { readCustomer } from '../../core/contacts/customers';
import { useRead } from '../../hooks/useRead';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Segments } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ContactDocuments } from '../documents/ContactDocuments';
import { useStartDocument } from '../documents/useStartDocument';
import { CustomerJobs } from '../jobs/CustomerJobs';
import { CustomerAccount, useAccountOptions } from '../payments/CustomerAccount';
import { CustomerPayments } from '../payments/CustomerPayments';
import { ContactShortcuts } from '../shared/ContactShortcuts';
import { MenuButton } from '../shared/MenuButton';
import { Timeline } from '../shared/Timeline';

const TABS = {
  Timeline: (customerId: string) => <Timeline owner={{ customerId }} />,
  Jobs: (customerId: string) => <CustomerJobs customerId={customerId} />,
  Documents: (customerId: string) => <ContactDocuments owner={{ customerId }} />,
  Payments: (customerId: string) => <CustomerPayments customerId={customerId} />,
};
type Tab = keyof typeof TABS;
const TAB_OPTIONS = (Object.keys(TABS) as Tab[]).map((value) => ({ value, label: value }));

export function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const dialog = useDialog();
  const startDocument = useStartDocument();
  const accountOptions = useAccountOptions(id);
  const customer = useRead(readCustomer, id);
  const [tab, setTab] = useState<Tab>('Timeline');
  if (!customer) return <Screen title="" />;

  const { name, company, phone, email, billingAddress, notes } = customer;
  const details = [phone, email, billingAddress].filter(Boolean).join('\n');
  const startNew = () =>
    dialog.menu(`New for ${name}`, [
      { label: 'Job', icon: Wrench, onPress: () => router.push(`/job/edit?customerId=${id}`) },
      {
        label: 'Quote',
        icon: FilePen,
        onPress: () => startDocument({ type: 'quote', customerId: id }),
      },
      {
        label: 'Invoice',
        icon: FileText,
        onPress: () => startDocument({ type: 'invoice', customerId: id }),
      },
    ]);
  const actions = (
    <>
      <IconButton
        label="Edit"
        icon={Pencil}
        onPress={() => router.push(`/customer/edit?id=${id}`)}
      />
      <MenuButton title={name} options={accountOptions} />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={company ?? undefined}
      actions={actions}
      footer={<Button kind="main" icon={Plus} label="New" onPress={startNew} />}
    >
      <ContactShortcuts phone={phone} email={email} address={billingAddress} />
      {details || notes ? (
        <Card>
          {details ? <Text>{details}</Text> : null}
          {notes ? <Text variant="caption">{notes}</Text> : null}
        </Card>
      ) : null}
      <CustomerAccount customerId={id} />
      <Segments label="History" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {TABS[tab](id)}
    </Screen>
  );
}
