import { type ReactNode, useRef } from 'react';
import { type HostInstance, StyleSheet } from 'react-native';

import type { Recorder } from '@/capture/recorder';
import { DoubleTapCover } from '@/device/controls/doubleTap';
import { useScreenFocus } from '@/device/controls/focus';
import { useKeys } from '@/device/controls/useKeys';
import { FullScreen } from '@/device/screen/FullScreen';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { Direction } from '@/ui/Direction';
import { useNavigator } from '@/ui/navigation';
import { FixedScheme } from '@/ui/theme';

/** Leaves the stage. It does so once, though Esc in a browser can arrive twice: as a key and as the end of full screen. */
export function useStageExit(): () => void {
  const navigator = useNavigator();
  return () => void (navigator.isFocused() && navigator.goBack());
}

/** What every full-screen view needs: no system bars, a display that stays on, dark controls, and Esc to leave. */
export function StageFrame({ recorder, children }: { recorder?: Recorder; children: ReactNode }): ReactNode {
  const exit = useStageExit();
  // A browser may end full screen to show a permission prompt, which is not the user leaving.
  const onExit = () => recorder?.use.getState().phase !== 'asking' && exit();
  useKeys({ Escape: onExit });
  const stage = useRef<HostInstance>(null);
  useScreenFocus(stage);
  return (
    <FixedScheme value="dark">
      <Direction ref={stage} role="main" style={styles.frame} onAccessibilityEscape={onExit}>
        <FullScreen onLeft={onExit} />
        <KeepAwake />
        {children}
      </Direction>
      <DoubleTapCover />
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: '#000000', overflow: 'hidden' } });
