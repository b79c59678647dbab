import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { describeMatch, type Comparable } from '../../core/contacts/duplicate-keys';
import { findNewDuplicates } from '../../core/contacts/duplicates';
import type { Store } from '../../core/db/store';
import { asOwner } from '../../core/timeline/owner';
import { useDialog } from '../../ui/Dialog';
import { describeKind, RECORD_KINDS, recordPath } from './record-routes';

const MOST_LISTED = 5;

/**
 * Gives whether to go on and save a contact, asking first if it matches another. "Open existing"
 * opens over the form, so going back finds what was typed.
 */
export function useDuplicateWarning() {
  const dialog = useDialog();
  const router = useRouter();

  return async (store: Store, contact: Comparable & { id?: string }, before: Comparable = {}) => {
    const matches = (await store.read(findNewDuplicates, contact, before)).slice(0, MOST_LISTED);
    if (matches.length === 0) return true;

    const choice = await dialog.choose({
      title: 'Possible duplicate',
      message: 'You may already have this person.',
      options: [
        ...matches.map((match) => ({
          label: 'Open existing',
          detail: `${match.name} · ${describeKind(match)} · ${describeMatch(match.fields)}`,
          icon: RECORD_KINDS[match.kind].icon,
          path: recordPath(asOwner(match)),
        })),
        { label: 'Save anyway', icon: Plus, path: null },
      ],
    });
    if (choice?.path) router.push(choice.path);
    return choice?.path === null;
  };
}
