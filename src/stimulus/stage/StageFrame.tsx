import { type ReactNode, useRef } from 'react';
import { type HostInstance, StyleSheet } from 'react-native';

import { useScreenFocus } from '@/device/controls/focus';
import { useKeys } from '@/device/controls/useKeys';
import { FullScreen } from '@/device/screen/FullScreen';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { Direction } from '@/ui/Direction';
import { FixedScheme } from '@/ui/theme';

/** What every full-screen view needs: no system bars, a display that stays on, dark controls, and Esc to leave. */
export function StageFrame({ onExit, children }: { onExit: () => void; children: ReactNode }): ReactNode {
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
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: '#000000', overflow: 'hidden' } });
