import { CALIBRATED, launch, press, screen, wait } from '@test/phone';
import { pixelsOf } from '@test/phonePixels';

import { readLesions } from '../physiology/lesions';
import { settledPose } from '../physiology/patient';
import { imageIn } from './TwoImages';

test('a fourth nerve palsy sees its image lower and tilted towards the nose, and fused images are one', () => {
  const image = imageIn(settledPose(readLesions('nerve4.R')), 'R');
  expect([image.upDeg < -2, image.tiltDeg < -4]).toEqual([true, true]);
  expect(imageIn(settledPose(readLesions('nerve4.R.0.2')), 'R')).toEqual({
    rightDeg: expect.closeTo(0, 1),
    upDeg: expect.closeTo(0, 1),
    tiltDeg: 0,
  });
  expect(imageIn(settledPose([], { cover: 'R' }), 'R')).toBeNull();
});

test('caption, trace and their view follow the examination', async () => {
  await launch({ settings: CALIBRATED, link: 'patient?lesions=nerve3.R.1,upperDisc.L.1' });
  await press('Help and face');
  for (const name of ['Caption', 'Trace', 'What they see']) {
    if (!screen.getByRole('switch', { name }).props['aria-checked']) await press(name, 'switch');
  }
  await press(/^(Done|Close)$/);
  await wait(600);
  expect(screen.getByTestId('caption')).toHaveTextContent(/^Right eye: turned out by 40Δ · lower by 6Δ · lid shut/);
  expect(screen.getByText('Horizontal')).toBeOnTheScreen();

  await press('Torch', 'radio');
  await press('Right eye', 'radio');
  await wait(1700);
  expect(screen.getByTestId('caption')).toHaveTextContent(/no constriction to light.*Left eye: constriction to light/s);
  expect(screen.getByText('Pupils')).toBeOnTheScreen();

  await press('Enlarge the Amsler charts');
  const { width, data } = pixelsOf(screen.getByTestId('seen-L'), 200, 200);
  const inked = (y) => data.subarray(4 * y * width, 4 * (y + 1) * width).some((value) => value < 200);
  expect([0.25, 0.75].map((part) => inked(Math.round(part * width)))).toEqual([true, false]);
});
