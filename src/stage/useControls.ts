import { useEffect, useState } from 'react';

import { useKeys } from '@/device/controls/useKeys';
import { useScreenReader } from '@/device/controls/useScreenReader';

const LINGER_MS = 2500;
export const FADE_MS = 300;

export interface Controls {
  visibility: 'shown' | 'fading' | 'gone';
  held: boolean;
  /** They show only because the stage has just opened. */
  lingering: boolean;
  /** Takes them away at once, unless they are held. */
  dismiss(): void;
}

/** Whether a stage's controls show. They `linger` for a moment at first, stay while `held`, and then go at once. */
export function useControls(held: boolean, linger = true): Controls {
  const [visibility, setVisibility] = useState<Controls['visibility']>(linger ? 'shown' : 'gone');
  useEffect(() => {
    const timers = [
      setTimeout(() => setVisibility((now) => (now === 'shown' ? 'fading' : now)), LINGER_MS),
      setTimeout(() => setVisibility('gone'), LINGER_MS + FADE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);

  // Tab calls them back without stopping the stimulus.
  const [called, setCalled] = useState(false);
  useKeys(held || called ? {} : { Tab: () => setCalled(true) });

  function dismiss() {
    setVisibility('gone');
    setCalled(false);
  }
  if (held && (visibility !== 'gone' || called)) dismiss();

  const wanted = useScreenReader() || held || called;
  return { visibility: wanted ? 'shown' : visibility, held, lingering: !wanted, dismiss };
}
