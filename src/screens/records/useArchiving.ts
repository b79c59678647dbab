import { counted } from '../../core/base/format';
import type { Store } from '../../core/db/store';
import { readLooseEnds, setArchived } from '../../core/records/archive';
import { deleteRecord, previewDeletion } from '../../core/records/deletion';
import { identify, type Owner } from '../../core/timeline/owner';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../ui/Dialog';
import { useToast } from '../../ui/Toast';
import { useOfferUndo } from '../shared/useOfferUndo';
import { RECORD_KINDS } from './record-routes';

const labelOf = (owner: Owner) => RECORD_KINDS[identify(owner).kind].label;

/** Archiving, restoring and deleting any record, with the questions that go before each. */
export function useArchiving() {
  const dialog = useDialog();
  const toast = useToast();
  const offerUndo = useOfferUndo();
  const format = useFormat();
  const { run } = useAction();

  async function mayArchive(store: Store, owner: Owner) {
    const { owedCents, openJobs, holdsSeries } = await store.read(readLooseEnds, owner);
    const warnings = [
      holdsSeries && 'It repeats, and its later visits pause until you restore it.',
      owedCents && `They owe ${format.money(owedCents)}, which will still count as owed.`,
      openJobs && `They have ${counted(openJobs, 'open job')}, which will stay in Jobs.`,
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    const message = warnings.join(' ');
    return dialog.confirm({
      title: `Archive this ${identify(owner).kind}?`,
      message,
      action: 'Archive anyway',
    });
  }

  const restore = (owner: Owner) =>
    run(async (store) => {
      await store.write(setArchived, owner, false);
      toast({ message: `${labelOf(owner)} restored` });
    });

  const archive = (owner: Owner) =>
    run(async (store) => {
      if (!(await mayArchive(store, owner))) return;
      await store.write(setArchived, owner, true);
      offerUndo(`${labelOf(owner)} archived`, async () => restore(owner));
    });

  /** `leave` runs first, so that no screen is left showing a record that has gone. */
  const remove = (owner: Owner, leave?: () => void) =>
    run(async (store) => {
      const { name, obstacle, contents } = await store.read(previewDeletion, owner);
      if (obstacle) return dialog.tell({ title: `${name} must be kept`, message: obstacle });
      const { holdsSeries, comesBack } = await store.read(readLooseEnds, owner);
      const going = Object.entries(contents).flatMap(([noun, n]) => (n ? counted(n, noun) : []));
      const agreed = await dialog.confirm({
        title: `Delete ${name}?`,
        message: [
          holdsSeries && 'It repeats, and deleting it ends the series.',
          comesBack &&
            'It repeats, so it will come back on its usual day. To skip it, use Cancel visit.',
          going.length > 0 && `This also deletes ${going.join(', ')}.`,
          'It cannot be undone, though the app’s snapshots keep a copy for about 30 days.',
        ]
          .filter(Boolean)
          .join(' '),
        action: 'Delete permanently',
        destructive: true,
      });
      if (!agreed) return;
      leave?.();
      await store.write(deleteRecord, owner);
      toast({ message: `${labelOf(owner)} deleted` });
    });

  return { archive, restore, remove };
}
