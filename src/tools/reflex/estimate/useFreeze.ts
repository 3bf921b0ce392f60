import { create } from 'zustand';

import type { Recorder } from '@/capture/recorder';
import { freezeFrame, type FrozenFrame } from '@/device/camera/frozenFrame';
import { useNavigator } from '@/ui/navigation';
import { type Attempt, useAttempt } from '@/ui/useAttempt';

/** An iris a twentieth of the picture across still has more pixels than the detector samples. */
const MAX_SIDE_PX = 2048;

export interface Frozen {
  frame: FrozenFrame;
  /** Knows the recording just made. */
  recorder: Recorder;
}

/** Carries a frame to the Estimate screen, which takes it out. It is too large for a route's parameters. */
export const useHandedOver = create<{ frozen: Frozen | null }>(() => ({ frozen: null }));

/** Takes a still, deletes its file, and opens Estimate on its pixels. `onTaken` comes as soon as the light can go. */
export function useFreeze(recorder: Recorder, onTaken: () => void): Omit<Attempt, 'run'> & { freeze(): void } {
  const navigator = useNavigator();
  const { run, ...attempt } = useAttempt();

  async function freeze() {
    const still = await recorder.use.getState().camera!.takeStill().finally(onTaken);
    const frame = await freezeFrame(still.uri, MAX_SIDE_PX).finally(still.discard);
    if (!navigator.isFocused()) return;
    useHandedOver.setState({ frozen: { frame, recorder } });
    navigator.navigate('reflexEstimate');
  }

  return { ...attempt, freeze: () => run(freeze) };
}
