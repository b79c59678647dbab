import { listCampaigns } from '../../core/campaigns/campaigns';
import { listLeads, type LeadFilter } from '../../core/contacts/lead-list';
import { usePages, useRead } from '../../hooks/useRead';
import { ChipRow } from '../../ui/ChipRow';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ArchivedFilter, MenuFilter, TagFilter } from '../records/filters';
import { NoneArchived } from '../records/NoneArchived';
import { RECORD_KINDS } from '../records/record-routes';
import { useFilter } from '../records/useFilter';
import { LeadRow, STAGE_OPTIONS } from './LeadRow';

export function LeadList() {
  const { filter, bind, search, isNarrowed, isWholeArchive } = useFilter<LeadFilter>();
  const campaigns = useRead(listCampaigns)?.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Toolbar>
        <SearchField label="Search leads" {...search} />
        <ChipRow>
          <MenuFilter label="Stage" options={STAGE_OPTIONS} {...bind('stage')} />
          <TagFilter {...bind('tagId')} />
          <MenuFilter label="Campaign" options={campaigns} {...bind('campaignId')} />
          <ArchivedFilter {...bind('archived')} />
        </ChipRow>
      </Toolbar>
      <List
        pages={usePages(listLeads, filter)}
        renderRow={(lead) => <LeadRow lead={lead} />}
        empty={
          isWholeArchive ? (
            <NoneArchived kind="lead" />
          ) : (
            <Empty
              icon={RECORD_KINDS.lead.icon}
              title={isNarrowed ? 'No leads match' : 'No leads yet'}
              hint={
                isNarrowed
                  ? 'Try fewer words or filters.'
                  : 'Add each enquiry as it comes. A name and a number are enough.'
              }
            />
          )
        }
      />
    </>
  );
}
