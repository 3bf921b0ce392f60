import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useOnBackground } from '@/device/useOnBackground';

interface Autoplay {
  playing: boolean;
  setPlaying(wanted: boolean): void;
  /** For a change of picture: one with a photosensitive risk must be asked for again. */
  forgetRiskAccepted(): void;
}

/** Whether a picture that plays by itself moves. With a photosensitive risk, or Reduce Motion, it waits for Play. */
export function useAutoplay(photosensitiveRisk: boolean): Autoplay {
  const [request, setRequest] = useState<{ playing: boolean; photosensitiveRisk: boolean } | null>(null);
  const reducedMotion = useReducedMotion();
  const forgetRiskAccepted = () => setRequest((before) => before && { ...before, photosensitiveRisk: false });
  useOnBackground(forgetRiskAccepted);
  return {
    // Play on a safe picture does not start a risky one that replaces it.
    playing: request
      ? request.playing && (request.photosensitiveRisk || !photosensitiveRisk)
      : !photosensitiveRisk && !reducedMotion,
    setPlaying: (playing) => setRequest({ playing, photosensitiveRisk }),
    forgetRiskAccepted,
  };
}
