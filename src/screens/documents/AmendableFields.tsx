import type { FieldPath } from 'react-hook-form';
import type { Draft } from '../../core/billing/drafts';
import type { DocumentType } from '../../core/db/tables/billing';
import type { Form } from '../../hooks/useFormValues';
import { FormDate, FormText } from '../shared/form/fields';

type Amendable = Pick<Draft, 'dueDate' | 'notes'>;

interface AmendableFieldsProps<Values extends Amendable> {
  form: Form<Values>;
  type: DocumentType;
  /** What leaving the date out means, on a draft. */
  none?: string;
}

/** The parts of a document that can still change once it is issued. */
export function AmendableFields<Values extends Amendable>({
  form,
  type,
  none,
}: AmendableFieldsProps<Values>) {
  const bind = (name: keyof Amendable) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      {(type === 'quote' || type === 'invoice') && (
        <FormDate
          {...bind('dueDate')}
          label={type === 'quote' ? 'Valid until' : 'Due date'}
          none={none}
        />
      )}
      <FormText
        {...bind('notes')}
        label="Notes"
        kind="paragraph"
        hint="Your customer sees these."
      />
    </>
  );
}
