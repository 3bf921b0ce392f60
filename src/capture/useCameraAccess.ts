import { useEffect, useState } from 'react';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Permission } from '@/device/camera/cameraTypes';
import { useInForeground } from '@/device/useInForeground';

/** Asks for the camera when a screen opens, and notices a permission given in the system's settings on return. */
export function useCameraAccess(): { state: Permission | 'asking'; ask(): void } {
  const [state, setState] = useState<Permission | 'asking'>('asking');
  useEffect(() => {
    if (state === 'asking') void cameraAccess.ask('camera').then(setState);
  }, [state]);

  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground && state === 'denied')
      void cameraAccess.isGranted().then((granted) => granted && setState('granted'));
  }, [inForeground, state]);

  return { state, ask: () => setState('asking') };
}
