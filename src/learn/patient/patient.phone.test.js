import { act } from '@testing-library/react-native';
import i18next from 'i18next';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadLanguage } from '@/i18n/language';
import { blobs, columnOf, rowOf, stripeShift } from '@test/measure.mjs';
import { findPupils, litSide, TOUR, wayFrom } from '@test/modelEyes.mjs';
import { CALIBRATED, launch, press, screen, wait } from '@test/phone';
import { pixelsOf } from '@test/phonePixels';

import { scripted } from '../physiology/inputs';
import { createExaminer, H_PATTERN } from './examiner';

const { t } = i18next;

function face() {
  const view = screen.getByTestId('face');
  const { width, height } = [view.props.style].flat(Infinity).find((style) => style?.width);
  return pixelsOf(view, width, height);
}

/** Waits out a blink. */
async function pupils() {
  for (let tries = 0; tries < 3 && findPupils(face()).length < 2; tries++) await wait(150);
  return findPupils(face());
}

const STILL = [0, 0];

const checked = (name) => expect(screen.getByRole('radio', { name })).toBeChecked();
const dragOver = (testId, points) => act(() => fireGestureHandler(getByGestureTestId(testId), points));

beforeAll(() => loadLanguage('ar'));
afterEach(() => act(() => i18next.changeLanguage('en')));

test.each(['en', 'ar'])(
  'in %s the eyes go to each named position, and the torch lights the eye under it',
  async (language) => {
    await launch({ settings: CALIBRATED, link: 'patient' });
    await act(() => i18next.changeLanguage(language));
    const centres = await pupils();
    for (const [name, x, y] of TOUR.filter((_, index) => index % 2)) {
      await press(t(`model.position.${name}`));
      await wait(700);
      expect((await pupils()).map((pupil, index) => wayFrom(centres[index], pupil, 6))).toEqual(Array(2).fill([x, y]));
    }

    await press(t('patient.tool.torch'), 'radio');
    await press(t('patient.room.dim'), 'radio');
    await dragOver('face-grip', [{ x: 300 }, { x: 200 }, { x: 80 }, { x: 80 }]);
    await wait(100);
    checked(t('model.eye.right'));
    expect(litSide(face(), 0.55)).toBe('left');
  },
);

test('a shut lid is lifted from the face, and stays up while another tool is used', async () => {
  await launch({ settings: CALIBRATED, link: 'patient?lesions=nerve3.R.1' });
  expect(findPupils(face())).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Lift the left lid' })).toBeNull();
  await press('Lift the right lid');
  await press('Drops', 'radio');
  await wait(900);
  const [right, left] = await pupils();
  expect(right.height).toBeGreaterThan(1.6 * left.height);
  expect(screen.getByRole('radio', { name: 'Head, in use' })).toBeOnTheScreen();
});

test('one tool shows its controls at a time, and putting the drum down stops it', async () => {
  await launch({ settings: CALIBRATED, link: 'patient' });
  const groups = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  await press('Drum', 'radio');
  await press('Stripes up', 'radio');
  expect(screen.queryByTestId('pad')).toBeNull();
  await press('Torch', 'radio');
  expect(groups()).not.toContain('Stripes up');
  await press('Drum', 'radio');
  checked('Stop');
});

test("the drum's stripes go to the viewer's left when they go to their right, and up when they go up", async () => {
  await launch({ settings: CALIBRATED, link: 'patient' });
  await press('Drum', 'radio');
  const stripes = () => pixelsOf(screen.getByTestId('drum'), 92, 92);
  for (const [name, lineOf] of [
    ['Stripes to their right', rowOf],
    ['Stripes up', columnOf],
  ]) {
    await press(name, 'radio');
    await wait(100);
    const before = lineOf(stripes(), 40);
    await wait(160);
    expect(stripeShift(before, lineOf(stripes(), 40), 23)).toBeCloseTo(-5, 0);
  }
});

test('a prism moves the eye behind it towards its apex, and only that eye', async () => {
  await launch({ settings: CALIBRATED, link: 'patient' });
  const centres = await pupils();
  // Glass makes a pupil paler.
  const isDark = (red, green, blue) => Math.max(red, green, blue) < 40 && blue >= red;
  const nearest = (to) =>
    blobs(face(), isDark).find(({ x, y, width }) => width > 5 && Math.hypot(x - to.x, y - to.y) < 9);
  const ways = () => centres.map((centre) => wayFrom(centre, nearest(centre), 2));
  await press('Cover', 'radio');
  await press('Prism', 'radio');
  await press('Left eye', 'radio');
  await wait(1500);
  expect(ways()).toEqual([STILL, [-1, 0]]);
  await press('Neither', 'radio');
  await wait(1500);
  expect(ways()).toEqual([STILL, STILL]);
});

test("apraclonidine reverses a Horner's anisocoria, and pilocarpine narrows both pupils", async () => {
  await launch({ settings: CALIBRATED, link: 'patient?lesions=sympathetic.R.1' });
  await press('Torch', 'radio');
  await press('Dim', 'radio');
  await press('Drops', 'radio');
  async function widthsAfter(drops) {
    await press(drops, 'radio');
    await wait(6000);
    return (await pupils()).map(({ width }) => width);
  }
  const [small, sound] = await widthsAfter('No drops');
  const [reversed, same] = await widthsAfter('Apraclonidine');
  expect([small < sound, reversed > same]).toEqual([true, true]);
  expect(Math.max(...(await widthsAfter('Pilocarpine 1%')))).toBeLessThan(0.6 * sound);
});

test('the head turns and nods by its buttons, and by a drag, from which it comes back', async () => {
  await launch({ settings: CALIBRATED, link: 'patient' });
  await press('Head', 'radio');
  const [centre] = await pupils();
  async function after(...names) {
    for (const name of names) await press(name, 'radio');
    await wait(700);
    return pupils();
  }
  for (const [name, x] of [
    ['Turn to their right', -1],
    ['Turn to their left', 1],
  ]) {
    // The eyes keep the target, so the most white shows on the side that the face has turned to.
    const [right, left] = await after(name);
    const [white] = blobs(face(), (...colour) => Math.min(...colour) > 215).sort((a, b) => b.width - a.width);
    expect(Math.sign(white.x - (white.x < (right.x + left.x) / 2 ? right : left).x)).toBe(x);
  }
  expect((await after('Face straight ahead', 'Chin up'))[0].y).toBeLessThan(centre.y - 4);
  expect((await after('Chin down'))[0].y).toBeGreaterThan(centre.y + 4);

  await dragOver('face-grip', [{ translationX: 0 }, { translationX: -40 }, { translationX: -80 }]);
  checked('Chin level');
  checked('Face straight ahead');
});

test('a link names what it could not read, and leaves a healthy patient', async () => {
  await launch({ settings: CALIBRATED, link: 'patient?lesions=nerve9.R.1&face=green' });
  expect(screen.getByText(/face=green, nerve9/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Condition: Healthy/ })).toBeOnTheScreen();
});

test('a glide starts where the target is, even in the middle of another, and never jumps', () => {
  const { clock, hands, glide } = createExaminer();
  glide(H_PATTERN);
  clock.set(0, 2.5);
  const midway = scripted(hands.getState().glide)(2.5);
  glide([{ rightDeg: -90, upDeg: 0 }]);
  const placeAt = scripted(hands.getState().glide);
  expect(placeAt(2.5)).toMatchObject({ rightDeg: midway.rightDeg, upDeg: midway.upDeg });
  expect(placeAt(2.6).rightDeg).toBeCloseTo(midway.rightDeg - 2.5, 0);
  expect(placeAt(60)).toMatchObject({ rightDeg: -48, upDeg: 0 });
});
