import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { readCustomer } from '../../core/contacts/customers';
import { readTagsOf } from '../../core/tags/tag-links';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Segments } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Attachments } from '../attachments/Attachments';
import { ContactDocuments } from '../documents/ContactDocuments';
import { FollowUps } from '../follow-ups/FollowUps';
import { CustomerJobs } from '../jobs/CustomerJobs';
import { CustomerAccount } from '../payments/CustomerAccount';
import { CustomerPayments } from '../payments/CustomerPayments';
import { useAccountOptions } from '../payments/useAccountOptions';
import { useRecordActions } from '../records/useRecordActions';
import { ContactShortcuts } from '../shared/ContactShortcuts';
import { EditButton } from '../shared/EditButton';
import { MenuButton } from '../shared/MenuButton';
import { Timeline } from '../shared/Timeline';
import { useNewWorkOptions } from '../shared/useNewWorkOptions';
import { TagBadges } from '../tags/TagBadges';
import { Tags } from '../tags/Tags';

const TABS = {
  Timeline: (customerId: string) => <Timeline owner={{ customerId }} />,
  Jobs: (customerId: string) => <CustomerJobs customerId={customerId} />,
  Documents: (customerId: string) => <ContactDocuments owner={{ customerId }} />,
  Payments: (customerId: string) => <CustomerPayments customerId={customerId} />,
  Attachments: (customerId: string) => <Attachments owner={{ customerId }} />,
  Tags: (customerId: string) => <Tags owner={{ customerId }} />,
};
type Tab = keyof typeof TABS;
const TAB_OPTIONS = (Object.keys(TABS) as Tab[]).map((value) => ({ value, label: value }));

export function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dialog = useDialog();
  const newWork = useNewWorkOptions({ customerId: id });
  const accountOptions = useAccountOptions(id);
  const owner = { customerId: id };
  const { options, banner } = useRecordActions(owner);
  const customer = useRead(readCustomer, id);
  const tags = useRead(readTagsOf, owner);
  const [tab, setTab] = useState<Tab>('Timeline');
  if (!customer) return <Screen title="" />;

  const { name, company, phone, email, billingAddress, notes } = customer;
  const details = [phone, email, billingAddress].filter(Boolean).join('\n');
  const startNew = () => dialog.menu(`New for ${name}`, newWork);
  const actions = (
    <>
      <EditButton path={`/customer/edit?id=${id}`} />
      <MenuButton title={name} options={[...accountOptions, ...options]} />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={company ?? undefined}
      actions={actions}
      footer={<Button kind="main" icon={Plus} label="New" onPress={startNew} />}
    >
      {banner}
      <ContactShortcuts phone={phone} email={email} address={billingAddress} />
      {details || notes || tags?.length ? (
        <Card>
          {details ? <Text>{details}</Text> : null}
          {notes ? <Text variant="caption">{notes}</Text> : null}
          <TagBadges tags={tags} />
        </Card>
      ) : null}
      <CustomerAccount customerId={id} />
      <FollowUps owner={owner} />
      <Segments label="History" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {TABS[tab](id)}
    </Screen>
  );
}
