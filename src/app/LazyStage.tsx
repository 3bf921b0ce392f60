import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useNavigator } from '@/ui/navigation';

import { LazyScreen } from './LazyScreen';

/** The stages that have been opened. A browser's Forward button would start one again, and its recording with it. */
const opened = new Set<string>();

/** A route that covers the whole screen. */
export function LazyStage(): ReactNode {
  const navigator = useNavigator();
  const { key } = useRoute();
  const [spent] = useState(opened.has(key));
  useEffect(() => {
    opened.add(key);
    if (spent) navigator.goBack();
  }, [key, navigator, spent]);

  // iOS takes what lies under a full-screen modal off the screen, so the app's own provider would miss a rotation.
  return <SafeAreaProvider>{!spent && <LazyScreen />}</SafeAreaProvider>;
}
