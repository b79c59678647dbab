import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { bookVisit, isMoved, readVisitToMove, type VisitToMove } from '../../core/jobs/moving';
import { useBusiness } from '../../hooks/app';
import { STAY, useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FieldError } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Calendar } from '../shared/form/Calendar';
import { FormTime, useField } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { ClashWarning } from './ClashWarning';
import { useVisitActions } from './useVisitActions';

export function MoveScreen() {
  const { id, visit: number } = useLocalSearchParams<{ id: string; visit?: string }>();
  const visit = useRead(readVisitToMove, { jobId: id, visitNumber: Number(number) || undefined });
  return visit ? <MoveForm visit={visit} /> : <Screen title="" />;
}

function MoveForm({ visit }: { visit: VisitToMove }) {
  const { today } = useBusiness();
  const { askMoveScope } = useVisitActions();
  const [month, setMonth] = useState(visit.scheduledOn ?? today);
  const form = useForm({
    initial: { scheduledOn: visit.scheduledOn, scheduledTime: visit.scheduledTime },
    async save(store, to) {
      const scope = visit.repeats && isMoved(visit, to) ? await askMoveScope() : 'thisVisit';
      return scope ? store.write(bookVisit, visit, to, scope) : STAY;
    },
  });
  const [day] = useField(form, 'scheduledOn');
  const scheduledTime = useWatch({ control: form.control, name: 'scheduledTime' });

  return (
    <FormScreen
      form={form}
      title={visit.scheduledOn ? 'Move job' : 'Schedule job'}
      subtitle={visit.title}
    >
      <Calendar
        showJobs
        month={month}
        onMonthChange={setMonth}
        selected={day.value}
        onSelect={day.onChange}
      />
      <FieldError message={day.error} />
      <FormTime form={form} name="scheduledTime" label="Time" none="Any time" />
      <ClashWarning {...visit} scheduledOn={day.value} scheduledTime={scheduledTime} />
    </FormScreen>
  );
}
