import { useLocalSearchParams } from 'expo-router';
import { deleteCampaign, readCampaign, winRate } from '../../core/campaigns/campaigns';
import { listLeads } from '../../core/contacts/lead-list';
import { useFormat } from '../../hooks/app';
import { usePages, useRead } from '../../hooks/useRead';
import { Card } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Fact } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { LeadRow } from '../leads/LeadRow';
import { RECORD_KINDS } from '../records/record-routes';
import { AddButton } from '../shared/AddButton';
import { DeleteButton } from '../shared/DeleteButton';
import { EditButton } from '../shared/EditButton';

export function CampaignScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const campaign = useRead(readCampaign, id);
  const leads = usePages(listLeads, { campaignId: id });
  if (!campaign) return <Screen title="" />;

  const { name, channel, startDate, endDate, leadCount, wonCount, wonCents } = campaign;
  const results = (
    <Card>
      <Fact strong label="Won value" value={format.money(wonCents)} />
      <Fact label="Leads" value={String(leadCount)} />
      <Fact label="Won" value={String(wonCount)} />
      <Fact label="Win rate" value={leadCount ? `${winRate(campaign)}%` : null} />
      <Fact label="Starts" value={startDate && format.date(startDate)} />
      <Fact label="Ends" value={endDate && format.date(endDate)} />
    </Card>
  );

  return (
    <Screen
      title={name}
      subtitle={channel ?? undefined}
      scroll={false}
      actions={
        <>
          <DeleteButton
            what="campaign"
            message="Its leads are kept, with no campaign."
            onDelete={(store) => store.write(deleteCampaign, id)}
          />
          <EditButton path={`/campaign/edit?id=${id}`} />
        </>
      }
      footer={<AddButton what="lead" path={`/lead/edit?campaignId=${id}`} />}
    >
      <List
        pages={leads}
        header={results}
        renderRow={(lead) => <LeadRow lead={lead} />}
        empty={
          <Empty
            icon={RECORD_KINDS.lead.icon}
            title="No leads from it yet"
            hint="Add one here, or choose this campaign on a lead."
          />
        }
      />
    </Screen>
  );
}
