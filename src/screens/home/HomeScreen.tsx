import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useBusiness } from '../../hooks/app';
import { Button, IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { BackupPrompt } from '../backup/BackupPrompt';
import { DueFollowUps } from '../follow-ups/DueFollowUps';
import { ToInvoiceSection } from '../invoicing/ToInvoiceSection';
import { RECORD_KINDS } from '../records/record-routes';
import { DayJobs } from '../schedule/DayJobs';
import { useNewWorkOptions } from '../shared/useNewWorkOptions';
import { OtherDaysJobs } from './OtherDaysJobs';
import { OwedCard } from './OwedCard';

export function HomeScreen() {
  const { profile, format, today } = useBusiness();
  const router = useRouter();
  const dialog = useDialog();
  const newWork = useNewWorkOptions();

  const quickAdd = () =>
    dialog.menu('New', [
      { ...RECORD_KINDS.lead, onPress: () => router.push('/lead/edit') },
      { ...RECORD_KINDS.customer, onPress: () => router.push('/customer/edit') },
      ...newWork,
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
      <DayJobs day={today} title="Today’s jobs" empty="No jobs today" limit={5} />
      <OtherDaysJobs show="InProgress" />
      <DueFollowUps />
      <OtherDaysJobs show="Late" />
      <ToInvoiceSection />
      <BackupPrompt />
    </Screen>
  );
}
