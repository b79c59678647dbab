import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { listFollowUps } from '../../core/follow-ups/follow-up-list';
import { usePages } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { FollowUpRow } from './FollowUpRow';

export function FollowUpsScreen() {
  const router = useRouter();
  return (
    <Screen
      title="Follow-ups"
      scroll={false}
      footer={
        <Button
          kind="main"
          icon={Plus}
          label="Add follow-up"
          onPress={() => router.push('/follow-up/edit')}
        />
      }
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
