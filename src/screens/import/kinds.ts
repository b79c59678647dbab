import List from 'lucide-react-native/icons/list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ImportKind } from '../../core/transfer/import/kinds';
import type { Choices, Plan } from '../../core/transfer/import/plan';
import type { Table } from '../../core/transfer/import/table';

export const KINDS = {
  customer: { title: 'Customers', icon: Users, detail: 'CSV or vCard', href: '/customers' },
  lead: { title: 'Leads', icon: Sprout, detail: 'CSV or vCard', href: '/leads' },
  job: { title: 'Jobs', icon: Wrench, detail: 'CSV with a customer on each row', href: '/jobs' },
  price: {
    title: 'Prices',
    icon: List,
    detail: 'CSV of items and prices',
    href: '/settings/prices',
  },
  campaign: { title: 'Campaigns', icon: Megaphone, detail: 'CSV', href: '/campaigns' },
} satisfies Record<ImportKind, object>;

/** A picked file on its way through the preview. */
export interface Incoming {
  kind: ImportKind;
  fileName: string;
  table: Table;
  choices: Choices;
  plan: Plan;
}
