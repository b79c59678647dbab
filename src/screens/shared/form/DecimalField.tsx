import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { fixedDecimal, parseDecimal, shortDecimal } from '../../../core/base/decimal';
import { PERCENT_DECIMALS, QUANTITY_DECIMALS } from '../../../core/base/money';
import { useFormat } from '../../../hooks/app';
import { Field, type FieldProps } from '../../../ui/Field';

export interface DecimalFieldProps extends Omit<FieldProps, 'value' | 'onChange' | 'kind'> {
  unit: 'money' | 'quantity' | 'percent' | 'whole';
  /** Scaled as core stores it. NaN while the text cannot be read, which every schema refuses. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** What an empty field means. */
  empty?: 0 | null;
}

export function DecimalField({
  unit,
  value,
  onChange,
  empty = null,
  error,
  ...field
}: DecimalFieldProps) {
  const { decimalMark, decimals: moneyDecimals } = useFormat();
  const decimals = {
    money: moneyDecimals,
    quantity: QUANTITY_DECIMALS,
    percent: PERCENT_DECIMALS,
    whole: 0,
  }[unit];
  const write = (number: number) =>
    (unit === 'money' ? fixedDecimal : shortDecimal)(number, decimals, decimalMark);

  function read(text: string): { text: string; value: number | null; problem?: string } {
    const number = unit === 'percent' ? text.replace('%', '') : text;
    const parsed = number.trim() ? parseDecimal(number, decimals, decimalMark) : { value: empty };
    return { text, value: NaN, ...parsed };
  }

  // What was typed stays as typed, until something else changes the value.
  const [typedText, setTypedText] = useState<string>();
  const [hasLeft, setHasLeft] = useState(false);
  const typed = typedText === undefined ? undefined : read(typedText);
  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  const isBlank = value === null || value === empty || Number.isNaN(value);

  function type(text: string) {
    setTypedText(text);
    setHasLeft(false);
    onChange(read(text).value);
  }

  // Text that was typed before its unit was chosen, such as 10%, counts in that unit.
  const lastUnit = useRef(unit);
  const reread = useEffectEvent(() => {
    if (typed && unit !== lastUnit.current) onChange(typed.value);
    lastUnit.current = unit;
  });
  useLayoutEffect(() => reread(), [unit]);

  return (
    <Field
      placeholder={unit === 'money' ? write(0) : undefined}
      suffix={unit === 'percent' ? '%' : undefined}
      {...field}
      kind={decimals ? 'decimal' : 'integer'}
      value={current?.text ?? (isBlank ? '' : write(value))}
      onChange={type}
      onBlur={() => setHasLeft(true)}
      error={error || hasLeft ? (current?.problem ?? error) : undefined}
    />
  );
}
