// Pupil Reflex on a phone's code path.
import { act } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ACCEPTED, launch, wait } from './phone';

export const BLINKS = 'reflex?type=lightDark&onMs=1000&offMs=1000&cycles=3';

export const isLit = () => camera.torch.at(-1)?.on ?? false;

export async function open(link = 'reflex') {
  await launch({ settings: ACCEPTED, link });
  await wait(200);
}

/** React renders at the end of each wait, so time passes in slices. */
export async function pass(ms, sliceMs = 500) {
  for (let left = ms; left > 0; left -= sliceMs) await wait(Math.min(left, sliceMs));
}

export const move = (testId, events) => act(async () => fireGestureHandler(getByGestureTestId(testId), events));
