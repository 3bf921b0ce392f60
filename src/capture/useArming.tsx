import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Permission } from '@/device/camera/cameraTypes';
import { Note } from '@/ui/Note';
import { Toggle } from '@/ui/Toggle';

import { CameraChoice } from './CameraChoice';
import { CameraRefused } from './CameraRefused';
import { LowSpaceNote } from './RecordingNotes';
import { checkSpace, type Space } from './space';

interface Findings {
  camera: Permission | 'asking';
  silent?: boolean;
  space?: Space['level'];
}

/** A set-up's switch for recording from the start. Prompts and warnings come here, before the screen is turned away. */
export function useArming(): { armed: boolean; control: ReactNode } {
  const { t } = useTranslation();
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

  const control = (
    <>
      <Toggle
        label={t('capture.arm')}
        detail={t('capture.armDetail')}
        value={armed}
        onChange={(on) => (on ? arm() : setFound(null))}
      />
      {found && <CameraRefused state={found.camera} onRetry={arm} />}
      {found?.space === 'none' && <Note caution text={t('capture.noSpace')} />}
      {found?.space === 'low' && <LowSpaceNote />}
      {found?.silent && <Note text={t('capture.silent')} />}
      {found?.camera === 'granted' && <CameraChoice facing="front" />}
    </>
  );
  return { armed, control };
}
