import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { localDate } from '../core/base/calendar';
import { formatFor } from '../core/base/format';
import type { Reader, Store } from '../core/db/store';
import { readProfile } from '../core/settings/profile';
import { readTaxRates } from '../core/settings/tax-rates';
import { BusinessContext, NowContext, StoreContext, useDevice, useStore } from './app';

const CLOCK_CHECK_MS = 10_000;
const minuteOf = (time: Date) => Math.floor(time.getTime() / 60_000);

const createClient = () =>
  new QueryClient({
    // Without `always`, reads would pause whenever the phone has no signal.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });

/** Refreshes every read after each commit, on resume and when the date changes. */
export function StoreProvider({ store, children }: { store: Store; children: ReactNode }) {
  const [client] = useState(createClient);
  const { now } = useDevice();
  const [time, setTime] = useState(now);

  useEffect(() => {
    const refresh = () => {
      // A first load that is still running is not restarted unless it is cancelled.
      void client.cancelQueries().then(() => client.invalidateQueries());
    };
    let today = localDate(now());
    const tick = ({ isResuming = false } = {}) => {
      const current = now();
      setTime((shown) => (minuteOf(shown) === minuteOf(current) ? shown : current));
      if (isResuming || today !== localDate(current)) refresh();
      today = localDate(current);
    };
    const clock = setInterval(() => tick(), CLOCK_CHECK_MS);
    const resume = AppState.addEventListener('change', (state) =>
      tick({ isResuming: state === 'active' }),
    );
    const stopListening = store.onCommit(refresh);
    return () => {
      clearInterval(clock);
      resume.remove();
      stopListening();
    };
  }, [client, store, now]);

  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>
        <NowContext value={time}>
          <BusinessProvider>{children}</BusinessProvider>
        </NowContext>
      </QueryClientProvider>
    </StoreContext>
  );
}

async function readBusiness(r: Reader) {
  return { profile: await readProfile(r), rates: await readTaxRates(r), today: r.today };
}

function BusinessProvider({ children }: { children: ReactNode }) {
  const store = useStore();
  const { locale } = useDevice();
  const { data } = useQuery({
    queryKey: ['business'],
    queryFn: () => store.read(readBusiness),
    throwOnError: true,
  });
  const business = data && { ...data, format: formatFor(locale, data.profile.currency) };
  return business && <BusinessContext value={business}>{children}</BusinessContext>;
}
