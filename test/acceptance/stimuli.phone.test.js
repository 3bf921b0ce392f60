import '../support/withoutPluralRules';

import { isKeptAwake } from 'expo-keep-awake';
import { device } from 'expo-localization';
import { engine } from 'expo-speech';
import i18next from 'i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import ar from '@/i18n/locales/ar.json';
import de from '@/i18n/locales/de.json';
import en from '@/i18n/locales/en.json';

import { blobs, findTarget, risingEdges, rowOf, stripeShift } from '../support/measure.mjs';
import { ACCEPTED, CALIBRATED, launch, press, screen, stored, type, wait } from '../support/phone';
import { pixelsOf, stagePixels } from '../support/phonePixels';

test('check 1, first run: the notice, then Home with six tools and no recordings', async () => {
  await launch();
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Optokinetic' })).toBeNull();

  await press('I understand');

  expect(Date.parse(stored('settings').disclaimerAcceptedAt)).toBe(Date.now());
  for (const name of ['Optokinetic', 'Pursuit/Saccade', 'Nine Gaze', 'Pupil Reflex', 'Pupil Gauge', 'Amsler']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('Calibrate this screen')).toBeOnTheScreen();

  await press('Recordings');
  await wait(100);
  expect(screen.getByText(/^No recordings yet/)).toBeOnTheScreen();
});

test('check 2, calibration: a 428 px card gives 5 px/mm and a 45 px circle', async () => {
  await launch({ settings: ACCEPTED });
  await press(/Calibrate this screen/);
  await type('Card length', '428');
  await press('Save');
  expect(stored('settings').pxPerMm).toBe(5);

  await press('Pupil Gauge');
  const circles = blobs(pixelsOf(screen.getByTestId('gauge'), 390, 644), (red) => red > 120).filter(
    ({ x }) => Math.abs(x - 195) < 2,
  );
  expect(circles).toHaveLength(9);
  circles.forEach(({ height }, index) => expect(Math.abs(height - 5 * (index + 1))).toBeLessThanOrEqual(1));
});

test('check 3, degree display: 10°/s at 57 cm and 5 px/mm is 503 px/s', async () => {
  await launch({ settings: CALIBRATED });
  await press('Optokinetic');
  await type('Viewing distance', '57');
  await type('Speed', '10');
  expect(screen.getByText('503 px/s')).toBeOnTheScreen();
});

test('check 4, drum direction: bars move left over the whole screen, which stays awake', async () => {
  await launch({ settings: CALIBRATED });
  await press('Optokinetic');
  await press('Bars', 'radio');
  await press('Left', 'radio');
  expect(isKeptAwake()).toBe(false);
  await press('Start');

  for (const waitMs of [160, 120_000]) {
    await wait(waitMs);
    const before = stagePixels();
    await wait(96);
    const after = stagePixels();
    expect(rowOf(after, 0)).toEqual(rowOf(after, after.height - 1));
    expect(risingEdges(rowOf(after, 0)).length).toBeGreaterThan(0);
    // 15°/s at 40 cm and 5 px/mm is 535.9 px/s.
    expect(stripeShift(rowOf(before, 400), rowOf(after, 400), 200)).toBeCloseTo(-535.9 * 0.096, 0);
    expect(isKeptAwake()).toBe(true);
  }
});

test('check 5, saccades: the target changes sides once a second', async () => {
  await launch({ settings: CALIBRATED });
  await press('Pursuit/Saccade');
  await press('Saccade', 'radio');
  await press('Horizontal', 'radio');
  await type('Interval', '1000');
  await press('Start');

  const sides = [];
  for (let second = 0; second < 4; second++) {
    for (const ms of [40, 920]) {
      await wait(ms);
      const { x, y } = findTarget(stagePixels());
      sides.push([x, y]);
    }
    await wait(40);
  }
  const [left, right] = [15, 375].map((x) => [x, 422]);
  expect(sides).toEqual([left, left, right, right, left, left, right, right]);
});

test('check 6, nine gaze: nine positions in order within 18 s, each with a spoken cue', async () => {
  await launch({ settings: CALIBRATED });
  await press('Nine Gaze');
  await press('Automatic', 'radio');
  await type('Dwell', '2');
  const startMs = performance.now();
  await press('Start');

  const visited = [];
  for (let step = 0; step < 9; step++) {
    await wait(1000);
    const { x, y } = findTarget(stagePixels());
    visited.push(`${Math.sign(x - 195)} ${Math.sign(y - 422)}`);
    // What a voice says is not also written where the person would read it.
    expect(screen.queryByText(engine.spoken.at(-1).text)).toBeNull();
    await wait(1000);
  }

  expect(visited).toEqual(['0 0', '0 -1', '1 -1', '1 0', '1 1', '0 1', '-1 1', '-1 0', '-1 -1']);
  expect(engine.spoken.map(({ text, atMs }) => [atMs - startMs, text])).toEqual([
    [0, 'Look straight ahead'],
    [2000, 'Look up'],
    [4000, 'Look up and right'],
    [6000, 'Look right'],
    [8000, 'Look down and right'],
    [10_000, 'Look down'],
    [12_000, 'Look down and left'],
    [14_000, 'Look left'],
    [16_000, 'Look up and left'],
    [18_000, 'Finished'],
  ]);
  // VoiceOver has to be told of each, while TalkBack follows a live region.
  const announced = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announced.includes('Look up and left')).toBe(Platform.OS === 'ios');
});

describe('languages', () => {
  const direction = () =>
    StyleSheet.flatten(screen.container.queryAll((node) => node.props.role === 'main').at(-1).props.style).direction;

  test("the first run is in the device's language, and Arabic turns the layout at once", async () => {
    device.languages = ['nl', 'de'];
    await launch();
    expect(direction()).toBe('ltr');
    await press(de.language.label);
    await press('العربية', 'radio');
    expect(screen.getByRole('button', { name: ar.notice.accept })).toBeOnTheScreen();
    expect(direction()).toBe('rtl');
  });

  test.each([
    ['its own voice', ['en-US', 'de-DE'], 'voiceHint', [[de.gaze.look.centre, 'de-DE']]],
    ['English words in an English voice', ['en-US', 'fr-FR'], 'voiceEnglish', [[en.gaze.look.centre, 'en-US']]],
    ['writing alone', [], 'voiceNone', []],
  ])('a German cue uses %s, and Settings says so', async (_, onDevice, note, spoken) => {
    engine.voices = [
      { identifier: 'de-de-x-nfh-network', language: 'de-DE' },
      ...onDevice.map((language) => ({ identifier: language, language })),
    ];
    await launch({ settings: { ...CALIBRATED, language: 'de' }, link: 'settings' });
    expect(screen.getByText(de.settings[note])).toBeOnTheScreen();
    for (const name of [de.common.back, de.gaze.name, de.setUp.start]) await press(name);
    await wait(100);
    // It is written unless it is spoken in its own language.
    expect(screen.queryAllByText(de.gaze.look.centre)).toHaveLength(note === 'voiceHint' ? 0 : 1);
    expect(engine.spoken.map(({ text, voice }) => [text, voice])).toEqual(spoken);
  });

  test("a cue takes the voice of the device's region", async () => {
    device.languages = ['en-GB'];
    engine.voices = ['en-IN', 'en-GB', 'en-US'].map((language) => ({ identifier: language, language }));
    await launch({ settings: CALIBRATED, link: 'gaze' });
    await press('Start');
    await wait(100);
    expect(engine.spoken.map(({ voice }) => voice)).toEqual(['en-GB']);
  });

  test('plurals follow the language on an engine that has no rules for them', async () => {
    await launch({ settings: { ...ACCEPTED, language: 'ru' } });
    const steps = [21, 3, 5].map((count) => i18next.t('lessons.steps', { count }));
    expect(steps).toEqual(['21 шаг', '3 шага', '5 шагов']);
  });
});
