import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Store } from '../core/db/store';
import { useDialog } from '../ui/Dialog';
import { useGoBack } from '../ui/Screen';
import { useAction } from './useAction';
import { useFormValues, type Form } from './useFormValues';
import { useLeaveGuard } from './useLeaveGuard';

/** Returned by `save` when the user backed out of a question, so the form stays as it is. */
export const STAY = Symbol('stay');

interface FormOptions<Values, Result> {
  initial: Values;
  save: (store: Store, values: Values) => Promise<Result | typeof STAY>;
  /** Where to go afterwards. Without it, the form goes back. */
  onSaved?: (result: Result, store: Store) => unknown;
}

export interface SubmittableForm<Values extends FieldValues> extends Form<Values> {
  submit: () => void;
  pending: boolean;
  /** Lets the screen be left without a question, once its record is gone. */
  liftGuard: () => void;
}

/** A form with a Save button. It saves once, and asks before dropping what was typed. */
export function useForm<Values extends FieldValues, Result>({
  initial,
  save,
  onSaved,
}: FormOptions<Values, Result>): SubmittableForm<Values> {
  const form = useFormValues(initial);
  const dialog = useDialog();
  const goBack = useGoBack();
  const { run, pending } = useAction();
  const saved = useRef(false);
  const liftGuard = useLeaveGuard(form.formState.isDirty, () =>
    dialog.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    }),
  );

  const submit = () =>
    run((store) =>
      form.tryTo(async () => {
        // The screen can still be tapped while it slides away.
        const result = saved.current ? STAY : await save(store, form.getValues());
        if (result === STAY) return;
        saved.current = true;
        liftGuard();
        await (onSaved ? onSaved(result, store) : goBack());
      }),
    );

  return { ...form, submit, pending, liftGuard };
}
