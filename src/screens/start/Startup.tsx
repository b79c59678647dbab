import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { startBook, type StartedBook } from '../../core/backup/start';
import { DAMAGED_RECORDS, isDamagedDatabase } from '../../core/base/faults';
import { Refusal } from '../../core/base/refusal';
import { setDatabaseAside } from '../../core/db/snapshots';
import { useDevice } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { StoreProvider } from '../../hooks/StoreProvider';
import { useDialog } from '../../ui/Dialog';
import { Boundary } from './Boundary';
import { FailedStart } from './FailedStart';

/** Long enough for Home to have loaded first. */
const TIDY_DELAY_MS = 2000;

/** Opens the store, and shows the app or why it could not start. */
export function Startup({ children }: { children: ReactNode }) {
  const device = useDevice();
  const { load, report } = useMonitoring();
  const [outcome, setOutcome] = useState<StartedBook | { error: unknown } | null>(null);
  const book = outcome && 'store' in outcome ? outcome : null;
  useHousekeeping(book);

  useEffect(() => {
    if (outcome) return;
    load()
      .catch(report)
      .then(() => startBook(device, report))
      .then(setOutcome, (error: unknown) => {
        report(error);
        SplashScreen.hide();
        setOutcome({ error });
      });
  }, [device, outcome, load, report]);

  async function setAside() {
    try {
      await book?.store.close();
      await setDatabaseAside(device);
      setOutcome(null);
    } catch (error) {
      report(error);
      setOutcome({ error });
    }
  }

  if (!outcome) return null;
  if ('error' in outcome) {
    return <FailedStart error={outcome.error} retry={() => setOutcome(null)} setAside={setAside} />;
  }
  return (
    <Boundary fallback={(failure) => <FailedStart {...failure} setAside={setAside} />}>
      <StoreProvider store={outcome.store}>{children}</StoreProvider>
    </Boundary>
  );
}

function useHousekeeping(book: StartedBook | null) {
  const dialog = useDialog();
  const { report } = useMonitoring();
  useEffect(() => {
    if (!book) return;
    const tidyUp = () =>
      void book.tidyUp().catch(async (error: unknown) => {
        report(error);
        if (error instanceof Refusal || isDamagedDatabase(error)) {
          await dialog.tell({ title: 'Your records need attention', message: DAMAGED_RECORDS });
        }
      });
    const timer = setTimeout(tidyUp, TIDY_DELAY_MS);
    const resume = AppState.addEventListener('change', (state) => state === 'active' && tidyUp());
    return () => {
      clearTimeout(timer);
      resume.remove();
    };
  }, [book, dialog, report]);
}
