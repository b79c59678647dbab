import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { recoverPhotos } from '../../core/attachments/picking';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../ui/Toast';
import { recordPath } from '../records/record-routes';

/** At start, attaches a photo that Android closed the app behind, and returns to its record. */
export function usePhotoRecovery() {
  const device = useDevice();
  const router = useRouter();
  const toast = useToast();
  const { run } = useAction();

  const recover = useEffectEvent(() =>
    run(async (store) => {
      const recovered = await recoverPhotos(store, device);
      if (!recovered) return;
      router.push(recordPath(recovered.owner));
      toast({ message: recovered.problems[0] ?? 'Your photo was saved under Attachments.' });
    }),
  );
  useEffect(() => recover(), []);
}
