import { useRouter } from 'expo-router';
import { draftJobInvoiceWith, readWorkToOffer } from '../../core/billing/job-invoices';
import type { RecordedChoice } from '../../core/billing/recorded-lines';
import type { Store } from '../../core/db/store';
import { describeMinutes } from '../../core/jobs/time';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useDialog, type DialogOption } from '../../ui/Dialog';

/** Opens a job's draft invoice, after offering the time and materials on its reports as lines. */
export function useInvoiceJob() {
  const router = useRouter();
  const { now } = useDevice();
  const dialog = useDialog();
  const { run } = useAction();

  async function offerWork(store: Store, jobId: string): Promise<RecordedChoice | undefined> {
    const work = await store.read(readWorkToOffer, jobId, now().toISOString());
    if (!work) return {};
    const time = work.minutes > 0 && describeMinutes(work.minutes);
    const materials = work.materials.map(({ description }) => description).join(', ');
    return dialog.choose<DialogOption & RecordedChoice>({
      title: 'Add the recorded work?',
      message: 'Each line takes the price it last had. Check them before you issue.',
      options: [
        time && materials && { label: 'Add time and materials', time: true, materials: true },
        time && { label: 'Add time', detail: time, time: true },
        materials && { label: 'Add materials', detail: materials, materials: true },
        { label: 'Add nothing', detail: 'The price already covers it' },
      ],
    });
  }

  return (jobId: string) =>
    run(async (store) => {
      const choice = await offerWork(store, jobId);
      if (choice)
        router.push(`/document/edit?id=${await store.write(draftJobInvoiceWith, jobId, choice)}`);
    });
}
