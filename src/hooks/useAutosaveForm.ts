import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import type { Store } from '../core/db/store';
import { useDialog } from '../ui/Dialog';
import { useStore } from './app';
import { useAction } from './useAction';
import { useFormValues } from './useFormValues';
import { useLeaveGuard } from './useLeaveGuard';

const PAUSE_MS = 400;
const LONGEST_UNSAVED_MS = 2000;

interface AutosaveOptions<Values> {
  initial: Values;
  save: (store: Store, values: Values) => Promise<unknown>;
}

/** A form that saves as it is edited, after each pause, on leaving, and when the app is put away. */
export function useAutosaveForm<Values extends FieldValues>({
  initial,
  save,
}: AutosaveOptions<Values>) {
  const form = useFormValues(initial);
  const store = useStore();
  const dialog = useDialog();
  const { run } = useAction();
  const [state, setState] = useState<'untouched' | 'unsaved' | 'saved'>('untouched');
  const edits = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Saves now, with `work` in place of the usual save if given. False when it was refused. */
  async function flush(work = save, options?: { focus: boolean }): Promise<boolean> {
    clearTimeout(timer.current);
    const edit = edits.current;
    const isSaved = await form.tryTo(() => work(store, form.getValues()), options);
    if (isSaved && edit === edits.current) setState('saved');
    // Issuing can be refused while the draft itself is fine, and must still be kept.
    if (!isSaved && work !== save && edit > 0)
      await save(store, form.getValues()).catch(() => undefined);
    return isSaved;
  }

  // A half-typed value is not worth a complaint. If it stays wrong, the pause will make one.
  const saveAtOnce = useEffectEvent(() => {
    const edit = edits.current;
    save(store, form.getValues()).then(
      () => edit === edits.current && setState('saved'),
      () => undefined,
    );
  });

  const autosave = useEffectEvent(() => {
    const quietly = () => flush(save, { focus: false });
    // Only a failure goes through `run`, which would ignore a save that overlapped another.
    if (state === 'unsaved') quietly().catch(() => run(quietly));
  });

  const { subscribe } = form;
  useEffect(() => {
    let lastSave = -Infinity;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        edits.current += 1;
        setState('unsaved');
        clearTimeout(timer.current);
        timer.current = setTimeout(() => autosave(), PAUSE_MS);
        if (performance.now() - lastSave < LONGEST_UNSAVED_MS) return;
        lastSave = performance.now();
        // One tap may set several values, which must be saved together.
        queueMicrotask(() => saveAtOnce());
      },
    });
    const putAway = AppState.addEventListener('change', () => autosave());
    return () => {
      clearTimeout(timer.current);
      unsubscribe();
      putAway.remove();
    };
  }, [subscribe]);

  const liftGuard = useLeaveGuard(
    state === 'unsaved',
    async () =>
      (await flush().catch(() => false)) ||
      dialog.confirm({
        title: 'Leave without your last changes?',
        message: 'They could not be saved. Everything before them was.',
        action: 'Leave',
        cancel: 'Keep editing',
        destructive: true,
      }),
  );

  /** Stops saving and guarding, for when the record has been issued or deleted. */
  function finish() {
    clearTimeout(timer.current);
    setState('saved');
    liftGuard();
  }

  return { ...form, state, flush, finish };
}
