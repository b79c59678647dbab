import { pickFiles, type FileSource } from '../../core/attachments/picking';
import type { StoredFile } from '../../core/attachments/stored-files';
import type { Store } from '../../core/db/store';
import type { Owner } from '../../core/timeline/owner';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../ui/Dialog';

/**
 * Takes or chooses files, hands the stored ones to `keep`, and explains any that were left out. If
 * Android closes the app behind the camera, the photo is attached to `owner` at the next start.
 */
export function usePickFiles(owner: Owner, keep: (files: StoredFile[], store: Store) => unknown) {
  const device = useDevice();
  const dialog = useDialog();
  const { run, pending } = useAction();

  const pick = (source: FileSource) =>
    run(async (store) => {
      const { files, problems } = await pickFiles(store, device, owner, source);
      if (files.length > 0) await keep(files, store);
      if (problems.length > 0)
        await dialog.tell({ title: 'Not added', message: problems.join('\n\n') });
    });

  return { pick, pending };
}
