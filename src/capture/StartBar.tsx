import CircleDot from 'lucide-react-native/icons/circle-dot';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Permission } from '@/device/camera/cameraTypes';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { SmallToggle } from '@/ui/Toggle';
import { useKeyboardOpen, useLayout } from '@/ui/useLayout';

import { CameraChoice } from './CameraChoice';
import { CameraRefused } from './CameraRefused';
import { Framing } from './Framing';
import { LowSpaceNote } from './RecordingNotes';
import { checkSpace, type Space } from './space';

interface Findings {
  camera: Permission | 'asking';
  silent?: boolean;
  space?: Space['level'];
}

interface Props {
  disabled?: boolean;
  onStart: (record: boolean) => void;
  /** Shown while it is set to record. */
  children?: ReactNode;
}

/**
 * Start, and beside it the switch for recording from the start, for a `Footer`. Prompts, warnings and the camera's
 * picture come here, before the screen is turned away.
 */
export function StartBar({ disabled, onStart, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { heightPx, largeText } = useLayout();
  const typing = useKeyboardOpen();
  const [found, setFound] = useState<Findings | null>(null);
  const armed = found?.camera === 'granted' || found?.camera === 'asking';

  async function arm() {
    setFound({ camera: 'asking' });
    const camera = await cameraAccess.ask('camera');
    const rest = camera === 'granted' && {
      silent: (await cameraAccess.ask('microphone')) !== 'granted',
      space: (await checkSpace()).level,
    };
    setFound((before) => before && { camera, ...rest });
  }

  return (
    <>
      {found && !typing && (
        <ScrollView tabIndex={0} style={{ maxHeight: heightPx * 0.24 }}>
          <CameraRefused state={found.camera} onRetry={arm} />
          {found.space === 'none' && <Note caution text={t('capture.noSpace')} />}
          {found.space === 'low' && <LowSpaceNote />}
          {found.camera === 'granted' && <Framing />}
          {armed && children}
          {found.silent && <Note text={t('capture.silent')} />}
          {found.camera === 'granted' && <CameraChoice facing="front" />}
        </ScrollView>
      )}
      <View style={styles.row}>
        <SmallToggle
          name={t('capture.arm')}
          label={largeText ? CircleDot : t('capture.record')}
          value={armed}
          onChange={(on) => (on ? arm() : setFound(null))}
        />
        <Button
          kind="primary"
          glyph={largeText ? undefined : armed ? CircleDot : Play}
          label={t('setUp.start')}
          disabled={disabled}
          onPress={() => onStart(armed)}
          style={styles.start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }, start: { flexGrow: 1 } });
