import { useRouter } from 'expo-router';
import {
  daysBetween,
  localDate,
  type CalendarDate,
  type Timestamp,
} from '../../core/base/calendar';
import { counted } from '../../core/base/format';
import type { LeadSummary } from '../../core/contacts/lead-list';
import { LEAD_STAGES, type LeadStage } from '../../core/db/tables/contacts';
import { useBusiness } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import type { Tone } from '../../ui/theme';

export const STAGE_OPTIONS = LEAD_STAGES.map((value) => ({ value, label: value }));

export const STAGE_TONES: Record<LeadStage, Tone> = {
  New: 'warning',
  Contacted: 'info',
  Qualified: 'info',
  Proposal: 'accent',
  Won: 'success',
  Lost: 'neutral',
};

export function leadAge(createdAt: Timestamp, today: CalendarDate): string {
  const days = daysBetween(localDate(new Date(createdAt)), today);
  return days > 0 ? `${counted(days, 'day')} old` : 'Added today';
}

export function LeadRow({ lead }: { lead: LeadSummary }) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const { id, name, company, notes, phone, email, stage, estValueCents, createdAt } = lead;
  return (
    <Row
      title={name}
      detail={[notes ?? company ?? phone ?? email, leadAge(createdAt, today)]}
      value={estValueCents ? format.money(estValueCents) : null}
      badge={<Badge label={stage} tone={STAGE_TONES[stage]} />}
      onPress={() => router.push(`/lead/${id}`)}
    />
  );
}
