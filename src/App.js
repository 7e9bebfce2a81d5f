import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { createQueryClient, subscribeQueriesToDatabase } from './features/runtime/queries';
import { RuntimeContext, useIsInForeground, useRuntime, useSetting } from './features/runtime/RuntimeContext';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { getSharedRuntime, startForegroundTasks } from './sync/runtime';
import { ErrorState } from './ui/EmptyState';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { OverlayHost } from './ui/overlays/OverlayHost';
import { ColorSchemeContext } from './ui/theme';
import { PALETTES } from './ui/tokens';

function ThemedWindow({ services, appearance = 'system', children }) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const backgroundColor = PALETTES[colorScheme].background;
  useEffect(() => void services.setWindowColor?.(backgroundColor), [backgroundColor, services]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaView edges={['left', 'right']} style={[styles.window, { backgroundColor }]}>
        {children}
        <OverlayHost />
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

function RunningApp() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const [appearance] = useSetting('appearance');

  useEffect(() => void runtime.services.applyAppearance(appearance), [appearance, runtime]);
  useEffect(() => subscribeQueriesToDatabase(queryClient, runtime.database), [queryClient, runtime]);
  useEffect(() => (isInForeground ? startForegroundTasks(runtime) : undefined), [isInForeground, runtime]);

  return (
    <ThemedWindow services={runtime.services} appearance={appearance}>
      <ErrorBoundary onError={runtime.services.hideSplashScreen}>
        <RootNavigator />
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
  if (!runtime) {
    return (
      <ThemedWindow services={services}>
        {error && <ErrorState error={error} onRetry={refetch} />}
      </ThemedWindow>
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
              <RuntimeLoader services={services} />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
