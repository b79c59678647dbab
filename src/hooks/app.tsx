import { createContext, use, type ComponentType, type Context } from 'react';
import type { CalendarDate } from '../core/base/calendar';
import type { Device } from '../core/base/device';
import type { Format } from '../core/base/format';
import type { Store } from '../core/db/store';
import type { Profile } from '../core/settings/profile';
import type { StoredRate } from '../core/settings/tax-rates';

/** The device, and the one service that needs React: a view of a page that is about to print. */
export interface AppDevice extends Device {
  /** Fits a page that is `width` CSS pixels wide to the screen. It runs no scripts. */
  PageView: ComponentType<{ html: string; width: number }>;
}

/** What nearly every screen needs, kept current after each commit and at midnight. */
export interface Business {
  profile: Profile;
  rates: StoredRate[];
  format: Format;
  today: CalendarDate;
}

export const DeviceContext = createContext<AppDevice | null>(null);
export const StoreContext = createContext<Store | null>(null);
export const BusinessContext = createContext<Business | null>(null);
export const NowContext = createContext<Date | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook must be used under Root');
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useStore = () => useProvided(StoreContext);
export const useBusiness = () => useProvided(BusinessContext);
export const useFormat = () => useBusiness().format;
/** The time, to the minute. Drawing is memoised, so it must not read the device's clock. */
export const useNow = () => useProvided(NowContext);
