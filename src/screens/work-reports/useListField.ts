import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { ReportInput } from '../../core/jobs/work-reports';
import type { Form } from '../../hooks/useFormValues';
import { useField } from '../shared/form/fields';

/** A list in the report's form, with the edits that its rows need. */
export function useListField<Name extends 'tasks' | 'materials' | 'captions'>(
  form: Form<ReportInput>,
  name: Name,
) {
  type Item = ReportInput[Name][number];
  const [{ value, onChange }] = useField(form, name);
  const { errors } = useFormState({ control: form.control, name });
  const items = value as Item[];
  const [newest, setNewest] = useState(-1);
  return {
    items,
    errors: errors[name],
    /** The row that was just added, which takes the keyboard. */
    newest,
    replace: (next: Item[]) => onChange(next),
    change: (index: number, item: Item) =>
      onChange(items.map((old, at) => (at === index ? item : old))),
    remove: (index: number) => onChange(items.filter((_, at) => at !== index)),
    add: (item: Item) => {
      setNewest(items.length);
      onChange([...items, item]);
    },
  };
}
