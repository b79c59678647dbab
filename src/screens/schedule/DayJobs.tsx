import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { CalendarDate } from '../../core/base/calendar';
import { isDue } from '../../core/jobs/completing';
import { isOpen } from '../../core/jobs/job-rows';
import { readDay } from '../../core/jobs/schedule';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Row } from '../../ui/Row';
import { MoveDayButton } from './MoveDayButton';
import { useCompleteVisits } from './useCompleteVisits';
import { useVisitActions } from './useVisitActions';
import { VisitRow } from './VisitRow';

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
  const { today } = useBusiness();
  const complete = useCompleteVisits();
  if (!visits) return null;
  const due = visits.filter((visit) => isDue(visit, today));
  const toDo = visits.filter(isOpen).length;
  return (
    <Section title={title} action={toDo > 0 && <MoveDayButton day={day} count={toDo} />}>
      <Rows>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} onPress={() => open(visit)} />
        ))}
        {due.length > 1 && (
          <Row
            icon={CheckCheck}
            ink="accent"
            title={`Complete ${due.length} jobs`}
            onPress={() => complete(due)}
          />
        )}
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
