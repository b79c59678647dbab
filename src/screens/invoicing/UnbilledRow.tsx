import { useRouter } from 'expo-router';
import type { CalendarDate } from '../../core/base/calendar';
import { counted } from '../../core/base/format';
import type { CustomerToInvoice } from '../../core/billing/to-invoice';
import { useFormat } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';

/** A customer's finished work. One job opens as itself, and several as a choice among them. */
export function UnbilledRow({
  customer,
  through,
}: {
  customer: CustomerToInvoice;
  through?: CalendarDate;
}) {
  const router = useRouter();
  const format = useFormat();
  const { id, name, jobs, cents } = customer;
  const only = jobs.length === 1 ? jobs[0] : undefined;
  const waiting = jobs.filter((job) => !job.draftId);
  const badge = waiting.length ? (
    waiting.some((job) => job.cents === 0) && <Badge label="Needs a price" tone="warning" />
  ) : (
    <Badge label="Drafted" />
  );
  return (
    <Row
      title={name}
      detail={
        only
          ? [only.title, only.scheduledOn && format.day(only.scheduledOn)]
          : counted(jobs.length, 'job')
      }
      value={cents ? format.money(cents) : null}
      badge={badge}
      onPress={() =>
        router.push(
          only ? `/job/${only.id}` : { pathname: '/to-invoice/customer', params: { id, through } },
        )
      }
    />
  );
}
