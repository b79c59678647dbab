import { readJobBilling } from '../../core/billing/job-invoices';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';

/** Without this, a line added to the job after its invoice was drafted goes unbilled unnoticed. */
export function PricedElsewhere({ jobId }: { jobId: string }) {
  const document = useRead(readJobBilling, jobId)?.pricedBy;
  if (!document) return null;
  const name = document.number ?? 'its draft invoice';
  return (
    <Banner
      message={`This job’s price is set by ${name}. Editing the lines here does not change it.`}
    />
  );
}
