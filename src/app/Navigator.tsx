import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { CalibrationScreen } from '@/areas/calibration/CalibrationScreen';
import { HomeScreen } from '@/areas/home/HomeScreen';
import { NoticeScreen } from '@/areas/notice/NoticeScreen';
import { SettingsScreen } from '@/areas/settings/SettingsScreen';
import { ROUTE_GROUPS, type RouteGroup, ROUTES } from '@/routes/routes';
import type { RouteName } from '@/ui/navigation';
import { useColours, useScheme } from '@/ui/theme';

import { ErrorScreen } from './ErrorScreen';
import { LazyScreen } from './LazyScreen';
import { useLinks } from './useLinks';

const Stack = createNativeStackNavigator();

// iOS would otherwise take a drag anywhere on the screen for a swipe back.
const PAGE: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };
const STAGE: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'none',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
};

const START_SCREENS: Record<keyof typeof ROUTE_GROUPS.start, ComponentType> = {
  home: HomeScreen,
  settings: SettingsScreen,
  notice: NoticeScreen,
  calibration: CalibrationScreen,
};

const SCREENS = (Object.keys(ROUTE_GROUPS) as RouteGroup[]).flatMap((group) =>
  (Object.keys(ROUTE_GROUPS[group]) as RouteName[]).map((name) => (
    <Stack.Screen
      key={name}
      name={name}
      component={
        group === 'start'
          ? START_SCREENS[name as keyof typeof START_SCREENS]
          : () => <LazyScreen name={name} group={group} />
      }
      options={ROUTES[name].address === null ? STAGE : undefined}
    />
  )),
);

/** `link` takes the place of the one that the app was opened with. */
export function Navigator({ link }: { link: string | null }): ReactNode {
  const { t, i18n } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColours().paper } };
  return (
    <NavigationContainer
      {...useLinks(link)}
      direction={i18n.dir()}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator
        screenOptions={PAGE}
        screenLayout={({ children }) => <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>}
      >
        {SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
