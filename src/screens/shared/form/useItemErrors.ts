import { get, useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Form } from '../../../hooks/useFormValues';

/** Gives the function that finds the message for one field of one item in a form's list. */
export function useItemErrors<Values extends FieldValues>(
  { control }: Form<Values>,
  name: FieldPath<Values>,
) {
  // The form library changes its errors in place, which a memoised result would miss.
  'use no memo';
  const { errors } = useFormState({ control, name });
  return (index: number, field: string): string | undefined =>
    get(errors, `${name}.${index}.${field}.message`);
}
