import { readClashes } from '../../core/jobs/schedule';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';

/** Points a clash out, and never stands in its way. */
export function ClashWarning(appointment: Parameters<typeof readClashes>[1]) {
  const format = useFormat();
  const [first, ...others] = useRead(readClashes, appointment) ?? [];
  if (!first?.scheduledTime) return null;
  const more = others.length ? `, and ${others.length} more` : '';
  const clash = `Clashes with “${first.title}” for ${first.customerName} at ${format.time(first.scheduledTime)}${more}`;
  // A Canadian time, "9:00 a.m.", brings its own full stop.
  return <Banner tone="warning" message={clash.endsWith('.') ? clash : `${clash}.`} />;
}
