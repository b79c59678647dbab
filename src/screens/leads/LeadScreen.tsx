import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Milestone from 'lucide-react-native/icons/milestone';
import { useState } from 'react';
import { readLead, type Lead } from '../../core/contacts/leads';
import { readTagsOf } from '../../core/tags/tag-links';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, Rows } from '../../ui/Card';
import { Segments } from '../../ui/Choice';
import { Inline } from '../../ui/layout';
import { Fact, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Attachments } from '../attachments/Attachments';
import { ContactDocuments } from '../documents/ContactDocuments';
import { useStartDocument } from '../documents/useStartDocument';
import { FollowUps } from '../follow-ups/FollowUps';
import { useRecordActions } from '../records/useRecordActions';
import { ContactShortcuts } from '../shared/ContactShortcuts';
import { EditButton } from '../shared/EditButton';
import { MenuButton } from '../shared/MenuButton';
import { Timeline } from '../shared/Timeline';
import { TagBadges } from '../tags/TagBadges';
import { Tags } from '../tags/Tags';
import { leadAge, STAGE_TONES } from './LeadRow';
import { useLeadSteps } from './useLeadSteps';

const TABS = { Timeline, Quotes: ContactDocuments, Attachments, Tags };
type Tab = keyof typeof TABS;
const TAB_OPTIONS = (Object.keys(TABS) as Tab[]).map((value) => ({ value, label: value }));

export function LeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const owner = { leadId: id };
  const router = useRouter();
  const { today } = useBusiness();
  const startDocument = useStartDocument();
  const { askStage, convert } = useLeadSteps();
  const lead = useRead(readLead, id);
  const { options, banner } = useRecordActions(owner, { isConverted: Boolean(lead?.customerId) });
  const [tab, setTab] = useState<Tab>('Timeline');
  if (!lead) return <Screen title="" />;

  const { name, stage, customerId, createdAt } = lead;
  const TabContent = TABS[tab];
  const actions = (
    <>
      <EditButton path={`/lead/edit?id=${id}`} />
      <MenuButton title={name} options={options} />
    </>
  );
  const footer = customerId ? (
    <Button
      kind="main"
      label="Open customer"
      onPress={() => router.push(`/customer/${customerId}`)}
    />
  ) : (
    <Inline align="stretch">
      <Button label="Quote" onPress={() => startDocument({ type: 'quote', leadId: id })} />
      <Button fill kind="main" label="Convert to customer" onPress={() => convert(lead)} />
    </Inline>
  );

  return (
    <Screen
      title={name}
      subtitle={`Lead · ${leadAge(createdAt, today)}`}
      actions={actions}
      footer={footer}
    >
      {banner}
      <ContactShortcuts {...lead} />
      <Details lead={lead} />
      <Rows>
        <Row
          icon={customerId ? Lock : Milestone}
          title="Stage"
          detail={customerId ? 'Converted and locked' : 'Tap to move'}
          badge={<Badge label={stage} tone={STAGE_TONES[stage]} />}
          onPress={customerId ? undefined : () => askStage(lead)}
        />
      </Rows>
      <FollowUps owner={owner} />
      <Segments label="History" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <TabContent owner={owner} />
    </Screen>
  );
}

function Details({ lead }: { lead: Lead }) {
  const { format } = useBusiness();
  const { id, notes, estValueCents, company, phone, email, address, source, campaignName } = lead;
  return (
    <Card>
      {notes ? <Text variant="strong">{notes}</Text> : null}
      <Text>{[company, phone, email, address].filter(Boolean).join('\n')}</Text>
      <Fact label="Estimated value" value={estValueCents ? format.money(estValueCents) : null} />
      <Fact label="Source" value={source} />
      <Fact label="Campaign" value={campaignName} />
      <TagBadges tags={useRead(readTagsOf, { leadId: id })} />
    </Card>
  );
}
