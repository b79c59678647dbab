import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import { Platform } from 'react-native';
import { callLink, directionsLink, textLink } from '../../core/contacts/links';
import { isOpen } from '../../core/jobs/job-rows';
import type { JobView } from '../../core/jobs/job-view';
import { describeRecurrence } from '../../core/jobs/recurrence';
import { describeMinutes } from '../../core/jobs/time';
import { useBusiness } from '../../hooks/app';
import { Card, Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Shortcuts } from '../../ui/Shortcuts';
import { Text } from '../../ui/Text';
import { useOpenLink } from '../shared/ContactShortcuts';

/** What is needed from the van. */
export function OnTheWay({ job }: { job: JobView }) {
  const openLink = useOpenLink();
  const open = (url: string) => () => void openLink(url);
  const { phone } = job.customer;
  return (
    <Shortcuts
      items={[
        job.address && {
          label: 'Directions',
          icon: Navigation,
          onPress: open(directionsLink(job.address, Platform.OS)),
        },
        phone && {
          label: 'On my way',
          icon: MessageSquare,
          onPress: open(textLink(phone, job.onMyWay)),
        },
        phone && { label: 'Call', icon: Phone, onPress: open(callLink(phone)) },
      ]}
    />
  );
}

/** When, for whom and how often. */
export function JobDetails({ job }: { job: JobView }) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const { scheduledOn, scheduledTime, lengthMinutes, plan, nextVisit } = job;
  const isThisYear = scheduledOn?.slice(0, 4) === today.slice(0, 4);
  return (
    <>
      <Rows>
        <Row
          icon={CalendarDays}
          title={
            scheduledOn ? (isThisYear ? format.longDay : format.date)(scheduledOn) : 'No date yet'
          }
          detail={[
            scheduledOn === today && 'Today',
            scheduledTime && format.time(scheduledTime),
            lengthMinutes !== null && describeMinutes(lengthMinutes),
          ]}
          onPress={isOpen(job) ? () => router.push(`/job/move?id=${job.id}`) : undefined}
        />
        <Row
          icon={User}
          title={job.customer.name}
          detail={job.address}
          onPress={() => router.push(`/customer/${job.customerId}`)}
        />
        {plan && (
          <Row
            icon={Repeat}
            title={describeRecurrence(plan, format)}
            detail={
              nextVisit?.scheduledOn
                ? `Next visit ${format.day(nextVisit.scheduledOn)}`
                : 'This is the last visit'
            }
            onPress={nextVisit?.id ? () => router.push(`/job/${nextVisit.id}`) : undefined}
          />
        )}
      </Rows>
      {job.notes ? (
        <Card>
          <Text>{job.notes}</Text>
        </Card>
      ) : null}
    </>
  );
}
