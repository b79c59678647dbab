import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Refusal } from '../core/base/refusal';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Names of the fields on screen. Each one adds itself. */
  shown: Set<string>;
  /** What to say beside the main button after a refusal. */
  problem: string | null;
  /** Runs the work. A refusal lands beside its fields and gives false; other errors pass through. */
  tryTo: (work: () => Promise<unknown>, options?: { focus: boolean }) => Promise<boolean>;
}

/**
 * The base of `useForm` and `useAutosaveForm`. A form's values are its command's input, and the
 * command's own schema is the only validation.
 */
export function useFormValues<Values extends FieldValues>(initial: Values): Form<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const [shown] = useState(() => new Set<string>());
  const [problem, setProblem] = useState<string | null>(null);
  const { subscribe, clearErrors, setError, getFieldState } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const path = name as FieldPath<Values> | undefined;
          if (path && getFieldState(path).invalid) clearErrors(path);
          setProblem(null);
        },
      }),
    [subscribe, clearErrors, getFieldState],
  );

  async function tryTo(work: () => Promise<unknown>, { focus } = { focus: true }) {
    try {
      await work();
      clearErrors();
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      clearErrors();
      const marked = Object.entries(error.fields).filter(([path]) =>
        [...shown].some((name) => path === name || path.startsWith(`${name}.`)),
      );
      marked.forEach(([path, message], index) => {
        setError(path as FieldPath<Values>, { message }, { shouldFocus: focus && index === 0 });
      });
      setProblem(marked.length ? 'Not saved. Check what is marked above.' : error.message);
      return false;
    }
  }

  return { ...form, shown, problem, tryTo };
}
