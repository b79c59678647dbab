import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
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
  /** On a day with more than this many, only the next few are listed until the rest are asked for. */
  limit?: number;
}

/** One day's work in order, projected visits included. */
export function DayJobs({ day, title, empty, limit = Infinity }: DayJobsProps) {
  const [showsAll, setShowsAll] = useState(false);
  const visits = useRead(readDay, day);
  const { open } = useVisitActions();
  const { today } = useBusiness();
  const complete = useCompleteVisits();
  if (!visits) return null;
  const due = visits.filter((visit) => isDue(visit, today));
  const toDo = visits.filter(isOpen).length;
  const shown = showsAll || visits.length <= limit ? visits : visits.filter(isOpen).slice(0, limit);
  return (
    <Section title={title} action={toDo > 0 && <MoveDayButton day={day} count={toDo} />}>
      <Rows>
        {shown.map((visit) => (
          <VisitRow key={visit.id} visit={visit} onPress={() => open(visit)} />
        ))}
        {shown.length < visits.length && (
          <Row
            icon={ChevronDown}
            ink="accent"
            title={`Show all ${visits.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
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
