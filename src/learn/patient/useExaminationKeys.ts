import { useIsFocused } from '@react-navigation/native';

import { useKeys } from '@/device/controls/useKeys';
import { clamp } from '@/optics/geometry';

import { DISTANCES_CM, type Examiner, H_PATTERN, HEAD_DEG, POSITION_DEG, positionAt, TOOLS } from './examiner';
import type { Running } from './useExamination';

/** The next of -1, 0 and 1 in a direction. */
const stepped = (value: number, by: number) => clamp(Math.round(value) + by, -1, 1);

/** An arrow moves the tool in hand that way on the screen, where their right is on the left. */
function arrow({ hands, act, glide }: Examiner, right: number, up: number) {
  const { tool, inputs } = hands.getState();
  if (tool === 'target') {
    const [x, y] = [inputs.rightDeg / POSITION_DEG.rightDeg, inputs.upDeg / POSITION_DEG.upDeg];
    glide([positionAt(stepped(x, right), stepped(y, up))]);
  } else if (tool === 'cover' || tool === 'torch') {
    act({ [tool]: right > 0 ? 'R' : right < 0 ? 'L' : null });
  } else if (tool === 'head') {
    const [tiltDeg, chinDeg] = [
      HEAD_DEG.tiltDeg * stepped(inputs.tiltDeg / HEAD_DEG.tiltDeg, right),
      HEAD_DEG.chinDeg * stepped(inputs.chinDeg / HEAD_DEG.chinDeg, up),
    ];
    act({ tiltDeg, chinDeg }, { headFree: false });
  } else if (tool === 'drum') {
    const way = right ? (right > 0 ? 'R' : 'L') : up > 0 ? 'U' : 'D';
    act({ drum: inputs.drum === way ? null : way });
  }
}

function bringNearer({ hands, act }: Examiner, by: number) {
  const index = clamp(DISTANCES_CM.indexOf(hands.getState().inputs.distanceCm) + by, 0, DISTANCES_CM.length - 1);
  act({ distanceCm: DISTANCES_CM[index] });
}

/** The keys that work with the controls in view or put away. */
export function useExaminationKeys({ examiner, playing }: Running): void {
  const traceH = () => {
    examiner.take('target');
    examiner.glide(H_PATTERN);
  };
  const keys = {
    ...Object.fromEntries(TOOLS.map((tool, index) => [index + 1, () => examiner.take(tool)])),
    ' ': () => examiner.hands.setState({ playing: !playing }),
    ArrowLeft: () => arrow(examiner, 1, 0),
    ArrowRight: () => arrow(examiner, -1, 0),
    ArrowUp: () => arrow(examiner, 0, 1),
    ArrowDown: () => arrow(examiner, 0, -1),
    h: traceH,
    H: traceH,
    '+': () => bringNearer(examiner, 1),
    '-': () => bringNearer(examiner, -1),
  };
  useKeys(useIsFocused() ? keys : {});
}
