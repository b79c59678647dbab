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
  return (
    <Banner
      tone="warning"
      message={`Clashes with “${first.title}” for ${first.customerName} at ${format.time(first.scheduledTime)}${more}.`}
    />
  );
}
