import { useRouter } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useBusiness } from '../../hooks/app';
import { Button, IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { BackupPrompt } from '../backup/BackupPrompt';
import { useStartDocument } from '../documents/useStartDocument';
import { DueFollowUps } from '../follow-ups/DueFollowUps';
import { RECORD_KINDS } from '../records/record-routes';
import { OwedCard } from './OwedCard';
import { TodaysJobs } from './TodaysJobs';

export function HomeScreen() {
  const { profile, format, today } = useBusiness();
  const router = useRouter();
  const dialog = useDialog();
  const startDocument = useStartDocument();

  const quickAdd = () =>
    dialog.menu('New', [
      { ...RECORD_KINDS.lead, onPress: () => router.push('/lead/edit') },
      { label: 'Customer', icon: UserPlus, onPress: () => router.push('/customer/edit') },
      { label: 'Job', icon: Wrench, onPress: () => router.push('/job/edit') },
      { label: 'Quote', icon: FilePen, onPress: () => startDocument({ type: 'quote' }) },
      { label: 'Invoice', icon: FileText, onPress: () => startDocument({ type: 'invoice' }) },
    ]);

  return (
    <Screen
      place="tab"
      title={profile.name}
      subtitle={format.longDay(today)}
      actions={
        <>
          <IconButton label="Search" icon={Search} onPress={() => router.push('/search')} />
          <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
        </>
      }
      footer={<Button kind="main" icon={Plus} label="New" onPress={quickAdd} />}
    >
      <OwedCard />
      <TodaysJobs />
      <DueFollowUps />
      <BackupPrompt />
    </Screen>
  );
}
