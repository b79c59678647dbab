import Bell from 'lucide-react-native/icons/bell';
import { listFollowUps } from '../../core/follow-ups/follow-up-list';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { AddButton } from '../shared/AddButton';
import { FollowUpRow } from './FollowUpRow';

export function FollowUpsScreen() {
  return (
    <Screen
      title="Follow-ups"
      scroll={false}
      footer={<AddButton what="follow-up" path="/follow-up/edit" />}
    >
      <List
        pages={usePages(listFollowUps, 'all')}
        renderRow={(followUp) => <FollowUpRow followUp={followUp} byRecord />}
        empty={
          <Empty
            icon={Bell}
            title="No follow-ups waiting"
            hint="Add one, and the phone will remind you."
          />
        }
      />
    </Screen>
  );
}
