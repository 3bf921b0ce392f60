import { createContext } from 'react';

import type { Filming } from '@/capture/recorder';
import type { Facing } from '@/device/camera/cameraTypes';
import type { Corner } from '@/stage/RecordingCorner';

import { isToolStep, type Step, type ToolStep } from '../lesson';

/**
 * Only a tool's step enters a recording, so no condition is ever named beside a real person. The gauge is held beside
 * an eye with its screen to the examiner, where neither camera sees anything.
 */
export const isFilmed = (step: Step): step is ToolStep => isToolStep(step) && step.tool !== 'gauge';

/** The torch is beside the rear camera. All else is on the screen. */
export const facingFor = ({ tool }: ToolStep, withTorch: boolean): Facing =>
  tool === 'reflex' && withTorch ? 'back' : 'front';

export interface Examination extends Filming {
  /** This step is the first of its video, so the device is still being turned and aimed. */
  opening: boolean;
  onCorner: (corner: Corner | null) => void;
}

/** Null in a lesson that is not being recorded. */
export const ExaminationContext = createContext<Examination | null>(null);
