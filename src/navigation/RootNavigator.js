import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ONBOARDING_SCREENS, SECTIONS, STACK_SCREENS } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { SectionTabBar } from './SectionTabBar';
import { useAccounts } from '../features/accounts/useAccounts';
import { useMailtoLinks } from '../features/composer/useMailtoLinks';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { refetchFocusedQueries } from '../features/runtime/queries';
import { useRuntime } from '../features/runtime/RuntimeContext';
import { ScreenShortcuts } from '../features/shortcuts/ScreenShortcuts';
import { ErrorState } from '../ui/EmptyState';
import { TabBarOverlapContext } from '../ui/layout';
import { useColors } from '../ui/theme';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // On the web a card grows with its content unless it has `flex: 1`, and a list would render every row.
  cardStyle: { flex: 1 },
  // On the web, ScreenLayout hides a covered screen.
  detachPreviousScreen: Platform.OS !== 'web',
};
// Unlike the option `animation: 'fade'`, this keeps the direction of the iOS back gesture.
const REDUCED_MOTION_OPTIONS = {
  ...STACK_OPTIONS,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};
// The page's title has the unread count, which the notifications service maintains.
const DOCUMENT_TITLE = { enabled: false };

const renderScreenLayout = (props) => (
  <ScreenLayout>
    <ScreenShortcuts {...props} />
  </ScreenLayout>
);
const renderSectionLayout = (props) => <ScreenLayout {...props} />;

function SectionTabs() {
  useMailtoLinks();
  useNotificationTaps();
  return (
    <TabBarOverlapContext value>
      <Tabs.Navigator
        screenLayout={renderSectionLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <SectionTabBar {...props} />}
      >
        {Object.entries(SECTIONS).map(([name, { getComponent }]) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
    </TabBarOverlapContext>
  );
}

export function RootNavigator() {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const { data: accounts, error, isPending, refetch } = useAccounts();
  const queryClient = useQueryClient();
  const isMotionReduced = useReducedMotion();
  const { desktop, hideSplashScreen } = useRuntime().services;
  useEffect(() => {
    if (!isPending) hideSplashScreen?.();
  }, [hideSplashScreen, isPending]);
  if (!accounts) return error && <ErrorState error={error} onRetry={refetch} />;

  function handleStateChange() {
    desktop?.clearSelection();
    refetchFocusedQueries(queryClient);
  }

  const screens =
    accounts.length === 0 ? ONBOARDING_SCREENS : { Sections: () => SectionTabs, ...STACK_SCREENS };
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} onStateChange={handleStateChange}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={isMotionReduced ? REDUCED_MOTION_OPTIONS : STACK_OPTIONS}
      >
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
