import { useRouter } from 'expo-router';
import { useState } from 'react';
import { counted } from '../../core/base/format';
import type { Report, ReportRow } from '../../core/reports/reports';
import { useFormat } from '../../hooks/app';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Bar, SERIES_TONES } from '../../ui/charts';

const ROWS_AT_A_TIME = 12;

/** A report's figures as bars. Each opens the records that it adds up. */
export function ReportBars({ report: { columns, counts, rows } }: { report: Report }) {
  const router = useRouter();
  const { money } = useFormat();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const shown = rows.slice(0, limit);
  const longest = Math.max(...shown.flatMap((row) => row.figures.map(({ cents }) => cents)));
  const isSingle = columns.length === 1;

  const bars = (row: ReportRow, rowIndex: number) =>
    row.figures.map(({ cents, behind }, column) => (
      <Bar
        key={`${rowIndex} ${column}`}
        label={isSingle ? row.label : (columns[column] ?? '')}
        detail={counts && counted(row.count ?? 0, counts)}
        value={money(cents)}
        fraction={cents / longest}
        tone={SERIES_TONES[column]}
        onPress={() =>
          router.push({
            pathname: '/reports/records',
            params: { ...behind, title: row.label, figure: `${columns[column]} ${money(cents)}` },
          })
        }
      />
    ));

  return (
    <>
      {isSingle ? (
        <Rows>{shown.flatMap(bars)}</Rows>
      ) : (
        shown.map((row, index) => (
          <Section key={row.label} title={row.label}>
            <Rows>{bars(row, index)}</Rows>
          </Section>
        ))
      )}
      {limit < rows.length && (
        <Button kind="quiet" label="Show more" onPress={() => setLimit(limit * 3)} />
      )}
    </>
  );
}
