import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import {
  followUpSubject,
  listFollowUps,
  readNextFollowUp,
} from '../../core/follow-ups/follow-up-list';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { FollowUpRow } from './FollowUpRow';
import { ReminderBanner } from './ReminderBanner';
import { useDueWording } from './useDueWording';

/** Any more would push the day's jobs out of sight. */
const MOST_SHOWN = 5;

/** Home's list of what is overdue or due today. */
export function DueFollowUps() {
  const router = useRouter();
  const wordDue = useDueWording();
  const due = useRead(listFollowUps, 'due');
  const next = useRead(readNextFollowUp);
  if (!due) return null;
  const seeAll = () => router.push('/follow-ups');

  return (
    <Section
      title="Follow-ups"
      action={next && <Button kind="quiet" label="See all" onPress={seeAll} />}
    >
      {next && <ReminderBanner />}
      <Rows>
        {due.slice(0, MOST_SHOWN).map((followUp) => (
          <FollowUpRow key={followUp.id} followUp={followUp} byRecord />
        ))}
        {due.length > MOST_SHOWN && <Row icon={Bell} title="More are due" onPress={seeAll} />}
        {due.length === 0 && (
          <Row
            icon={Bell}
            title="No follow-ups due"
            detail={
              next
                ? [`Next: ${followUpSubject(next)}`, wordDue(next).text]
                : 'Set one on any lead, customer or job.'
            }
          />
        )}
      </Rows>
    </Section>
  );
}
