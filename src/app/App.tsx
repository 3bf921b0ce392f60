import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FirstRunNotice } from '@/areas/notice/NoticeScreen';
import { discardExports } from '@/device/files/sharer';
import { applyLanguage } from '@/i18n/language';
import { checkLock } from '@/lock/lock';
import { watchCalibration } from '@/storage/calibration';
import { finishErasure, useErasure } from '@/storage/erasure';
import { settings, useSettings } from '@/storage/settings';

import { ErasureScreen } from './ErasureScreen';
import { loadLazyScreens } from './lazyScreens';
import { Navigator } from './Navigator';
import { TapShield } from './TapShield';

/** Long enough for Home to be drawn and answer a first tap before the rest starts loading. */
const PRELOAD_DELAY_MS = 200;

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  const [link, setLink] = useState<string | null>(null);
  const erasure = useErasure();
  const accepted = useSettings((state) => state.disclaimerAcceptedAt !== null);
  const [noticeShown, setNoticeShown] = useState(false);
  if (ready && !accepted && !noticeShown) setNoticeShown(true);

  useEffect(() => {
    async function start() {
      if (await finishErasure()) setLink('');
      void checkLock();
      // A copy that will not go now goes with the next export.
      discardExports().catch(() => {});
      await settings.load();
      await applyLanguage();
    }
    void start().finally(() => setReady(true));
  }, []);

  // Until the notice is accepted there is no navigator to hear a link.
  useEffect(() => {
    if (accepted) return;
    const subscription = Linking.addEventListener('url', ({ url }) => setLink(url));
    return () => subscription.remove();
  }, [accepted]);

  useEffect(() => {
    if (!ready) return;
    const preload = setTimeout(loadLazyScreens, PRELOAD_DELAY_MS);
    const stopWatching = watchCalibration();
    return () => {
      clearTimeout(preload);
      stopWatching();
    };
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {erasure && <ErasureScreen failed={erasure === 'failed'} />}
      {!erasure && ready && (accepted ? <Navigator link={link} /> : <FirstRunNotice />)}
      {accepted && noticeShown && <TapShield />}
    </SafeAreaProvider>
  );
}
