import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { attempt, Refusal } from '../../../core/base/refusal';
import { validate } from '../../../core/base/validation';
import type { LineContext } from '../../../core/billing/suggestions';
import type { Line } from '../../../core/db/tables/pricing';
import { linesSchema, MAX_LINES, singleLine } from '../../../core/pricing/lines';
import type { Form } from '../../../hooks/useFormValues';
import { Rows, Section } from '../../../ui/Card';
import { FieldError } from '../../../ui/Field';
import { Row } from '../../../ui/Row';
import { useField } from '../form/fields';
import { useItemErrors } from '../form/useItemErrors';
import { ClosedLines } from './ClosedLines';
import { OpenLine } from './OpenLine';
import { useStartingRate } from './useStartingRate';

interface WithLines {
  lines: Line[];
}

interface LineEditorProps<Values extends WithLines> extends LineContext {
  form: Form<Values>;
}

/** Edits a form's `lines`. One line is open at a time, so a hundred cost no more than one. */
export function LineEditor<Values extends WithLines>({
  pricesIncludeTax,
  customerId,
  ...props
}: LineEditorProps<Values>) {
  // The form library cannot narrow a generic form to the one field that is used here.
  const form = props.form as unknown as Form<WithLines>;
  const { getValues, setError } = form;
  const [{ value, onChange, error }] = useField(form, 'lines');
  const errorAt = useItemErrors(form, 'lines');
  const lines = value ?? [];
  const isUnpriced = lines.length === 1 && lines[0]?.unitCents === 0;
  const [open, setOpen] = useState({ index: isUnpriced ? 0 : -1, isNew: false });

  const startingRateId = useStartingRate(customerId, (from, to) =>
    onChange(lines.map((line) => (line.taxRateId === from ? { ...line, taxRateId: to } : line))),
  );

  /** The open line stays open until it is valid, so nothing typed into it is lost. */
  const openLine = useCallback(
    (index: number, isNew = false) => {
      const checked = attempt(() => validate(linesSchema, getValues('lines')));
      if (checked instanceof Refusal) {
        for (const [path, message] of Object.entries(checked.fields)) {
          setError(`lines${path}` as FieldPath<WithLines>, { message });
        }
        return false;
      }
      setOpen({ index, isNew });
      return true;
    },
    [getValues, setError],
  );

  function add() {
    if (openLine(lines.length, true)) onChange([...lines, singleLine('', 0, startingRateId)]);
  }

  /** Takes the open line out and, unless it is being removed, puts it back at `index`. */
  function place(index: number, ...line: Line[]) {
    const next = lines.filter((_, position) => position !== open.index);
    next.splice(index, 0, ...line);
    onChange(next);
  }

  const { index } = open;
  const line = lines[index];
  const before = line ? lines.slice(0, index) : lines;
  const after = line ? lines.slice(index + 1) : [];

  return (
    <Section title="Lines">
      <Rows>
        {before.length > 0 && (
          <ClosedLines key="before" lines={before} first={0} onOpen={openLine} />
        )}
        {line && (
          <OpenLine
            key={`open ${index}`}
            line={line}
            errorOf={(field) => errorAt(index, field)}
            customerId={customerId}
            pricesIncludeTax={pricesIncludeTax}
            autoFocus={open.isNew}
            canMove={{ up: index > 0, down: index < lines.length - 1 }}
            onChange={(changed) => place(index, changed)}
            onMove={(by) => openLine(index + by) && place(index + by, line)}
            onRemove={() => {
              place(index);
              setOpen({ index: -1, isNew: false });
            }}
          />
        )}
        {after.length > 0 && (
          <ClosedLines key="after" lines={after} first={index + 1} onOpen={openLine} />
        )}
        {lines.length < MAX_LINES ? (
          <Row icon={Plus} ink="accent" title="Add line" onPress={add} />
        ) : (
          <Row ink="muted" title={`There can be at most ${MAX_LINES} lines.`} />
        )}
      </Rows>
      <FieldError message={error} />
    </Section>
  );
}
