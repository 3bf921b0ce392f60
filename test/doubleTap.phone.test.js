import { fireEvent } from '@testing-library/react-native';

import { CALIBRATED, launch, press, restart, screen, wait } from './support/phone';

const PLACE = { pageX: 200, pageY: 800 };
const button = (name) => screen.getByRole('button', { name });

async function tap(name, place = PLACE) {
  await fireEvent.press(button(name), { nativeEvent: { ...place, timestamp: performance.now() } });
  await wait(0);
}

/** The second tap lands on whatever is now in the place of the first. */
async function doubleTap(first, second, gapMs) {
  await wait(400);
  await tap(first);
  await wait(gapMs);
  await tap(second);
}

describe.each([80, 250])('taps %i ms apart', (gapMs) => {
  test('Run twice runs, and Stop twice stops', async () => {
    await launch({ settings: CALIBRATED, link: 'reflex' });
    await wait(1000);
    await doubleTap('Run', 'Stop', gapMs);
    await doubleTap('Stop', 'Run', gapMs);
    expect(button('Run')).toBeOnTheScreen();
  });

  test('"Try it" twice starts nothing, and + twice steps twice', async () => {
    await launch({ settings: CALIBRATED, link: 'guide?tool=optokinetic' });
    await doubleTap('Try it', 'Start', gapMs);
    expect(screen.queryByRole('button', { name: /^Stimulus/ })).toBeNull();
    await press('Start');
    expect(button(/^Stimulus/)).toBeOnTheScreen();

    await restart({ link: 'calibration' });
    await doubleTap('1 px longer', '1 px longer', gapMs);
    expect(screen.getByDisplayValue('430')).toBeOnTheScreen();
  });
});

test('Stop answers at once anywhere else, and in the same place a moment later', async () => {
  await launch({ settings: CALIBRATED, link: 'reflex' });
  await wait(1000);
  await tap('Run');
  await tap('Stop', { pageX: 120, pageY: 800 });
  await wait(310);
  await tap('Run');
  await wait(310);
  await tap('Stop');
  expect(button('Run')).toBeOnTheScreen();
});

test('a stage that has just opened is covered where Start was, for a moment', async () => {
  const covers = () => screen.queryAllByTestId('double-tap-cover', { includeHiddenElements: true });
  await launch({ settings: CALIBRATED, link: 'optokinetic' });
  await wait(400);
  await tap('Start');
  await wait(250);
  // Home, the set-up and the stage each have one.
  expect(covers()).toHaveLength(3);
  expect(covers()[2]).toHaveStyle({ left: 168, top: 768, width: 64, height: 64 });
  await wait(60);
  expect(covers()).toEqual([]);
});
