import Archive from 'lucide-react-native/icons/archive';
import type { RecordHead } from '../../core/records/archive';
import { Empty } from '../../ui/Empty';

export function NoneArchived({ kind }: Pick<RecordHead, 'kind'>) {
  return (
    <Empty
      icon={Archive}
      title={`No archived ${kind}s`}
      hint={`Archive a ${kind} from its menu to hide it without losing anything.`}
    />
  );
}
