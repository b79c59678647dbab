import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/app';
import { useUsageTracking } from '../../hooks/monitoring';
import { Screen } from '../../ui/Screen';
import { useColors } from '../../ui/theme';
import { Boundary, Failure, type FailureProps } from './Boundary';

function failedScreen(props: FailureProps) {
  return (
    <Screen title="Not available" scroll={false}>
      <Failure {...props} />
    </Screen>
  );
}

/** A screen that fails takes only itself down, and keeps its way back. */
export function guardScreen({ children }: { children: ReactElement }) {
  return <Boundary fallback={failedScreen}>{children}</Boundary>;
}

/** The tabs have a guard of their own. */
const OPEN_BEFORE_SET_UP = ['(tabs)', 'welcome', 'settings/restore'];

function OnceSetUp({ children }: { children: ReactElement }) {
  return useBusiness().profile.id === null ? <Redirect href="/welcome" /> : children;
}

/** Covers every route without listing them, so a new one cannot be left open by mistake. */
function guardRoute(screen: { route: { name: string }; children: ReactElement }) {
  const guarded = guardScreen(screen);
  return OPEN_BEFORE_SET_UP.includes(screen.route.name) ? (
    guarded
  ) : (
    <OnceSetUp>{guarded}</OnceSetUp>
  );
}

export function RootStack() {
  useUsageTracking();
  const isSetUp = useBusiness().profile.id !== null;
  const contentStyle = { backgroundColor: useColors().ground };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }} screenLayout={guardRoute}>
      <Stack.Protected guard={isSetUp} redirectTo="/welcome">
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSetUp} redirectTo="/">
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
