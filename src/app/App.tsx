import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FirstRunNotice } from '@/areas/notice/NoticeScreen';
import { applyLanguage } from '@/i18n/language';
import { watchCalibration } from '@/storage/calibration';
import { settings, useSettings } from '@/storage/settings';

import { loadLaterScreens } from './laterScreens';
import { Navigator } from './Navigator';

/** Long enough for Home to be drawn and answer a first tap before the rest starts loading. */
const PRELOAD_DELAY_MS = 200;

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  const accepted = useSettings((state) => state.disclaimerAcceptedAt !== null);

  useEffect(() => {
    // If a catalogue cannot be fetched, the app starts in English.
    void settings
      .load()
      .then(applyLanguage)
      .finally(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    const preload = setTimeout(loadLaterScreens, PRELOAD_DELAY_MS);
    const stopWatching = watchCalibration();
    return () => {
      clearTimeout(preload);
      stopWatching();
    };
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {ready && (accepted ? <Navigator /> : <FirstRunNotice />)}
    </SafeAreaProvider>
  );
}
