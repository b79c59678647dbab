import Sprout from 'lucide-react-native/icons/sprout';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ContactRef } from '../../core/contacts/contact-fields';
import type { Duplicate } from '../../core/contacts/duplicates';
import { identify, type Owner } from '../../core/timeline/owner';

export const RECORD_KINDS = {
  customer: { label: 'Customer', icon: User },
  lead: { label: 'Lead', icon: Sprout },
  job: { label: 'Job', icon: Wrench },
};

export function recordPath(owner: Owner): string {
  const { kind, id } = identify(owner);
  return `/${kind}/${id}`;
}

/** Without `other`, the screen starts by asking for it. */
export function mergePath({ kind, id }: ContactRef, other?: ContactRef): string {
  return `/merge?kind=${kind}&id=${id}${other ? `&otherKind=${other.kind}&otherId=${other.id}` : ''}`;
}

/** `Customer`, or `Archived lead` */
export function describeKind({ kind, archived }: Pick<Duplicate, 'kind' | 'archived'>): string {
  return archived ? `Archived ${kind}` : RECORD_KINDS[kind].label;
}
