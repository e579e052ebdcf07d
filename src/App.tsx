import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider } from './components/common/DialogProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FatalErrorScreen } from './components/common/FatalErrorScreen';
import { ToastProvider } from './components/common/Toast';
import { colors } from './constants/theme';
import { ClockProvider } from './context/ClockContext';
import { MotionProvider } from './context/MotionContext';
import { ServicesContext } from './context/ServicesContext';
import type { DeviceServices } from './device/deviceServices';
import { createQueryClient } from './hooks/journalCache';
import { useStartup } from './hooks/useStartup';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

/** The entry point supplies `services` and the safe-area provider. */
export function App({ services }: { services: DeviceServices }): ReactElement {
  const { startup, retry } = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary>
          {startup.status === 'ready' && <Journal services={startup.services} />}
          {startup.status === 'error' && (
            <FatalErrorScreen reason={startup.reason} onRetry={retry} />
          )}
        </ErrorBoundary>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function Journal({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ClockProvider>
          <MotionProvider>
            <ToastProvider>
              <DialogProvider>
                <RootNavigator />
              </DialogProvider>
            </ToastProvider>
          </MotionProvider>
        </ClockProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
