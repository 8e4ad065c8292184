import './i18n';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { trackDeviceState } from '@/services/network/trackDeviceState';
import { ServicesContext, type Services } from '@/services/services';
import { AccountRoot } from './AccountRoot';
import { ErrorBoundary } from './ErrorBoundary';

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => trackDeviceState(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ErrorBoundary crashReporter={services.crashReporter}>
          <ServicesContext value={services}>
            <AccountRoot />
          </ServicesContext>
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
