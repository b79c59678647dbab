import Sprout from 'lucide-react-native/icons/sprout';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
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
