import { readJobBilling } from '../../core/billing/job-invoices';
import type { JobView } from '../../core/jobs/job-view';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { LineRow } from '../shared/lines/LineRow';

export function JobLines({ job: { id, lines, totals } }: { job: JobView }) {
  const { money } = useFormat();
  const isQuoted = Boolean(useRead(readJobBilling, id)?.quotedCents);
  if (lines.length === 0) return null;
  return (
    <Section title="Lines">
      <Rows>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} />
        ))}
        <Row
          title="Total"
          detail={[totals.taxCents > 0 && `Includes ${money(totals.taxCents)} tax`]}
          value={money(totals.totalCents)}
        />
      </Rows>
      {isQuoted && (
        <Text variant="caption">
          The accepted quote is invoiced in place of these lines. For extra work, add another quote.
        </Text>
      )}
    </Section>
  );
}
