import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { setNoCharge } from '../../core/billing/to-invoice';
import type { JobStatus, WorkReportKind } from '../../core/db/tables/jobs';
import { isOpen } from '../../core/jobs/job-rows';
import { nextSteps, type JobStep, type JobView } from '../../core/jobs/job-view';
import { JOB_STATUS_LABELS, setJobStatus } from '../../core/jobs/status';
import { addReport, openReport } from '../../core/jobs/work-reports';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../ui/Dialog';
import type { Shortcut } from '../../ui/Shortcuts';
import { useStartDocument } from '../documents/useStartDocument';
import { useInvoiceJob } from '../invoicing/useInvoiceJob';
import { useVisitActions } from '../schedule/useVisitActions';
import { useOfferUndo } from '../shared/useOfferUndo';

/** Sorts what can be done with a job into its footer, its shortcuts and its menu. */
export function useJobActions(job: JobView) {
  const { id, status, noCharge, billed, nextVisit } = job;
  const router = useRouter();
  const format = useFormat();
  const dialog = useDialog();
  const offerUndo = useOfferUndo();
  const startDocument = useStartDocument();
  const invoiceJob = useInvoiceJob();
  const { cancelOptions } = useVisitActions();
  const { run, pending } = useAction();

  const setStatus = (next: JobStatus) =>
    run(async (store) => {
      const before = await store.write(setJobStatus, id, next);
      if (isOpen({ status: next })) return;
      const following = nextVisit?.scheduledOn
        ? `. Next visit ${format.day(nextVisit.scheduledOn)}`
        : '';
      offerUndo(`Job ${JOB_STATUS_LABELS[next].toLowerCase()}${following}`, () =>
        store.write(setJobStatus, id, before),
      );
    });
  const report =
    (kind: WorkReportKind, command = openReport) =>
    () =>
      run(async (store) => router.push(`/work-report/${await store.write(command, id, kind)}`));
  const cancel = () =>
    job.plan
      ? dialog.menu('Cancel this visit', cancelOptions({ jobId: id, status }))
      : setStatus('Cancelled');

  const steps: Record<JobStep, Shortcut> = {
    schedule: {
      label: 'Schedule',
      icon: CalendarClock,
      onPress: () => router.push(`/job/move?id=${id}`),
    },
    quote: {
      label: 'Quote',
      icon: FilePen,
      onPress: () => startDocument({ type: 'quote', jobId: id }),
    },
    start: { label: 'Start', icon: Play, onPress: () => setStatus('InProgress') },
    complete: { label: 'Complete', icon: Check, onPress: () => setStatus('Completed') },
    reopen: {
      label: 'Reopen',
      icon: RotateCcw,
      onPress: () => setStatus(job.scheduledOn ? 'Scheduled' : 'Enquiry'),
    },
    invoice: { label: 'Invoice', icon: FileText, onPress: () => invoiceJob(id) },
    noCharge: {
      label: noCharge ? 'Charge for this job' : 'No charge',
      icon: Gift,
      onPress: () => run((store) => store.write(setNoCharge, id, !noCharge)),
    },
  };
  const next = nextSteps(job);
  const unlessNext = (step: JobStep) => !next.includes(step) && steps[step];

  return {
    pending,
    setStatus,
    footer: next.map((step) => steps[step]),
    shortcuts: [
      { label: 'Work order', icon: ClipboardList, onPress: report('workOrder') },
      { label: 'Service report', icon: ClipboardCheck, onPress: report('serviceReport') },
      unlessNext('quote'),
      !billed && !noCharge && unlessNext('invoice'),
    ],
    menu: [
      job.reports.some(({ kind }) => kind === 'serviceReport') && {
        label: 'Another service report',
        detail: 'For a further day on this job',
        icon: ClipboardPlus,
        onPress: report('serviceReport', addReport),
      },
      isOpen(job) && job.scheduledOn !== null && { ...steps.schedule, label: 'Move' },
      !billed && unlessNext('noCharge'),
      isOpen(job)
        ? { label: job.plan ? 'Cancel visit' : 'Cancel job', icon: CircleX, onPress: cancel }
        : unlessNext('reopen'),
    ],
  };
}
