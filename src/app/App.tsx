import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FirstRunNotice } from '@/areas/notice/NoticeScreen';
import { discardExports } from '@/device/files/sharer';
import { applyLanguage } from '@/i18n/language';
import { checkLock } from '@/lock/lock';
import { watchCalibration } from '@/storage/calibration';
import { finishErasure, useErasure } from '@/storage/erasure';
import { settings, useSettings } from '@/storage/settings';

import { ErasureScreen } from './ErasureScreen';
import { loadLaterScreens } from './laterScreens';
import { Navigator } from './Navigator';

/** Long enough for Home to be drawn and answer a first tap before the rest starts loading. */
const PRELOAD_DELAY_MS = 200;

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  const [erased, setErased] = useState(false);
  const erasure = useErasure();
  const accepted = useSettings((state) => state.disclaimerAcceptedAt !== null);

  useEffect(() => {
    async function start() {
      setErased(await finishErasure());
      void checkLock();
      // A copy that will not go now goes with the next export.
      discardExports().catch(() => {});
      await settings.load();
      await applyLanguage();
    }
    void start().finally(() => setReady(true));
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
      {erasure && <ErasureScreen failed={erasure === 'failed'} />}
      {!erasure && ready && (accepted ? <Navigator atHome={erased} /> : <FirstRunNotice />)}
    </SafeAreaProvider>
  );
}
