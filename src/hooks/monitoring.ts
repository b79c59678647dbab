import { useSegments } from 'expo-router';
import { createContext, use, useEffect } from 'react';
import { AppState } from 'react-native';
import type { Monitoring } from '../core/settings/monitoring';

export const MonitoringContext = createContext<Monitoring | null>(null);

export function useMonitoring(): Monitoring {
  const monitoring = use(MonitoringContext);
  if (!monitoring) throw new Error('useMonitoring must be used under Root');
  return monitoring;
}

/** Notes each screen, and sends the day's usage when the app is put away. */
export function useUsageTracking(): void {
  const { sawScreen, sendUsage, report } = useMonitoring();
  // Segments are the names of route files, so they hold `[id]` and never an id.
  const pattern = `/${useSegments().join('/')}`;
  useEffect(() => sawScreen(pattern), [sawScreen, pattern]);
  useEffect(() => {
    const putAway = AppState.addEventListener('change', (state) => {
      if (state === 'background') sendUsage().catch(report);
    });
    return () => putAway.remove();
  }, [sendUsage, report]);
}
