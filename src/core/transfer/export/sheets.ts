import { TYPE_LABELS } from '../../billing/wording';
import { count, labelled, LINE, money, taxRate, yesNo, type Sheet } from './columns';
import { CONTACT_SHEETS } from './contact-sheets';
import { JOB_SHEETS } from './job-sheets';
import { MONEY_SHEETS } from './money-sheets';

const BUSINESS_SHEETS: Sheet[] = [
  {
    name: 'Price list',
    table: 'priceItems',
    where: 'listed',
    columns: {
      ID: 'id',
      Description: 'description',
      Price: money('unitCents'),
      Tax: LINE.Tax,
      'Price includes tax': yesNo('pricesIncludeTax'),
    },
  },
  {
    name: 'Tax rates',
    table: 'taxRates',
    columns: { ID: 'id', Rate: taxRate('id'), Retired: yesNo('retired') },
  },
  {
    name: 'Numbering',
    table: 'counters',
    key: ['type'],
    columns: {
      Type: labelled('type', TYPE_LABELS),
      Prefix: 'prefix',
      'Last used': count('lastUsed'),
      Next: count('next'),
    },
  },
  {
    name: 'Business profile',
    table: 'profile',
    columns: {
      Name: 'name',
      'Contact lines': 'contactLines',
      'Tax ID': 'taxId',
      Licence: 'licence',
      Currency: 'currency',
      'Usual tax': taxRate('defaultTaxRateId'),
      'Prices include tax': yesNo('pricesIncludeTax'),
      'Days to pay': count('paymentTermsDays'),
      'How to pay': 'paymentInstructions',
      'Payment link': 'paymentLink',
      'Quote terms': 'quoteTerms',
      'Invoice terms': 'invoiceTerms',
    },
  },
];

export const SHEET_GROUPS = {
  Money: MONEY_SHEETS,
  'Customers and leads': CONTACT_SHEETS,
  Work: JOB_SHEETS,
  Business: BUSINESS_SHEETS,
};

export const SHEETS = Object.values(SHEET_GROUPS).flat();
