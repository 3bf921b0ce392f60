import { display } from '@/device/screen/display';
import type { Key } from '@/i18n/language';
import type { Scene } from '@/stimulus/scene';

/** How to pause, steer and leave a running scene, with what this device has. */
export function hintFor({ tapSteps, steering }: Scene): Key {
  if (display.desktop) return steering ? 'stage.hintArrows' : 'stage.hintKeys';
  return tapSteps ? 'stage.hintStep' : steering === 'turn' ? 'stage.hintTurn' : 'stage.hint';
}
