import { ExpoRoot } from 'expo-router';
import type { AppDevice } from './hooks/app';
import { Shell } from './screens/start/Shell';

const routes = require.context('./app');

export function Root({ device }: { device: AppDevice }) {
  return (
    <Shell device={device}>
      <ExpoRoot context={routes} />
    </Shell>
  );
}
