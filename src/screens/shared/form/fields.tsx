import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Form } from '../../../hooks/useFormValues';
import { Choice, type ChoiceProps } from '../../../ui/Choice';
import { Field, type FieldProps, type Labelled } from '../../../ui/Field';
import { Toggle, type ToggleProps } from '../../../ui/Toggle';
import { DateField, type DateFieldProps } from './DateField';
import { DecimalField, type DecimalFieldProps } from './DecimalField';
import { TimeField, type TimeFieldProps } from './TimeField';

/** A control's props, with its value and error taken from a form. */
export type Bound<Values extends FieldValues, Props> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  form: Form<Values>;
  name: FieldPath<Values>;
};

export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, shown }: Form<Values>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  const bound = { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
  return [bound, field.ref] as const;
}

export function FormText<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, FieldProps>) {
  const [field, ref] = useField(form, name);
  return <Field {...props} {...field} value={field.value ?? ''} ref={ref} />;
}

export function FormNumber<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, DecimalFieldProps>) {
  const [field, ref] = useField(form, name);
  return <DecimalField {...props} {...field} value={field.value ?? null} ref={ref} />;
}

export function FormDate<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, DateFieldProps>) {
  const [field] = useField(form, name);
  return <DateField {...props} {...field} />;
}

export function FormTime<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, TimeFieldProps>) {
  const [field] = useField(form, name);
  return <TimeField {...props} {...field} />;
}

export function FormChoice<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, ChoiceProps<unknown> & Labelled>) {
  const [field] = useField(form, name);
  return <Choice<unknown> {...props} {...field} />;
}

export function FormToggle<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, ToggleProps>) {
  const [{ value, onChange }] = useField(form, name);
  return <Toggle {...props} value={Boolean(value)} onChange={onChange} />;
}
