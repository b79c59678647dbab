import { counted } from '../../core/base/format';
import { completeVisits, restoreStatuses } from '../../core/jobs/completing';
import type { VisitRef } from '../../core/jobs/series';
import { useAction } from '../../hooks/useAction';
import { useOfferUndo } from '../shared/useOfferUndo';

/** Ticks jobs off from a list, without opening each. */
export function useCompleteVisits() {
  const offerUndo = useOfferUndo();
  const { run } = useAction();
  return (visits: VisitRef[]) =>
    run(async (store) => {
      const before = await store.write(completeVisits, visits);
      offerUndo(`${counted(visits.length, 'job')} completed`, () =>
        store.write(restoreStatuses, before),
      );
    });
}
