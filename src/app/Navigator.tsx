import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { CalibrationScreen } from '@/areas/calibration/CalibrationScreen';
import { AREAS } from '@/areas/entries';
import { HomeScreen } from '@/areas/home/HomeScreen';
import { NoticeScreen } from '@/areas/notice/NoticeScreen';
import { SettingsScreen } from '@/areas/settings/SettingsScreen';
import { TOOLS } from '@/tools/entries';
import type { Entry } from '@/ui/navigation';
import { useColours, useScheme } from '@/ui/theme';

import { ErrorScreen } from './ErrorScreen';
import { LazyScreen } from './LazyScreen';
import { LazyStage } from './LazyStage';
import { linking, stateOfLink } from './linking';

const Stack = createNativeStackNavigator();

// iOS would otherwise take a drag anywhere on the screen for a swipe back.
const PAGE: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };
const STAGE: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'none',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
};

const LAZY_ROUTES = [...TOOLS, ...AREAS].flatMap(({ id, routes }: Entry) =>
  Object.entries({ [id]: 'page', ...routes }),
);

/** `link` takes the place of the one that the app was opened with, which a phone remembers across a restart. */
export function Navigator({ link }: { link: string | null }): ReactNode {
  const { t, i18n } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColours().paper } };
  return (
    <NavigationContainer
      linking={linking}
      initialState={link === null ? undefined : stateOfLink(link)}
      direction={i18n.dir()}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator
        screenOptions={PAGE}
        screenLayout={({ children }) => <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>}
      >
        <Stack.Screen name="home" component={HomeScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
        <Stack.Screen name="notice" component={NoticeScreen} />
        <Stack.Screen name="calibration" component={CalibrationScreen} />
        {LAZY_ROUTES.map(([name, kind]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={kind === 'stage' ? LazyStage : LazyScreen}
            options={kind === 'stage' ? STAGE : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
