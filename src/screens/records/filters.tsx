import { listTags } from '../../core/tags/tags';
import { useRead } from '../../hooks/useRead';
import { Chip } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';

interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

interface MenuFilterProps<Value> extends FilterProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[] | undefined;
}

/** A chip that narrows a list to one option from a menu. With none to offer, it draws nothing. */
export function MenuFilter<Value>({
  label,
  options = [],
  value,
  onChange,
}: MenuFilterProps<Value>) {
  const dialog = useDialog();
  if (options.length === 0 && value === undefined) return null;
  const choose = () =>
    dialog.menu(label, [
      { label: `Any ${label.toLowerCase()}`, onPress: () => onChange(undefined) },
      ...options.map((option) => ({ label: option.label, onPress: () => onChange(option.value) })),
    ]);
  const chosen = options.find((option) => option.value === value);
  return <Chip label={chosen?.label ?? label} selected={value !== undefined} onPress={choose} />;
}

export function TagFilter(props: FilterProps<string>) {
  const options = useRead(listTags)?.map(({ id, label }) => ({ value: id, label }));
  return <MenuFilter {...props} label="Tag" options={options} />;
}

export function ArchivedFilter({ value = false, onChange }: FilterProps<boolean>) {
  return <Chip label="Archived" selected={value} onPress={() => onChange(!value)} />;
}
