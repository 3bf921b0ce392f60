import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Linking } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FirstRunNotice } from '@/areas/notice/NoticeScreen';
import { withDeadline } from '@/device/deadline';
import { discardExports } from '@/device/files/sharer';
import { rowTable } from '@/device/rows/rowTable';
import { endFirstDownload, watchDownloads } from '@/device/watchDownloads';
import { applyLanguage } from '@/i18n/language';
import { checkLock } from '@/lock/lock';
import { watchCalibration } from '@/storage/calibration';
import { finishErasure, useErasure } from '@/storage/erasure';
import { settings, useSettings } from '@/storage/settings';

import { ErasureScreen } from './ErasureScreen';
import { loadScreens } from './lazyScreens';
import { Navigator } from './Navigator';
import { OlderTabNotice } from './OlderTabNotice';

/** Long enough for Home to be drawn and answer a first tap before the tools start loading. */
const PRELOAD_DELAY_MS = 200;

/** The app opens in English if its language takes longer than this to arrive, and changes when it does. */
const LANGUAGE_WAIT_MS = 3000;

watchDownloads();

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  const [link, setLink] = useState<string | null>(null);
  const erasure = useErasure();
  const accepted = useSettings((state) => state.disclaimerAcceptedAt !== null);

  useEffect(() => {
    async function start() {
      if (await finishErasure()) setLink('');
      void checkLock();
      // A copy that will not go now goes with the next export.
      discardExports().catch(() => {});
      await settings.load();
      await withDeadline(LANGUAGE_WAIT_MS, applyLanguage()).catch(() => {});
    }
    void start().finally(() => setReady(true));
  }, []);

  const blocked = rowTable.useBlocked();
  useLayoutEffect(() => void ((ready || erasure || blocked) && endFirstDownload()), [ready, erasure, blocked]);

  // Until the notice is accepted there is no navigator to hear a link.
  useEffect(() => {
    if (accepted) return;
    const subscription = Linking.addEventListener('url', ({ url }) => setLink(url));
    return () => subscription.remove();
  }, [accepted]);

  useEffect(() => {
    if (!ready) return;
    const preload = setTimeout(() => loadScreens('tools'), PRELOAD_DELAY_MS);
    const stopWatching = watchCalibration();
    return () => {
      clearTimeout(preload);
      stopWatching();
    };
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {erasure && <ErasureScreen failed={erasure === 'failed'} />}
      {!erasure && !ready && blocked && <OlderTabNotice />}
      {!erasure && ready && (accepted ? <Navigator link={link} /> : <FirstRunNotice />)}
    </SafeAreaProvider>
  );
}
