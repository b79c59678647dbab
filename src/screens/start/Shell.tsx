import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createMonitoring } from '../../core/settings/monitoring';
import { DeviceContext, type AppDevice } from '../../hooks/app';
import { MonitoringContext } from '../../hooks/monitoring';
import { DialogProvider } from '../../ui/Dialog';
import { useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/Toast';
import { Startup } from './Startup';

/** Everything that the routes stand on. */
export function Shell({ device, children }: { device: AppDevice; children: ReactNode }) {
  const [monitoring] = useState(() => createMonitoring(device));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().ground }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <MonitoringContext value={monitoring}>
              <DialogProvider>
                <ToastProvider>
                  <StatusBar style="auto" />
                  <Startup>{children}</Startup>
                </ToastProvider>
              </DialogProvider>
            </MonitoringContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
