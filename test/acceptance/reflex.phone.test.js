import { act } from '@testing-library/react-native';
import { backlight } from 'expo-brightness';
import { camera } from 'expo-camera';
import { isKeptAwake } from 'expo-keep-awake';
import { engine } from 'expo-speech';
import fc from 'fast-check';
import { AppState, Dimensions, Linking, Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SEEDED } from '../support/arbitraries';
import { ACCEPTED, press, screen, setAppState, store, stored, type, wait } from '../support/phone';
import { BLINKS, isLit, move, open, pass } from '../support/reflex';

const flashColour = () => StyleSheet.flatten(screen.getByTestId('flash').props.style).backgroundColor;
const switchesSince = (startMs) => camera.torch.map(({ on, atMs }) => [atMs - startMs, on]);

async function startSwingLesson() {
  const step = { id: 's', tool: 'reflex', preset: { type: 'alternating' }, durationS: null, instruction: '' };
  const createdAt = ACCEPTED.disclaimerAcceptedAt;
  store('lesson/l', { id: 'l', createdAt, name: 'Swing', language: 'en', steps: [step] });
  await open('lessons');
  await press(/^Swing$/);
  await press('Start');
}

test('a pinch zooms the rear camera, and the slider follows', async () => {
  await open();
  expect(camera.props).toMatchObject({ facing: 'back', zoom: 0 });
  await move('zoom-pinch', [{ scale: 1 }, { scale: 1 }, { scale: Math.sqrt(5) }]);
  expect(screen.getByLabelText('Zoom')).toHaveAccessibilityValue({ text: '50%' });
  expect(camera.props.zoom).toBeGreaterThan(0.2);
});

describe('a camera that does not deliver', () => {
  const estimateButton = () => screen.getByRole('button', { name: 'Estimate' });

  test('an unanswered prompt is named, the screen can flash, and a late answer brings the picture', async () => {
    let answer;
    camera.prompt = () => new Promise((resolve) => (answer = resolve));
    await open(BLINKS);
    await wait(1000);
    expect(screen.getByText('Waiting for permission')).toBeOnTheScreen();
    await press('Run');
    await wait(3000);
    expect(flashColour()).toBe('#FFFFFF');

    await act(async () => answer());
    await pass(3000);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
    expect(camera.torch).toEqual([]);
  });

  test('with an unanswered prompt, a lesson offers the screen as its light', async () => {
    camera.prompt = () => new Promise(() => {});
    await startSwingLesson();
    await pass(6000);
    expect(screen.queryByTestId('flash')).toBeNull();
    await press('Flash the screen instead');
    await press('Begin now');
    await pass(4500);
    expect(flashColour()).toBe('#FFFFFF');
  });

  test('one that another app holds is given up, with a message, and can be tried again', async () => {
    camera.fault = 'busy';
    await open();
    await pass(8000, 1000);
    expect(screen.getByText(/no other app is using it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run' })).toBeEnabled();

    camera.fault = null;
    await press('Try again');
    await wait(200);
    camera.fault = 'busy';
    await press('Estimate');
    await wait(8000);
    expect(screen.getByText('The frame could not be frozen. Try again.')).toBeOnTheScreen();
  });

  test("in split view iOS's is not used, until the app has the whole screen again", async () => {
    await open();
    const whole = Dimensions.get('screen');
    const resize = (width) => act(async () => Dimensions.set({ window: { ...whole, width }, screen: whole }));
    await resize(320);
    await press('Estimate');
    await press('Record');
    await pass(1500, 100);
    const stopped = Platform.OS === 'ios';
    expect(camera.takes).toHaveLength(stopped ? 0 : 1);
    expect(screen.queryAllByText(/Leave split view/)).toHaveLength(stopped ? 1 : 0);

    await resize(whole.width);
    await wait(200);
    expect(camera.view.ready).toBe(true);
  });

  test("after the background, Estimate waits for iOS's to restart", async () => {
    await open();
    await setAppState('background');
    await setAppState('active');
    await press('Estimate');
    expect(camera.crashed).toBe(false);
    await wait(600);
    expect(estimateButton()).toBeEnabled();
  });
});

describe('light', () => {
  test('check 7, reflex without camera: it explains, offers the settings, and flashes the screen instead', async () => {
    camera.permission.camera = 'denied';
    Linking.openSettings = jest.fn(async () => {});
    await open(BLINKS);
    expect(screen.getByText('The camera is not allowed')).toBeOnTheScreen();
    await press(/settings/i);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await press('Run');
    expect(screen.getByText('Turn the screen to the person. It lights both eyes.')).toBeOnTheScreen();
    const colours = [flashColour()];
    await wait(2500);
    for (let phase = 0; phase < 6; phase++) {
      await wait(1000);
      colours.push(flashColour());
    }
    expect(colours).toEqual(['#000000', ...Array(3).fill(['#FFFFFF', '#000000']).flat()]);
    expect(backlight.level()).toBe(1);

    await wait(500);
    expect(screen.queryByTestId('flash')).toBeNull();
    expect(backlight).toMatchObject({ system: 0.3, override: null });
  });

  test('check 8, light/dark sequence: the torch toggles six times after the countdown', async () => {
    await open();
    await press('Light/dark', 'radio');
    await press('Timing and light');
    await type('On time', '1');
    await type('Off time', '1');
    await type('Cycles', '3');
    await press('Done');

    const startMs = performance.now();
    await press('Run');
    for (let second = 0; second < 9; second++) {
      expect(screen.getByText(engine.spoken.at(-1).text)).toBeOnTheScreen();
      expect(isKeptAwake()).toBe(true);
      await pass(1000, 100);
    }
    await pass(5000);

    expect(switchesSince(startMs)).toEqual([3000, 4000, 5000, 6000, 7000, 8000].map((ms, i) => [ms, i % 2 === 0]));
    expect(engine.spoken.map(({ text }) => text).join(', ')).toBe(
      `3, 2, 1, ${'Light on, Light off, '.repeat(3)}Finished`,
    );
    expect(isKeptAwake()).toBe(false);
  });

  test('over the longest sequence each switch is within a frame, though each cue blocks for 400 ms', async () => {
    await open('reflex?type=consensual&eye=both&onMs=1500&offMs=10000&cycles=10');
    const said = jest.spyOn(engine.spoken, 'push').mockImplementation(() => jest.advanceTimersByTime(400));
    const deadlines = Array.from({ length: 20 }, (_, i) => [3000 + 11_500 * i, 4500 + 11_500 * i]).flat();

    const startMs = performance.now();
    await press('Run');
    for (const atMs of [1000, 2000, ...deadlines]) {
      await wait(startMs + atMs - 17 - performance.now());
      await wait(17);
    }

    expect(switchesSince(startMs)).toEqual(deadlines.map((ms, i) => [ms, i % 2 === 0]));
    expect(said).toHaveBeenCalledTimes(43);
    const [{ translateX }] = getAnimatedStyle(screen.getByTestId('playhead')).transform;
    expect(translateX / 390).toBeCloseTo(220.4 / 230, 3);
  });

  test('the steady light ends by itself after 30 s, and before a countdown', async () => {
    await open();
    const startMs = performance.now();
    await press('Steady light');
    await pass(31_000, 1000);
    await press('Steady light');
    await wait(1000);
    await press('Run');
    await wait(2900);
    expect(switchesSince(startMs)).toEqual([0, 30_000, 31_000, 32_000].map((ms, i) => [ms, i % 2 === 0]));
  });

  test('Test light tries the chosen light, and the choice is kept', async () => {
    await open();
    await press('Timing and light');
    await press('Test light');
    await wait(1000);
    await press('Screen', 'radio');
    await press('Test light');
    expect(flashColour()).toBe('#FFFFFF');
    await wait(1000);
    expect(screen.getByRole('radio', { name: 'Screen' })).toBeChecked();
    expect(camera.torch.map(({ on }) => on)).toEqual([true, false]);
    expect(stored('reflexLight')).toEqual({ source: 'screen' });
  });

  test('the swinging light takes an off time of 0, but none between that and half a second', async () => {
    await open();
    await press('Alternating', 'radio');
    await press('Timing and light');
    await type('Off time', '1');
    await type('Off time', '0,25');
    expect(screen.getByText('Enter 0, or a number from 0.5 s to 10 s.')).toBeOnTheScreen();
    expect(stored('preset/reflex').preset.offMs).toBe(1000);
    await type('Off time', '0');
    expect(stored('preset/reflex').preset.offMs).toBe(0);
  });

  test('a camera that fails to open leaves the screen as the light', async () => {
    camera.fault = 'mount';
    await open();
    await press('Run');
    await wait(3000);
    expect(flashColour()).toBe('#FFFFFF');
  });

  test('the torch is off after every exit, and stays off until it is asked for again', async () => {
    const pressIfThere = async (name) => {
      const there =
        AppState.currentState === 'active' && screen.queryByRole('button', { name, disabled: false }) !== null;
      if (there) await press(name);
      return there;
    };
    // Each resolves to whether it took place.
    const starts = { run: () => pressIfThere('Run'), steady: () => pressIfThere('Steady light') };
    const exits = {
      stop: async () => (await pressIfThere('Stop')) || pressIfThere('Light off'),
      background: () => setAppState('background').then(() => true),
      leave: () => pressIfThere('Back'),
      guide: () => pressIfThere('How to do it'),
      record: () => pressIfThere(/^(Record|Stop recording)$/),
    };
    async function comeBack() {
      await setAppState('active');
      await pressIfThere('Skip');
      if (!screen.queryByRole('button', { name: 'Timing and light' })) {
        if (!(await pressIfThere('Pupil Reflex'))) await pressIfThere('Back');
      }
      await wait(200);
    }

    const exitsWhileLit = new Set();
    const pause = fc.constantFrom(0, 50, 600, 3100, 3100);
    const round = fc.tuple(
      fc.constantFrom('run', 'steady', 'record'),
      pause,
      fc.constantFrom(...Object.keys(exits), 'run'),
      pause,
      fc.constantFrom('back', 'back', 'back', 'background'),
      pause,
    );
    const property = fc.asyncProperty(fc.array(round, { minLength: 3, maxLength: 5 }), async (rounds) => {
      await open('reflex?type=alternating');
      let darkSince = camera.torch.length;
      try {
        for (const step of [...rounds.flat(), 'background', 'back', 5000]) {
          const wasLit = isLit();
          if (typeof step === 'number') await pass(step, 1000);
          else if (step === 'back') await comeBack();
          else if (await starts[step]?.()) darkSince = null;
          else if (await exits[step]?.()) {
            if (wasLit) exitsWhileLit.add(step);
            darkSince ??= camera.torch.length;
          }
          if (darkSince !== null) expect([step, isLit(), camera.torch.length]).toEqual([step, false, darkSince]);
        }
      } finally {
        await screen.unmount();
        await pass(2000);
      }
    });
    const startFor = (exit) => (exit === 'record' ? 'steady' : 'run');
    const eachExit = Object.keys(exits).map((exit) => [startFor(exit), 3100, exit, 50, 'back', 600]);
    await fc.assert(property, { ...SEEDED, examples: [[eachExit]], numRuns: 4, endOnFailure: true });
    expect([...exitsWhileLit].sort()).toEqual(Object.keys(exits).sort());
  });

  test("a lesson's step is dark while paused, and after it is left", async () => {
    await startSwingLesson();
    await press('Begin now');
    await pass(4500);
    expect(isLit()).toBe(true);
    await press('Pause');
    await pass(5000);
    expect(isLit()).toBe(false);
    await press('Resume');
    await pass(3500);
    await press('Exit');
    await pass(5000);
    expect(camera.torch.map(({ on }) => on)).toEqual([true, false, true, false]);
  });
});
