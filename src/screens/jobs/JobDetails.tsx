import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import { isOpen } from '../../core/jobs/job-rows';
import type { JobView } from '../../core/jobs/job-view';
import { describeRecurrence } from '../../core/jobs/recurrence';
import { describeMinutes } from '../../core/jobs/time';
import { useBusiness } from '../../hooks/app';
import { Card, Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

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
