// What a phone's screen does to pictures, brightness and true size.
import { act, render, renderHook } from '@testing-library/react-native';
import { backlight } from 'expo-brightness';
import { makeMutable, useAnimatedStyle } from 'react-native-reanimated';

import { LivePainting } from '@/device/drawing/LivePainting';
import { Painting } from '@/device/drawing/Painting';
import { FullBrightness } from '@/device/screen/FullBrightness';

import { CALIBRATED, launch, press, screen, setAppState, stored, type, wait } from './support/phone';
import { pixelsOf } from './support/phonePixels';
import { quirks } from './support/skia';

const SIZE = { widthPx: 4, heightPx: 4 };
const [RED, BLUE] = ['#FF0000', '#0000FF'];

function paint(painter, colour) {
  'worklet';
  painter.fill({ x: 0, y: 0, width: 4, height: 4 }, colour);
}

const square = (colour) => <Painting drawing={{ ...SIZE, key: colour, paint: (painter) => paint(painter, colour) }} />;
const shown = () => `#${Buffer.from(pixelsOf(screen.container, 4, 4).data.slice(0, 3)).toString('hex')}`.toUpperCase();

beforeEach(() => setAppState('active'));

describe("a picture that Skia's view loses is sent again", () => {
  test.each([
    ['painted once', () => square(RED)],
    ['live', () => <LivePainting {...SIZE} value={makeMutable(RED)} paint={paint} />],
  ])('when it comes before the view has mounted, after a reload: %s', async (_, picture) => {
    quirks.mountMs = 400;
    await render(picture());
    expect(shown()).toBe('#000000');
    await wait(700);
    expect(shown()).toBe(RED);
  });

  test('when the view mounts later still, and is laid out', async () => {
    quirks.mountMs = 2000;
    await render(square(RED));
    await wait(1000);
    await wait(1000);
    expect(shown()).toBe('#000000');
    await act(async () => screen.container.queryAll((node) => node.props.onLayout)[0].props.onLayout({}));
    expect(shown()).toBe(RED);
  });

  test('when it comes during a draw', async () => {
    await render(square(RED));
    await wait(1000);
    quirks.startDraw();
    await screen.rerender(square(BLUE));
    expect(shown()).toBe(RED);
    await wait(100);
    expect(shown()).toBe(BLUE);
  });

  test('when it changes in the background', async () => {
    await render(square(RED));
    await setAppState('background');
    await screen.rerender(square(BLUE));
    await wait(5000);
    await setAppState('active');
    expect(shown()).toBe(BLUE);
  });
});

test('a live painting follows its value', async () => {
  const colour = makeMutable(RED);
  await render(<LivePainting {...SIZE} value={colour} paint={paint} />);
  await wait(1000);
  colour.set(BLUE);
  await wait(16);
  expect(shown()).toBe(BLUE);
});

test('every phone test fails on a style whose shear Android would drop', async () => {
  const useSheared = () =>
    useAnimatedStyle(() => ({ transform: [{ rotate: '1rad' }, { scaleX: 0.5 }, { rotate: '-1rad' }] }));
  await expect(renderHook(useSheared)).rejects.toThrow('drop the shear');
});

test('leaving in the middle of a flash gives the brightness back, and a glance at the switcher does not dim it for good', async () => {
  await render(<FullBrightness />);
  const levels = [];
  for (const state of ['active', 'inactive', 'active', 'inactive', 'background']) {
    await setAppState(state);
    await wait(0);
    levels.push(backlight.level());
  }
  await screen.unmount();
  await wait(0);
  expect([...levels, backlight.level()]).toEqual([1, 0.3, 1, 0.3, 0.3, 0.3]);
});

describe('calibration', () => {
  const open = async (options) => {
    await launch({ settings: CALIBRATED, link: 'settings', ...options });
    await press(/^Calibration/);
  };

  test('Reset erases nothing until Save', async () => {
    await open();
    await press('Reset calibration');
    await press('Back');
    expect(stored('settings').pxPerMm).toBe(5);

    await press(/^Calibration/);
    await press('Reset calibration');
    await type('Card length', '535');
    await press('Save');
    expect(stored('settings').pxPerMm).toBe(6.25);

    await press(/^Calibration/);
    await press('Reset calibration');
    await press('Save');
    expect(stored('settings').pxPerMm).toBeNull();
  });

  test('a 140 px card on a classroom screen is refused for its large pixels, and Projector is offered', async () => {
    await open({ display: { width: 1920, height: 1080, scale: 1 } });
    await type('Card length', '140');
    await press('Save');
    expect(screen.getByText(/pixels are too large for true sizes/)).toBeOnTheScreen();
    await press('Turn on Projector');
    expect(stored('settings')).toMatchObject({ pxPerMm: null, projector: true });
  });
});
