import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import type { Incoming } from './kinds';

const AT_FIRST = 3;
const STEP = 50;
const UNITS = { row: 'Row', card: 'Card' };

interface RowListProps<Item> {
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  children?: ReactNode;
}

function RowList<Item>({ title, items, renderRow, children }: RowListProps<Item>) {
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} (${items.length})`}>
      <Rows>{items.slice(0, shown).map(renderRow)}</Rows>
      {items.length > shown && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(STEP, items.length - shown)} more`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
      {children}
    </Section>
  );
}

export function ReadyRows({ plan }: Incoming) {
  return (
    <RowList
      title="Ready"
      items={plan.entries.filter(({ duplicate }) => !duplicate)}
      renderRow={({ row, describe }) => <Row key={row} {...describe()} />}
    />
  );
}

export function DuplicateRows({
  plan,
  table,
  title = 'Duplicates',
  children,
}: Incoming & { title?: string; children?: ReactNode }) {
  return (
    <RowList
      title={title}
      items={plan.entries.filter(({ duplicate }) => duplicate)}
      renderRow={({ row, describe, duplicate }) => (
        <Row
          key={row}
          title={`${UNITS[table.unit]} ${row}: ${describe().title}`}
          detail={duplicate}
        />
      )}
    >
      {children}
    </RowList>
  );
}

export function SkippedRows({ plan, table }: Incoming) {
  return (
    <RowList
      title="Skipped"
      items={plan.skipped}
      renderRow={({ row, why }) => (
        <Row key={row} title={`${UNITS[table.unit]} ${row}`} detail={why} />
      )}
    />
  );
}

export function IgnoredRows({ table }: Incoming) {
  return (
    <RowList
      title="Titles and footers"
      items={table.ignored}
      renderRow={({ number, cells }) => <Row key={number} title={`Row ${number}`} detail={cells} />}
    />
  );
}
