import { useState } from 'react';
import type { ReportInput } from '../../core/jobs/work-reports';
import type { Form } from '../../hooks/useFormValues';
import { useField } from '../shared/form/fields';
import { useItemErrors } from '../shared/form/useItemErrors';

/** A list in the report's form, with the edits that its rows need. */
export function useListField<Name extends 'tasks' | 'materials' | 'captions'>(
  form: Form<ReportInput>,
  name: Name,
) {
  type Item = ReportInput[Name][number];
  const [{ value, onChange }] = useField(form, name);
  const errorAt = useItemErrors(form, name);
  const items = value as Item[];
  const [newest, setNewest] = useState(-1);
  return {
    items,
    errorAt: (index: number, field: keyof Item & string) => errorAt(index, field),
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
