import { useRouter } from 'expo-router';
import { daysBetween, type CalendarDate } from '../../core/base/calendar';
import { counted, type Format } from '../../core/base/format';
import type { DocumentSummary } from '../../core/billing/document-list';
import { documentName, isOverdue, standingOf, type Standing } from '../../core/billing/wording';
import { useBusiness } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import type { Tone } from '../../ui/theme';

type Summary = Omit<DocumentSummary, 'addressee'>;

const TONES: Partial<Record<Standing, Tone>> = {
  Sent: 'info',
  Accepted: 'success',
  Declined: 'danger',
  Unpaid: 'warning',
  'Part paid': 'info',
  Paid: 'success',
  Issued: 'success',
  'Refund due': 'danger',
};

export function DocumentBadge({ document }: { document: Summary }) {
  const { today } = useBusiness();
  const standing = standingOf(document);
  if (!isOverdue(document, today)) return <Badge label={standing} tone={TONES[standing]} />;
  return <Badge label={standing === 'Unpaid' ? 'Overdue' : standing} tone="danger" />;
}

/** The date that matters most: how late it is, when it is due, or else when it was issued. */
export function keyDate(document: Summary, format: Format, today: CalendarDate): string {
  const { dueDate, issueDate, balanceCents } = document;
  if (!dueDate || balanceCents <= 0) return format.date(issueDate);
  if (isOverdue(document, today)) return `${counted(daysBetween(dueDate, today), 'day')} late`;
  return dueDate === today ? 'Due today' : `Due ${format.date(dueDate)}`;
}

interface DocumentRowProps {
  document: DocumentSummary;
  /** Leads with the customer, for lists that mix them. */
  byCustomer?: boolean;
  /** Names the site, which tells one customer's documents apart. */
  bySite?: boolean;
  /** Shown in place of the balance or total. */
  cents?: number;
}

export function DocumentRow({ document, byCustomer, bySite, cents }: DocumentRowProps) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const { id, status, number, balanceCents, totalCents } = document;
  return (
    <Row
      title={byCustomer ? (document.addressee ?? 'No customer yet') : documentName(document)}
      detail={[
        byCustomer && status !== 'Draft' && (number ?? documentName(document)),
        keyDate(document, format, today),
        bySite && document.siteAddress?.split('\n')[0],
      ]}
      value={format.money(cents ?? (Math.abs(balanceCents) || totalCents))}
      badge={<DocumentBadge document={document} />}
      onPress={() =>
        router.push(status === 'Draft' ? `/document/edit?id=${id}` : `/document/${id}`)
      }
    />
  );
}
