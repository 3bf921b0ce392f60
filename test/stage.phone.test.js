import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { clipboard } from 'expo-clipboard';
import { isKeptAwake } from 'expo-keep-awake';
import { engine } from 'expo-speech';
import fc from 'fast-check';
import { Linking, Platform } from 'react-native';

import { completePreset } from '@/presets/presets';
import { unitsFor } from '@/presets/useUnits';
import { TOOL_MODULES } from '@/tools/modules';

import { anyGeometry, anyPreset, SEEDED } from './support/arbitraries';
import { blobs, columnOf, risingEdges, rowOf } from './support/measure.mjs';
import {
  ACCEPTED,
  CALIBRATED,
  gesture,
  launch,
  press,
  restart,
  rotate,
  screen,
  setAppState,
  setScreen,
  stored,
  type,
  wait,
} from './support/phone';
import { drawingPixels, stagePixels, stimulusOffset } from './support/phonePixels';
import { missingWorklets } from './support/worklets';

const said = () => engine.spoken.map(({ text }) => text);
const MOVING = Object.values(TOOL_MODULES).flatMap(({ stimulus }) => stimulus ?? []);

async function start(link, settings) {
  await launch({ settings: { ...CALIBRATED, ...settings }, link });
  await press('Start');
}

describe('worklets', () => {
  test.each(MOVING)('all that $id calls each frame can run on the UI thread', (stimulus) => {
    fc.assert(
      fc.property(anyPreset(stimulus), anyGeometry, (preset, geometry) => {
        expect(missingWorklets(stimulus.scene({ preset, geometry, seed: 1, inputs: [] }).positionAt)).toEqual([]);
      }),
      { ...SEEDED, numRuns: 5 },
    );
  });

  test('the check finds a plain function, however deep', () => {
    const tools = { plain: (x) => x };
    const inner = (x) => {
      'worklet';
      return tools.plain(x);
    };
    const outer = () => {
      'worklet';
      return inner(1);
    };
    expect(missingWorklets(outer)).toEqual(['plain']);
  });
});

describe('the figures shown equal what is drawn', () => {
  const figure = (stimulus, preset, geometry, label) => {
    const units = unitsFor(geometry, { distanceUnit: 'cm', speedUnit: 'degS' });
    return parseFloat(stimulus.figures(preset, geometry, units).find((shown) => shown.label === label).value);
  };
  const degrees = (px, { distanceCm }, { pxPerMm }) => (2 * Math.atan(px / pxPerMm / 20 / distanceCm) * 180) / Math.PI;

  test('stripe angle, speed and pairs a second, for every pattern and direction', () => {
    const { stimulus } = TOOL_MODULES.optokinetic;
    fc.assert(
      fc.property(anyPreset(stimulus), anyGeometry, (drawn, geometry) => {
        const preset = completePreset(stimulus, { ...drawn, colorA: '#000000', colorB: '#FFFFFF' }, geometry);
        const scene = stimulus.scene({ preset, geometry, seed: 1, inputs: [] });
        const vertical = 'UD'.includes(preset.direction);
        const picture = drawingPixels(
          scene.drawing(vertical ? { widthPx: 4, heightPx: 1400 } : { widthPx: 1400, heightPx: 4 }),
        );
        const edges = risingEdges(vertical ? columnOf(picture, 2) : rowOf(picture, 2));
        const periodPx = (edges.at(-1) - edges[0]) / (edges.length - 1);
        const speedPxS = Math.hypot(...Object.values(scene.positionAt(0.001))) * 1000;

        const off = (label, measured) => Math.abs(figure(stimulus, preset, geometry, label) - measured);
        expect(off('Stripe', degrees(periodPx / 2, preset, geometry))).toBeLessThan(0.06);
        expect(off('Pairs/s', speedPxS / periodPx)).toBeLessThan(0.06);
        expect(off('Speed', degrees(2 * speedPxS, preset, geometry) / 2)).toBeLessThan(0.051);
      }),
      { ...SEEDED, numRuns: 120 },
    );
  });

  test('target size and amplitude, for every shape', () => {
    const { stimulus } = TOOL_MODULES.target;
    fc.assert(
      fc.property(anyPreset(stimulus), anyGeometry, (drawn, geometry) => {
        const preset = { ...drawn, mode: 'saccade', path: 'h', randomPosition: false, color: '#FFFFFF' };
        const scene = stimulus.scene({ preset, geometry, seed: 1, inputs: [] });
        const parts = blobs(drawingPixels(scene.drawing(geometry)), (red) => red > 60);
        const drawnPx = Math.max(...parts.flatMap(({ width, height }) => [width, height]));
        const diameterPx = figure(stimulus, preset, geometry, 'Target') * geometry.pxPerMm;

        expect(drawnPx).toBeLessThan(diameterPx + 2);
        expect(drawnPx).toBeGreaterThan(diameterPx * (preset.shape === 'star' ? 0.93 : 1) - 2);
        expect(
          Math.abs(
            figure(stimulus, preset, geometry, 'Amplitude') - degrees(-2 * scene.positionAt(0).x, preset, geometry),
          ),
        ).toBeLessThan(0.051);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

describe('the stage', () => {
  test('a tap pauses and resumes without a jump, and the controls come and go', async () => {
    await start('optokinetic?speedPxS=100&stripeWidthMm=50&direction=R');
    await wait(1008);
    const running = stimulusOffset().x;
    await gesture('stage-tap');
    await wait(60_000);
    expect([stimulusOffset().x - running, said()]).toEqual([expect.closeTo(0, 5), ['Paused']]);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();

    await gesture('stage-tap');
    await wait(400);
    expect(stimulusOffset().x - running).toBeCloseTo(40, 5);
    expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
  });

  test('a swipe turns the stripes, a swipe down exits, and the log tells of it', async () => {
    await start('optokinetic?speedPxS=100&direction=L');
    await wait(496);
    await gesture('stage-swipe', { translationX: 0, translationY: -200 });
    await wait(160);
    expect(stimulusOffset()).toEqual({ x: 0, y: expect.closeTo(-65.6, 3) });
    expect(risingEdges(rowOf(stagePixels(), 300))).toEqual([]);

    await gesture('stage-swipe', { translationX: 0, translationY: 200 });
    expect(isKeptAwake()).toBe(false);
    await press('What was last shown');
    for (const line of [/^Started: Speed 2.9°\/s/, 'Move up', 'Ended'])
      expect(screen.getByText(line)).toBeOnTheScreen();
  });

  test('the paused drum and its log give the direction, through turns and reversals', async () => {
    await start('optokinetic?direction=R&reverse=true&reverseEveryS=5');
    await wait(6000);
    await gesture('stage-tap');
    expect(screen.getByLabelText('Direction, Left, reverses every 5 s')).toBeOnTheScreen();
    await press('Move up');
    expect(screen.getByLabelText(/^Direction, Up/)).toBeOnTheScreen();
    await press('Exit');
    await press('What was last shown');
    for (const line of [/^Started: .*Direction Right · reverses every 5 s$/, 'Paused · Direction Left'])
      expect(screen.getByText(line)).toBeOnTheScreen();
  });

  test('a lead-in counts down before anything moves, and the background pauses', async () => {
    await start('target?speedDegS=4', { leadInS: 3 });
    await wait(2992);
    expect([said(), stimulusOffset().x]).toEqual([['3', '2', '1'], 0]);
    await wait(208);
    await setAppState('background');
    await wait(5000);
    await setAppState('active');
    await wait(1000);
    expect(stimulusOffset().x).toBeCloseTo(2000 * Math.tan((0.8 * Math.PI) / 180), 3);
  });

  test('manual gaze steps on a tap, survives a rotation without repeating its cue, and pauses on a long press', async () => {
    await start('gaze?auto=false');
    for (let taps = 0; taps < 3; taps++) await gesture('stage-tap');
    await wait(32);
    expect(stimulusOffset()).toEqual({ x: 172.5, y: 0 });
    await rotate();
    await wait(32);
    expect(stimulusOffset()).toEqual({ x: 352.5, y: 0 });
    await gesture('stage-hold');
    expect(said()).toEqual(['Look straight ahead', 'Look up', 'Look up and right', 'Look right', 'Paused']);
    expect(engine.spoken[0]).toMatchObject({ voice: 'en-us-x-sfg-local', language: 'en' });
  });

  test('a finished tour runs again, and is silent with voice cues off', async () => {
    await start('gaze?dwellS=1', { voiceCues: false });
    await wait(9000);
    await press('Run again');
    await wait(1100);
    expect(screen.getByText('Look up')).toBeOnTheScreen();
    expect(said()).toEqual([]);
  });
});

describe('the set-up', () => {
  test('settings survive a restart until one tap resets them; a value out of range is refused', async () => {
    await launch({ settings: CALIBRATED, link: 'optokinetic' });
    await type('Stripe width', '١٢٫٥');
    await type('Stripe width', '51');
    expect(screen.getByText('Enter a number from 2 mm to 50 mm.')).toBeOnTheScreen();

    await restart({ link: 'optokinetic' });
    expect(screen.getByText('12.5 mm')).toBeOnTheScreen();
    await press('Reset to defaults');
    expect(screen.getByText('20 mm')).toBeOnTheScreen();
  });

  test('a link waits behind the notice, names its bad value, and can be shared on', async () => {
    await launch({ link: 'target?mode=saccade&intervalMs=5' });
    await press('I understand');
    expect(screen.getByText(/bad value for: Interval \(intervalMs\)/)).toBeOnTheScreen();
    await press('Share this set-up');
    await press('Copy link');
    expect(clipboard.text).toMatch(/^eyekit:\/\/target\?mode=saccade&.*intervalMs=1000/);
  });

  test("a link's settings and lead-in outlast a trip to Home, and travel on", async () => {
    await launch({ settings: CALIBRATED, link: 'target?mode=saccade&intervalMs=700&leadInS=5' });
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Back');
    await press('Pursuit/Saccade');
    await press('Share this set-up');
    await press('Copy link');
    expect(clipboard.text).toMatch(/mode=saccade&.*intervalMs=700&.*leadInS=5/);
  });

  test('a bad lead-in in a link is named', async () => {
    await launch({ settings: CALIBRATED, link: 'gaze?leadInS=4' });
    expect(screen.getByText(/bad value for: Lead-in/)).toBeOnTheScreen();
  });

  test('default pursuit on an upright phone names the turn and distance that give all of it', async () => {
    await launch({ settings: { ...CALIBRATED, pxPerMm: 6.04 }, link: 'target' });
    expect(screen.getByText(/not 20°. Rotate the device and view from 33 cm/)).toBeOnTheScreen();
    await rotate();
    await press('View from 33 cm');
    expect(screen.getByLabelText('Amplitude, 20°')).toBeOnTheScreen();
  });

  test('a link that arrives at the notice waits, and one that arrives on a stage closes it', async () => {
    const arrive = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
    await launch();
    await arrive('eyekit://gaze?color=000&dwell=2');
    await press('I understand');
    expect(screen.getByText(/no such setting, so it is ignored: dwell\./)).toBeOnTheScreen();
    expect(screen.getByText(/colours are too alike/)).toBeOnTheScreen();

    await press('Start');
    expect(isKeptAwake()).toBe(true);
    await arrive('eyekit://target');
    await wait(0);
    expect(screen.getByRole('heading', { name: 'Pursuit/Saccade' })).toBeOnTheScreen();
    expect(isKeptAwake()).toBe(false);
  });

  test('a number passed on the way to another leaves no mark', async () => {
    const link = 'optokinetic?speedPxS=4000&distanceCm=100&stripeWidthMm=50';
    await launch({ settings: { ...CALIBRATED, speedUnit: 'pxS' }, link });
    for (const text of ['20', '200']) await type('Viewing distance', text);
    expect(screen.getByText('4000 px/s')).toBeOnTheScreen();
  });

  test('choosing a sequence again keeps its timing', async () => {
    await launch({ settings: ACCEPTED, link: 'reflex?type=alternating&onMs=2000' });
    await press('Alternating', 'radio');
    expect(screen.getByText(/^2 s on/)).toBeOnTheScreen();
  });

  test('a held speed is shown with the width that allows it', async () => {
    await launch({ settings: CALIBRATED, link: 'optokinetic?speedDegS=20&distanceCm=57&stripeWidthMm=2' });
    expect(screen.getByText(/^Speed is held to 4°\/s/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play preview' })).toBeOnTheScreen();
    await press('Use 11 mm stripes');
    expect(screen.getByText('1037 px/s')).toBeOnTheScreen();
  });

  test.each([
    ['uncalibrated', ACCEPTED, 'Calibrate for degrees'],
    ['on a projector', { ...CALIBRATED, projector: true }, /not to scale/],
  ])('%s, it states no mm or degree', async (_, settings, hint) => {
    for (const { id } of MOVING) {
      await launch({ settings, link: id });
      expect(screen.getByText(hint)).toBeOnTheScreen();
      expect(screen.queryAllByText(/°|\bmm\b/)).toEqual([]);
      await screen.unmount();
    }
  });

  test('with no room for the target, Start is disabled and says why', async () => {
    await launch({ settings: { ...CALIBRATED, pxPerMm: 25 }, link: 'target?sizeMm=20' });
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText(/no room/)).toBeOnTheScreen();
  });
});

describe('calibration and storage', () => {
  test('an outline that no card could have is refused', async () => {
    await launch({ settings: CALIBRATED, link: 'calibration' });
    await type('Card length', '256');
    await press('Save');
    expect(screen.getByText("Outline doesn't match a card")).toBeOnTheScreen();
    expect(stored('settings').pxPerMm).toBe(5);
  });

  test('rotation keeps the calibration; another display size clears it and says why', async () => {
    await launch({ settings: CALIBRATED });
    await rotate();
    expect(stored('settings').pxPerMm).toBe(5);
    await setScreen({ width: 320, height: 693 });
    await wait(0);
    expect(stored('settings').pxPerMm).toBeNull();
    expect(screen.getByText(/display size changed/)).toBeOnTheScreen();
  });

  test('a failed write is shown, and a retry stores it', async () => {
    await launch({ settings: ACCEPTED, link: 'settings' });
    AsyncStorage.fault = (operation) => {
      if (operation === 'set') throw new Error('disk full');
    };
    await press('Inches', 'radio');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    AsyncStorage.fault = null;
    await press('Try again');
    expect(stored('settings').distanceUnit).toBe('in');
  });

  test('a screen that fails offers the way back to Home', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(TOOL_MODULES.gaze.stimulus, 'scene').mockImplementation(() => {
      throw new Error('broken');
    });
    await launch({ settings: ACCEPTED, link: 'gaze' });
    await press('Back to Home');
    expect(screen.getByRole('button', { name: 'Optokinetic' })).toBeOnTheScreen();
    [quiet, broken].forEach((spy) => spy.mockRestore());
  });
});

test('on iOS the route in front sets the status bar: hidden on a stage, and light over a dark tool', async () => {
  // Jest's preset plays Expo Go, where the route leaves the status bar alone.
  jest.spyOn(require('expo/src/environment/ExpoGo'), 'isRunningInExpoGo').mockReturnValue(false);
  const route = () => screen.container.queryAll((node) => /^RNS(Modal)?Screen$/.test(node.type)).at(-1).props;
  const onIos = (value) => (Platform.OS === 'ios' ? value : undefined);
  await launch({ settings: CALIBRATED, link: 'gaze' });
  expect(route().statusBarStyle).toBe(onIos('dark'));
  await press('Start');
  expect(route().statusBarHidden).toBe(onIos(true));
  await restart({ link: 'reflex' });
  expect(route().statusBarStyle).toBe(onIos('light'));
});

test('Reset also drops a colour that is still being typed', async () => {
  await launch({ settings: CALIBRATED, link: 'optokinetic' });
  await press('More options');
  const code = () => screen.getByLabelText('First colour, hex code');
  await fireEvent.changeText(code(), '#123456');
  await press('Reset to defaults');
  await fireEvent(code(), 'blur');
  expect(code()).toHaveDisplayValue('#000000');
});

test('stripes are held back on a display that has slowed to 20 frames a second', async () => {
  await launch({ settings: CALIBRATED, link: 'optokinetic?stripeWidthMm=5&speedDegS=10' });
  const pairs = () => screen.getByLabelText(/^Pairs\/s/).props['aria-label'];
  expect(pairs()).toMatch(/, 7\.1/);
  const frames = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(() => callback(performance.now()), 50));
  await wait(7000);
  expect(pairs()).toMatch(/, 5\b/);
  frames.mockRestore();
  await wait(7000);
  expect(pairs()).toMatch(/, 7\.1/);
});
