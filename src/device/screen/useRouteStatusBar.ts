import { NavigationContext } from '@react-navigation/native';
import { isRunningInExpoGo } from 'expo';
import { useContext, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/**
 * iOS asks the route in front how the status bar should look, and a route ignores `<StatusBar>`. Expo Go is left out,
 * since these options are an error there unless its own Info.plist allows them.
 */
export function useRouteStatusBar(look: 'light' | 'dark' | 'hidden'): void {
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios' || isRunningInExpoGo()) return;
    navigation?.setOptions(
      look === 'hidden' ? { statusBarHidden: true } : { statusBarHidden: false, statusBarStyle: look },
    );
  }, [navigation, look]);
}
