import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Wrench from 'lucide-react-native/icons/wrench';
import type { JobStatus } from '../../core/db/tables/jobs';
import { endSeries, skipVisit } from '../../core/jobs/cancelling';
import type { Visit } from '../../core/jobs/schedule';
import { storeVisit, type VisitRef } from '../../core/jobs/series';
import { setJobStatus } from '../../core/jobs/status';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../ui/Dialog';
import { useOfferUndo } from '../shared/useOfferUndo';

/** What can be done with one visit of a series, stored or projected. */
export function useVisitActions() {
  const router = useRouter();
  const dialog = useDialog();
  const offerUndo = useOfferUndo();
  const { run } = useAction();

  const cancelOptions = (visit: VisitRef & { status: JobStatus }) => [
    {
      label: 'Skip this visit',
      detail: 'Later visits go ahead',
      icon: SkipForward,
      onPress: () =>
        run(async (store) => {
          const id = await store.write(skipVisit, visit);
          offerUndo('Visit skipped', () => store.write(setJobStatus, id, visit.status));
        }),
    },
    {
      label: 'End the series',
      detail: 'Cancels this visit and all after it',
      icon: CalendarOff,
      destructive: true,
      onPress: () =>
        run(async (store) => {
          const isSure = await dialog.confirm({
            title: 'End the series here?',
            message: 'Earlier visits and their invoices stay as they are.',
            action: 'End the series',
            cancel: 'Keep it going',
            destructive: true,
          });
          if (isSure) await store.write(endSeries, visit);
        }),
    },
  ];

  function open(visit: Visit) {
    const { jobId, visitNumber } = visit;
    if (!visitNumber) return router.push(`/job/${jobId}`);
    dialog.menu(`${visit.title}, ${visit.customerName}`, [
      {
        label: 'Open this visit',
        detail: 'To work on it or change its lines',
        icon: Wrench,
        onPress: () =>
          run(async (store) => router.push(`/job/${await store.write(storeVisit, visit)}`)),
      },
      {
        label: 'Move',
        icon: CalendarClock,
        onPress: () => router.push(`/job/move?id=${jobId}&visit=${visitNumber}`),
      },
      ...cancelOptions(visit),
    ]);
  }

  /** Undefined when the user backs out. */
  async function askMoveScope() {
    const answer = await dialog.choose({
      title: 'Move which visits?',
      options: [
        {
          scope: 'thisVisit',
          label: 'Only this visit',
          detail: 'Later visits stay where they are',
        },
        {
          scope: 'thisAndLater',
          label: 'This and later',
          detail: 'The series follows the new day and time',
        },
      ],
    });
    return answer?.scope;
  }

  return { open, cancelOptions, askMoveScope };
}
