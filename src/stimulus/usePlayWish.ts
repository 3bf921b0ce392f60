import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useOnBackground } from '@/device/useOnBackground';

interface PlayWish {
  playing: boolean;
  setPlaying(wanted: boolean): void;
  /** For a change of picture: a harsh one has to be asked for again. */
  forgetHarsh(): void;
}

/** Whether a picture that plays by itself moves. A harsh one, or any under Reduce Motion, waits to be asked. */
export function usePlayWish(harsh: boolean): PlayWish {
  const [wish, setWish] = useState<{ playing: boolean; harsh: boolean } | null>(null);
  const reducedMotion = useReducedMotion();
  const forgetHarsh = () => setWish((before) => before && { ...before, harsh: false });
  useOnBackground(forgetHarsh);
  return {
    // Asking for a gentle picture to move is not asking for a harsh one to.
    playing: wish ? wish.playing && (wish.harsh || !harsh) : !harsh && !reducedMotion,
    setPlaying: (playing) => setWish({ playing, harsh }),
    forgetHarsh,
  };
}
