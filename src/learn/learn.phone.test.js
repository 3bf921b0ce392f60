import { act, within } from '@testing-library/react-native';
import i18next from 'i18next';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadLanguage } from '@/i18n/language';
import { composedPixels } from '@test/composedPixels';
import { findTarget, rowOf, stripeShift } from '@test/measure.mjs';
import { findPupils, litSide, TOUR, wayFrom } from '@test/modelEyes.mjs';
import { CALIBRATED, launch, press, screen, setAppState, store, type, wait } from '@test/phone';

const FACE = { width: 390, pxPerMm: 390 / 108 };

const face = () => composedPixels(screen.getByTestId('face'), 2);
const pupils = () => findPupils(face());
const geometry = () => composedPixels(screen.getByTestId('field').children[0], 2);
const phase = () => within(screen.getByTestId('phase')).getByText(/./).props.children;
const notes = (eye) =>
  within(screen.getByTestId(`${eye}-eye`))
    .getAllByText(/./)
    .map(({ props }) => props.children);

async function openModel(examination, options) {
  await launch({ settings: CALIBRATED, link: 'technique', ...options });
  await press('Model eyes');
  await press(examination, 'radio');
}

/** The direction that a view inherits. */
const directionOf = (view) => StyleSheet.flatten(view.props.style)?.direction ?? directionOf(view.parent);

beforeAll(() => loadLanguage('ar'));
afterEach(() => act(() => i18next.changeLanguage('en')));

describe.each(['en', 'ar'])('left and right in %s', (language) => {
  const switchLanguage = () => act(() => i18next.changeLanguage(language));

  test('in each gaze position the eyes go where the target goes, and the right muscles are named', async () => {
    await openModel('Nine Gaze');
    const [previous, next] = ['previous', 'next'].map((way) => () => press(i18next.t(`stage.input.${way}`)));
    await switchLanguage();
    await next();
    await previous();
    await wait(50);
    const [centres, middle] = [pupils(), findTarget(geometry())];

    const row = screen.getByTestId('right-eye').parent.parent;
    expect(directionOf(row)).toBe('ltr');
    expect(directionOf(row.parent)).toBe(language === 'ar' ? 'rtl' : 'ltr');
    expect(
      within(row)
        .getAllByTestId(/-eye$/)
        .map(({ props }) => props.testID),
    ).toEqual(['right-eye', 'left-eye']);

    for (const [name, x, y, right, left] of TOUR) {
      await next();
      await wait(50);
      expect(screen.getByText(i18next.t(`model.position.${name}`))).toBeOnTheScreen();
      expect(wayFrom(middle, findTarget(geometry()), 20)).toEqual([x, y]);
      pupils().forEach((pupil, index) => expect(wayFrom(centres[index], pupil, 15)).toEqual([x, y]));
      for (const [eye, muscles] of Object.entries({ right, left })) {
        const written = muscles.map((muscle) =>
          i18next.t('model.muscle', {
            muscle: i18next.t(`muscle.${muscle}`),
            nerve: { lateralRectus: 'VI', superiorOblique: 'IV' }[muscle] ?? 'III',
          }),
        );
        expect(notes(eye)).toEqual([i18next.t(`model.eye.${eye}`), ...written]);
      }
    }
  });

  test("stripes to their left and the slow phase both go to the viewer's right, and are right-beating", async () => {
    await openModel('Optokinetic');
    await switchLanguage();
    // The first slow phase starts from the middle, and is half as long as the rest.
    await wait(304);
    const [stripes, [before]] = [geometry(), pupils()];
    await wait(64);
    expect(stripeShift(rowOf(stripes, 9), rowOf(geometry(), 9), stripes.width / 8)).toBeGreaterThan(2);
    await wait(304);
    expect(pupils()[0].x - before.x).toBeGreaterThan(3);
    expect(screen.getByText(i18next.t('model.beat.R'))).toBeOnTheScreen();
  });

  test("a torch dragged to the viewer's left lights the right eye, and both pupils narrow equally", async () => {
    await openModel('Pupils');
    await switchLanguage();
    await press(i18next.t('model.off'), 'radio');
    await wait(50);
    const sizesMm = () => pupils().map(({ width }) => width / 2 / FACE.pxPerMm);
    expect(sizesMm().map((mm) => Math.abs(mm - 5.8) < 0.4)).toEqual([true, true]);

    for (const [part, side, lit, other] of [
      [0.2, 'left', 'right', 'left'],
      [0.8, 'right', 'left', 'right'],
    ]) {
      const path = [0.5, 0.5, part, part].map((at) => ({ x: at * FACE.width }));
      await act(async () => fireGestureHandler(getByGestureTestId('torch'), path));
      await wait(2000);
      expect(litSide(face())).toBe(side);
      expect(notes(lit)[1]).toBe(i18next.t('model.direct'));
      expect(notes(other)[1]).toBe(i18next.t('model.consensual'));
      const [right, left] = sizesMm();
      expect(Math.abs(right - 3.1)).toBeLessThan(0.4);
      expect(Math.abs(right - left)).toBeLessThan(0.3);
    }
  });
});

test('captions name each phase at quarter speed', async () => {
  await openModel('Saccade');
  await press('¼×', 'radio');
  const seen = [];
  for (let ms = 0; ms < 7000; ms += 32) {
    await wait(32);
    if (phase() !== seen.at(-1)?.phase) seen.push({ phase: phase(), ms });
  }
  expect(seen.map((one) => one.phase)).toEqual([
    'Fixation',
    'Latency',
    'Saccade',
    'Undershoot',
    'Correction',
    'Fixation',
  ]);
  expect(Math.abs(seen[2].ms - seen[1].ms - 4 * 190)).toBeLessThan(50);
});

test("the kit's stimuli play to a patient with lesions, who is still there in the presentation", async () => {
  await launch({ settings: CALIBRATED, link: 'model?id=gaze&lesions=nerve6.R.1' });
  expect(screen.getByText('Sixth nerve palsy · Right · Complete')).toBeOnTheScreen();
  await press('Present');
  for (let step = 0; step < 3; step++) await press(i18next.t('stage.input.next'));
  await wait(50);
  expect(screen.getByText('To their right')).toBeOnTheScreen();
  const picture = face();
  const [right, left] = findPupils(picture).map(({ x }) => (x / picture.width - 0.5) * 108);
  // Each eye's middle is about 31 mm from the nose. Only the left has gone to the viewer's left.
  expect([right > -32, left < 27]).toEqual([true, true]);
});

test("pursuit follows the tool's settings as they change, and stops on Pause and in the background", async () => {
  await openModel('Pursuit');
  const wayOver = async (ms) => {
    await wait(32);
    const [[pupil], target] = [pupils(), findTarget(geometry())];
    await wait(ms);
    return [wayFrom(pupil, pupils()[0], 3), wayFrom(target, findTarget(geometry()), 3)];
  };
  const both = (way) => [way, way];
  expect(await wayOver(800)).toEqual(both([-1, 0]));

  await press('Change the settings');
  await press('Vertical', 'radio');
  await type('Speed', '10');
  await press('Back');
  await press('Pursuit', 'radio');
  expect(await wayOver(800)).toEqual(both([0, 1]));

  await press('Pause');
  expect(await wayOver(800)).toEqual(both([0, 0]));
  await press('Play');
  await setAppState('background');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('flickering stripes wait for Play, even after something gentle was played', async () => {
  store('preset/optokinetic', { id: 'a', preset: { stripeWidthMm: 5 } });
  await openModel('Saccade');
  await press('Pause');
  await press('Play');
  await press('Optokinetic', 'radio');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  await press('Play');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('each tool has a card that says it is unreviewed, and Try it opens the tool', async () => {
  await launch({ settings: CALIBRATED, link: 'technique' });
  for (const name of ['Optokinetic', 'Pursuit/Saccade', 'Nine Gaze', 'Pupil Reflex', 'Pupil Gauge', 'Amsler']) {
    await press(name);
    for (const part of ['Position', 'What to say', 'What to watch', 'Normal response', 'Common mistakes']) {
      expect(screen.getByRole('heading', { name: part })).toBeOnTheScreen();
    }
    expect(screen.getByText(/No clinician has reviewed this card/)).toBeOnTheScreen();
    await press('Try it');
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'How to do it' })).toBeOnTheScreen();
    await press('Back');
    await press('Back');
  }
});

test("a card that was opened from a linked set-up goes back to it, with the link's settings", async () => {
  await launch({ settings: CALIBRATED, link: 'optokinetic?pattern=checker' });
  await press('How to do it');
  await press('Try it');
  expect(screen.getByRole('radio', { name: 'Checker' })).toBeChecked();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Learn' })).toBeOnTheScreen();
});
