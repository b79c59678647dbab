import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { CalendarDate } from '../../core/base/calendar';
import { isOpen } from '../../core/jobs/job-rows';
import { readDay } from '../../core/jobs/schedule';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { VisitRow } from '../jobs/JobRow';
import { MoveDayButton } from './MoveDayButton';
import { useVisitActions } from './useVisitActions';

interface DayJobsProps {
  day: CalendarDate;
  title: string;
  /** What to say when there are none. */
  empty: string;
}

/** One day's work in order, projected visits included. */
export function DayJobs({ day, title, empty }: DayJobsProps) {
  const visits = useRead(readDay, day);
  const { open } = useVisitActions();
  if (!visits) return null;
  const toDo = visits.filter(isOpen).length;
  return (
    <Section title={title} action={toDo > 0 && <MoveDayButton day={day} count={toDo} />}>
      <Rows>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} onPress={() => open(visit)} />
        ))}
        {visits.length === 0 && (
          <Empty
            icon={CalendarCheck}
            title={empty}
            hint="Add a job, or give a date to one that is waiting."
          />
        )}
      </Rows>
    </Section>
  );
}
