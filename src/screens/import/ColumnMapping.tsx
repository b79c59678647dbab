import type { Choices } from '../../core/transfer/import/plan';
import { examplesOf } from '../../core/transfer/import/table';
import { MEANINGS } from '../../core/transfer/import/vocabulary';
import { Badge } from '../../ui/Badge';
import { Rows, Section } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { Incoming } from './kinds';

export interface ChoosingProps {
  incoming: Incoming;
  onChoose: (changes: Choices) => void;
}

export function ColumnMapping({ incoming: { table, plan }, onChoose }: ChoosingProps) {
  const dialog = useDialog();
  const examples = examplesOf(table);
  const columns = examples.flatMap((example, index) =>
    example
      ? {
          index,
          example,
          heading: table.headings[index] || `Column ${index + 1}`,
          role: plan.mapping[index],
        }
      : [],
  );

  const ask = ({ index, heading }: (typeof columns)[number]) =>
    dialog.menu(
      `Use “${heading}” as`,
      [null, ...plan.roles].map((role) => ({
        label: role ? MEANINGS[role].label : 'Leave out',
        onPress: () =>
          onChoose({ mapping: plan.mapping.map((old, at) => (at === index ? role : old)) }),
      })),
    );

  const section = (title: string, shown: typeof columns) =>
    shown.length > 0 && (
      <Section title={title}>
        <Rows>
          {shown.map((column) => (
            <Row
              key={column.index}
              title={column.heading}
              detail={column.example.slice(0, 60)}
              badge={column.role && <Badge tone="accent" label={MEANINGS[column.role].label} />}
              onPress={() => ask(column)}
            />
          ))}
        </Rows>
      </Section>
    );

  return (
    <>
      <Text ink="muted">
        Tap a column to change what it is used for. Several can share one use, as the parts of an
        address do.
      </Text>
      {section(
        'Used',
        columns.filter(({ role }) => role),
      )}
      {section(
        'Left out',
        columns.filter(({ role }) => !role),
      )}
    </>
  );
}
