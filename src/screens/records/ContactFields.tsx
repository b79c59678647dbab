import type { FieldPath } from 'react-hook-form';
import type { Form } from '../../hooks/useFormValues';
import { FormText } from '../shared/form/fields';

interface Contact {
  name?: string;
  phone?: string | null;
  email?: string | null;
}

/** What leads and customers both start with, and what the duplicate check compares. */
export function ContactFields<Values extends Contact>({
  form,
  isNew,
}: {
  form: Form<Values>;
  isNew: boolean;
}) {
  const bind = (name: keyof Contact) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      <FormText {...bind('name')} label="Name" kind="name" autoFocus={isNew} />
      <FormText {...bind('phone')} label="Phone" kind="phone" />
      <FormText {...bind('email')} label="Email" kind="email" />
    </>
  );
}
