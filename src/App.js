import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DesktopHost } from './features/desktop/DesktopHost';
import { WindowGate } from './features/desktop/WindowGate';
import { PassphraseGate } from './features/passphrase/PassphraseGate';
import {
  createQueryClient,
  prioritizeNewQueries,
  subscribeQueriesToDatabase,
} from './features/runtime/queries';
import { RuntimeContext, useIsInForeground, useRuntime, useSetting } from './features/runtime/RuntimeContext';
import { ThemedWindow } from './features/runtime/ThemedWindow';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { getSharedRuntime, startForegroundTasks } from './sync/runtime';
import { ErrorState } from './ui/EmptyState';
import { ErrorBoundary } from './ui/ErrorBoundary';

/** The tasks start after the first screen's queries, which would otherwise wait behind theirs. */
function useForegroundTasks(runtime, isInForeground) {
  const [hasLaunched, setHasLaunched] = useState(false);
  useEffect(() => {
    runtime.database.postponeBulkTasks();
    runtime.database.waitUntilIdle().then(() => setHasLaunched(true));
  }, [runtime]);
  const isActive = hasLaunched && isInForeground;
  useEffect(() => (isActive ? startForegroundTasks(runtime) : undefined), [isActive, runtime]);
}

function RunningApp() {
  const runtime = useRuntime();
  const { desktop } = runtime.services;
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const [appearance] = useSetting('appearance');

  useEffect(() => void runtime.services.applyAppearance(appearance), [appearance, runtime]);
  useEffect(() => subscribeQueriesToDatabase(queryClient, runtime.database), [queryClient, runtime]);
  // In the background, Android would not run the timer that ends a postponement.
  useEffect(
    () => (isInForeground ? prioritizeNewQueries(queryClient, runtime.database) : undefined),
    [isInForeground, queryClient, runtime],
  );
  useForegroundTasks(runtime, isInForeground);

  return (
    <ThemedWindow services={runtime.services} appearance={appearance}>
      <ErrorBoundary onError={runtime.services.hideSplashScreen}>
        <PassphraseGate>
          <RootNavigator />
          {desktop && <DesktopHost desktop={desktop} />}
        </PassphraseGate>
      </ErrorBoundary>
    </ThemedWindow>
  );
}

function RuntimeLoader({ services }) {
  const {
    data: runtime,
    error,
    refetch,
  } = useQuery({
    queryKey: ['runtime'],
    queryFn: () => getSharedRuntime(services),
    structuralSharing: false,
  });
  useEffect(() => {
    if (error) services.hideSplashScreen?.();
  }, [error, services]);
  // Until the appearance setting has loaded, the splash screen or the page supplies the background.
  if (!runtime) {
    return (
      error && (
        <ThemedWindow services={services}>
          <ErrorState error={error} onRetry={refetch} />
        </ThemedWindow>
      )
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <RunningApp />
    </RuntimeContext>
  );
}

export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <WindowGate services={services}>
                <RuntimeLoader services={services} />
              </WindowGate>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
