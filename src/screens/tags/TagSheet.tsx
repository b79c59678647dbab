import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { foldCase } from '../../core/base/fold-case';
import { attempt, Refusal } from '../../core/base/refusal';
import { validTag } from '../../core/tags/tags';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Checkbox } from '../../ui/Toggle';

interface TagSheetProps {
  known: string[];
  initial: string[];
  /** Runs once the sheet has gone, however it was closed. */
  onDone: (labels: string[]) => void;
}

export function TagSheet({ known, initial, onDone }: TagSheetProps) {
  const [open, setOpen] = useState(true);
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const labels = [...new Set([...known, ...chosen])];

  const toggle = (label: string, on: boolean) =>
    setChosen([...chosen.filter((other) => other !== label), ...(on ? [label] : [])]);

  /** False when what was typed cannot be a tag. */
  function addTyped(): boolean {
    if (!typed.trim()) return true;
    const tag = attempt(() => validTag({ label: typed }));
    setError(tag instanceof Refusal ? tag.message : undefined);
    if (tag instanceof Refusal) return false;
    toggle(labels.find((label) => foldCase(label) === foldCase(typed)) ?? tag.label, true);
    setTyped('');
    return true;
  }

  const close = () => setOpen(!addTyped());

  return (
    <Sheet title="Tags" open={open} onClose={close} onClosed={() => onDone(chosen)}>
      <Stack gap="none">
        {labels.map((label) => (
          <Checkbox
            key={label}
            label={label}
            value={chosen.includes(label)}
            onChange={(on) => toggle(label, on)}
          />
        ))}
      </Stack>
      <Field
        label="New tag"
        placeholder="Such as Landlord or Urgent"
        value={typed}
        onChange={setTyped}
        error={error}
        autoFocus={labels.length === 0}
      />
      {typed.trim() !== '' && <Button icon={Plus} label="Add this tag" onPress={addTyped} />}
      <Button kind="main" label="Done" onPress={close} />
    </Sheet>
  );
}
