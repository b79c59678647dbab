import {
  count,
  customer,
  JOB,
  LEAD,
  money,
  named,
  numbered,
  tagList,
  taxRate,
  yesNo,
  type Sheet,
} from './columns';

const CONTACT = { ID: 'id', Name: 'name', Company: 'company', Phone: 'phone', Email: 'email' };
const STANDING = { Archived: yesNo('archived'), Created: 'createdAt', Updated: 'updatedAt' };
const OWNER = { ...customer(), ...LEAD, ...JOB };

export const CONTACT_SHEETS: Sheet[] = [
  {
    name: 'Customers',
    table: 'customers',
    where: 'not merged',
    columns: {
      ...CONTACT,
      'Billing address': 'billingAddress',
      'Tax ID': 'taxId',
      'Tax rate': taxRate('taxRateId'),
      Notes: 'notes',
      Tags: tagList('customerId'),
      Balance: money(
        '(select ifnull(sum(balanceCents), 0) from documents where customerId = t.id and balanceCents <> 0)',
      ),
      ...STANDING,
    },
  },
  {
    name: 'Leads',
    table: 'leads',
    where: 'not merged',
    columns: {
      ...CONTACT,
      Address: 'address',
      Source: 'source',
      ...named('Campaign', 'campaigns', 'name', 't.campaignId'),
      'Estimated value': money('estValueCents'),
      Stage: 'stage',
      Notes: 'notes',
      Tags: tagList('leadId'),
      ...named('Converted to', 'customers', 'name', 't.customerId'),
      ...STANDING,
    },
  },
  {
    name: 'Campaigns',
    table: 'campaigns',
    columns: {
      ID: 'id',
      Name: 'name',
      Channel: 'channel',
      'Start date': 'startDate',
      'End date': 'endDate',
    },
  },
  {
    name: 'Follow-ups',
    table: 'followUps',
    columns: { ID: 'id', Date: 'dueOn', Time: 'dueTime', Note: 'note', Done: 'doneAt', ...OWNER },
  },
  {
    name: 'Timeline',
    table: 'activities',
    columns: {
      ID: 'id',
      When: 'at',
      Type: 'type',
      Summary: 'summary',
      Amount: money('amountCents'),
      ...OWNER,
      ...numbered('Document', 't.documentId'),
    },
  },
  { name: 'Tags', table: 'tags', columns: { ID: 'id', Label: 'label', Colour: 'color' } },
  {
    name: 'Attachments',
    table: 'attachments',
    columns: {
      ID: 'id',
      Name: 'name',
      Type: 'mime',
      Bytes: count('sizeBytes'),
      File: 'filePath',
      ...OWNER,
      Created: 'createdAt',
    },
  },
];
