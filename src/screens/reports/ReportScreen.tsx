import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { usualPeriods, type Period } from '../../core/base/periods';
import { readReport, REPORT_TITLES, type ReportKind } from '../../core/reports/reports';
import { shareReport } from '../../core/transfer/report-export';
import { useBusiness, useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/charts';
import { Empty } from '../../ui/Empty';
import { Fact } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DateField } from '../shared/form/DateField';
import { PeriodField } from '../shared/PeriodField';
import { ReportBars } from './ReportBars';

const NOTES: Partial<Record<ReportKind, string>> = {
  sales: 'Including tax, after credit notes, voids and refunds.',
  customers: 'Including tax, after credit notes and voids.',
  taxInvoiced: 'A credit note or void counts on its own date.',
  taxReceived: 'Each payment is shared across its invoice’s taxes.',
};

function firstPeriod(kind: ReportKind, today: string): Period {
  if (kind === 'debt') return { from: today, to: today };
  return usualPeriods(today)[kind.startsWith('tax') ? 'This quarter' : 'Last 12 months'];
}

export function ReportScreen() {
  const { kind } = useLocalSearchParams<{ kind: ReportKind }>();
  const { today } = useBusiness();
  const device = useDevice();
  const { run, pending } = useAction();
  const [period, setPeriod] = useState(() => firstPeriod(kind, today));
  const report = useRead(readReport, kind, period);
  const rows = report?.rows ?? [];
  const isEmpty = rows.every((row) => !row.count && row.figures.every(({ cents }) => cents === 0));

  const exportCsv = () => run((store) => shareReport(device, store, kind, period));
  return (
    <Screen
      title={REPORT_TITLES[kind]}
      footer={<Button icon={Share} label="Export CSV" busy={pending} onPress={exportCsv} />}
    >
      {kind === 'debt' ? (
        <DateField
          label="As at"
          value={period.to}
          max={today}
          onChange={(date) => date && setPeriod({ from: date, to: date })}
        />
      ) : (
        <PeriodField value={period} onChange={setPeriod} />
      )}
      {report && isEmpty && (
        <Empty icon={ChartColumn} title="Nothing to report" hint="Try other dates." />
      )}
      {report && !isEmpty && (
        <>
          <Card>
            {report.headlines.map((headline) => (
              <Fact key={headline.label} strong {...headline} />
            ))}
            {kind === 'sales' && rows.length > 1 && (
              <Columns
                series={report.columns}
                groups={rows.map((row) => row.figures.map(({ cents }) => cents))}
                first={rows[0]?.label ?? ''}
                last={rows.at(-1)?.label ?? ''}
              />
            )}
            {NOTES[kind] ? <Text variant="caption">{NOTES[kind]}</Text> : null}
          </Card>
          <ReportBars
            report={kind === 'sales' ? { ...report, rows: [...rows].reverse() } : report}
          />
        </>
      )}
    </Screen>
  );
}
