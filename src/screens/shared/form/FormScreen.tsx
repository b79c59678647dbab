import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Screen, type ScreenProps } from '../../../ui/Screen';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: { submit: () => void; pending: boolean; problem: string | null };
  submitLabel?: string;
}

export function FormScreen({ form, submitLabel = 'Save', ...screen }: FormScreenProps) {
  const footer = (
    <>
      <FieldError message={form.problem ?? undefined} />
      <Button kind="main" label={submitLabel} onPress={form.submit} busy={form.pending} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}

/** Folds rare fields away. Once opened it stays open, so no error is ever hidden. */
export function More({
  label = 'More',
  open,
  children,
}: {
  label?: string;
  open?: boolean;
  children: ReactNode;
}) {
  const [isOpen, setIsOpen] = useState(open);
  return isOpen ? (
    children
  ) : (
    <Button kind="quiet" icon={ChevronDown} label={label} onPress={() => setIsOpen(true)} />
  );
}
