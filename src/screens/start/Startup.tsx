import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { SCRATCH_FOLDER } from '../../core/base/services/files';
import { openStore, type Store } from '../../core/db/store';
import { useDevice } from '../../hooks/app';
import { StoreProvider } from '../../hooks/StoreProvider';
import { Boundary, Failure } from './Boundary';

/** Opens the store, and shows the app or why it could not start. */
export function Startup({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [outcome, setOutcome] = useState<{ store: Store } | { error: unknown } | null>(null);

  useEffect(() => {
    if (outcome) return;
    device.files
      .remove(SCRATCH_FOLDER)
      .then(() => openStore(device))
      .then(
        (store) => setOutcome({ store }),
        (error: unknown) => {
          SplashScreen.hide();
          setOutcome({ error });
        },
      );
  }, [device, outcome]);

  if (!outcome) return null;
  if ('error' in outcome) return <Failure error={outcome.error} retry={() => setOutcome(null)} />;
  return (
    <Boundary Fallback={Failure}>
      <StoreProvider store={outcome.store}>{children}</StoreProvider>
    </Boundary>
  );
}
