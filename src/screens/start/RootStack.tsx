import { Stack } from 'expo-router';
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

export function RootStack() {
  useUsageTracking();
  const isSetUp = useBusiness().profile.id !== null;
  const contentStyle = { backgroundColor: useColors().ground };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }} screenLayout={guardScreen}>
      <Stack.Protected guard={isSetUp} redirectTo="/welcome">
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSetUp} redirectTo="/">
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
