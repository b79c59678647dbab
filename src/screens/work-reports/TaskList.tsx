import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { Task } from '../../core/db/tables/jobs';
import type { ReportInput } from '../../core/jobs/work-reports';
import type { Form } from '../../hooks/useFormValues';
import { Rows, Section } from '../../ui/Card';
import { ChecklistItem } from '../../ui/ChecklistItem';
import { Row } from '../../ui/Row';
import { useListField } from './useListField';

export function TaskList({ form, agreed }: { form: Form<ReportInput>; agreed: Task[] }) {
  const tasks = useListField(form, 'tasks');
  return (
    <Section title="Tasks">
      <Rows>
        {tasks.items.map((task, index) => (
          <ChecklistItem
            key={index}
            label={`Task ${index + 1}`}
            value={task}
            error={tasks.errorAt(index, 'text')}
            autoFocus={index === tasks.newest}
            onChange={(changed) => tasks.change(index, changed)}
            onRemove={() => tasks.remove(index)}
          />
        ))}
        <Row
          icon={Plus}
          ink="accent"
          title="Add task"
          onPress={() => tasks.add({ text: '', done: false })}
        />
        {tasks.items.length === 0 && agreed.length > 0 && (
          <Row
            icon={ListPlus}
            ink="accent"
            title="Use the job’s lines"
            onPress={() => tasks.replace(agreed)}
          />
        )}
      </Rows>
    </Section>
  );
}
