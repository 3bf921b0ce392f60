import { useEffect, useState } from 'react';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Permission } from '@/device/camera/cameraTypes';
import { useInForeground } from '@/device/useInForeground';

/** A permission that was given earlier is known well within this. */
const ANSWER_MS = 1000;

/** Whether `asking` has lasted so long that a prompt must be up. A browser's can be overlooked for ever. */
export function useUnanswered(asking: boolean): boolean {
  const [late, setLate] = useState(false);
  useEffect(() => {
    if (!asking) return;
    const timer = setTimeout(() => setLate(true), ANSWER_MS);
    return () => {
      clearTimeout(timer);
      setLate(false);
    };
  }, [asking]);
  return asking && late;
}

export type Access = Permission | 'asking' | 'unanswered';

/** Asks for the camera when a screen opens, and notices a permission given in the system's settings on return. */
export function useCameraAccess(): { state: Access; ask(): void } {
  const [state, setState] = useState<Permission | 'asking'>('asking');
  useEffect(() => {
    if (state === 'asking') void cameraAccess.ask('camera').then(setState);
  }, [state]);

  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground && state === 'denied')
      void cameraAccess.isGranted().then((granted) => granted && setState('granted'));
  }, [inForeground, state]);

  return { state: useUnanswered(state === 'asking') ? 'unanswered' : state, ask: () => setState('asking') };
}
