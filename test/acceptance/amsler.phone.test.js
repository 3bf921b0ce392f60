import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, within } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import { isKeptAwake } from 'expo-keep-awake';
import { device } from 'expo-local-authentication';
import { printWindow } from 'expo-print';
import { sheet } from 'expo-sharing';
import { engine } from 'expo-speech';
import { PNG } from 'pngjs';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { charts, readStrokes } from '@/storage/charts';
import { chartGeometry } from '@/tools/amsler/chart/layout';
import { still } from '@/tools/amsler/show/still';
import { watchCaptions } from '@test/captions';

import { FIRST, markedCells, SECOND } from '../support/amslerCells.mjs';
import { columnOf, risingEdges, rowOf } from '../support/measure.mjs';
import { CALIBRATED, gesture, launch, press, restart, rotate, screen, setAppState, type, wait } from '../support/phone';
import { drawingPixels, pixelsOf } from '../support/phonePixels';

const SETTINGS = { ...CALIBRATED, lockOffered: true };
const CELL_PX = 25;

/** Sends one of the pad's touch events, at a place in cells from the dot. */
async function touch(name, [x, y] = [0, 0], identifier = 0, cellPx = CELL_PX) {
  const { width, height } = Dimensions.get('window');
  const [locationX, locationY] = [width / 2 + x * cellPx, (height - 200) / 2 + y * cellPx];
  const changedTouches = [{ identifier, locationX, locationY, pageX: locationX, pageY: locationY + 52 }];
  await act(async () =>
    screen.getByTestId('amsler-pad').props[`onResponder${name}`]({ nativeEvent: { changedTouches } }),
  );
}

async function stroke([first, ...rest]) {
  await touch('Grant', first);
  for (const point of rest) await touch('Move', point);
  await touch('Release');
  await wait(0);
}

async function draw({ strokes }) {
  for (const [nib, path] of strokes) {
    await press(nib, 'radio');
    await stroke(path);
  }
}

async function pressInDialog(name) {
  const [dialog] = screen.container.queryAll((node) => node.type === 'Modal');
  await fireEvent.press(within(dialog).getByRole('button', { name }));
  await wait(1000);
}

async function save(label) {
  await press('Save');
  await type('Name or ID (optional)', label);
  await pressInDialog('Save');
}

async function startDrawing(settings = SETTINGS) {
  await launch({ settings, link: 'amsler' });
  await press('Left eye', 'radio');
  await press('Draw');
}

/** The marks on the chart that is being drawn on. */
function cellsOnScreen() {
  const { width, height } = Dimensions.get('window');
  const side = Math.round((20 * CELL_PX) / 0.97);
  const offset = { x: (side - width) / 2, y: (side - (height - 200)) / 2 };
  return markedCells(pixelsOf(screen.getByTestId('amsler-chart'), side, side, offset));
}

async function savedPanes() {
  await wait(0);
  const viewer = screen.getByTestId('amsler-viewer');
  await fireEvent(viewer, 'layout', { nativeEvent: { layout: { ...Dimensions.get('window') } } });
  return within(viewer)
    .getAllByRole('img')
    .map((pane) => {
      const { width } = StyleSheet.flatten(pane.props.style);
      return { width, cells: markedCells(pixelsOf(pane, width, width)) };
    });
}

test('check 12, Amsler compare: two left-eye charts stand side by side after a restart, strokes intact', async () => {
  await startDrawing();
  await draw(FIRST);
  await save('Before');
  expect(cellsOnScreen()).toEqual([]);
  await draw(SECOND);
  await save('After');

  await restart({ link: 'amsler' });
  await press('Compare');
  await press(/^After/, 'checkbox');
  await press(/^Before/, 'checkbox');
  await press('Compare');

  const [first, second] = await savedPanes();
  expect([first.cells, second.cells]).toEqual([FIRST.cells, SECOND.cells]);
  expect(first.width).toBe(second.width);
  expect(2 * first.width).toBeLessThan(390);
  expect(screen.getAllByText('Left eye')).toHaveLength(2);
  for (const label of ['Before', 'After']) expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a drawing stays with its eye through a change of eye, a rotation, the background and a restart', async () => {
  await startDrawing();
  await draw(SECOND);
  await press('Distorted', 'radio');
  await touch('Grant', [0.5, 4.5]);
  await touch('Move', [1.5, 4.5]);
  await touch('Move', [-5.5, -5.5], 1);
  await press('Right eye', 'radio');
  expect(cellsOnScreen()).toEqual([]);
  expect(screen.getByText('The left eye has an unsaved drawing.')).toBeOnTheScreen();

  await touch('Grant', [0.5, 9.5]);
  await touch('Move', [1.5, 9.5]);
  await rotate();
  await press('Done');
  expect(screen.getByText('Some marks lie outside the part shown.')).toBeOnTheScreen();
  await rotate();
  await press('Draw');
  await touch('Grant', [4.5, 0.5]);
  await touch('Move', [5.5, 0.5]);
  await setAppState('background');
  await wait(0);

  await restart({ link: 'amsler' });
  expect(cellsOnScreen()).toEqual(['4.5,0.5', '5.5,0.5', '0.5,9.5', '1.5,9.5'].map((cell) => `distorted ${cell}`));
  const draft = JSON.parse(disk.text('Documents/private/charts/draft-R.json')).data;
  expect(draft.strokes).toHaveLength(2);
  expect(draft.shown).toEqual([{ columns: 14, rows: 20 }]);
  await press('Left eye', 'radio');
  expect(cellsOnScreen()).toEqual([...SECOND.cells, 'distorted 0.5,4.5', 'distorted 1.5,4.5']);
});

test('erase, clear, undo and redo each take one step, and buttons can draw', async () => {
  await startDrawing();
  await draw(FIRST);
  await press('Erase', 'radio');
  await stroke([
    [3.5, 1.5],
    [1.5, 3.5],
  ]);
  expect(cellsOnScreen()).toEqual(FIRST.cells.slice(0, 3));
  await press('Clear');
  expect(cellsOnScreen()).toEqual([]);
  await press('Undo');
  await press('Undo');
  expect(cellsOnScreen()).toEqual(FIRST.cells);
  await press('Redo');
  await press('Redo');

  await press('Missing', 'radio');
  await press('Mark with buttons');
  await press('Move right');
  await press('Mark cell');
  expect(cellsOnScreen()).toEqual(['missing 1.5,-0.5']);
  expect(screen.getByText('Column 12, row 10')).toBeOnTheScreen();
});

test('a stroke that the system takes for "back" does not leave the screen', async () => {
  await startDrawing();
  await touch('Grant', [-6.5, 0.5]);
  await touch('Terminate');
  await press('Back');
  expect(cellsOnScreen()).toEqual([]);
  await press('Back');
  expect(screen.queryByTestId('amsler-chart')).toBeNull();
});

test('a failed save is shown, lists nothing and keeps the drawing', async () => {
  await startDrawing();
  await draw(FIRST);
  disk.fault = (_, path) => {
    if (path.includes('.png')) throw new Error('No space left on device');
  };
  await save('Full');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(await charts.load()).toEqual([]);
  expect(disk.paths('Documents/private/charts')).toEqual(['Documents/private/charts/draft-L.json']);

  disk.fault = null;
  await pressInDialog('Save');
  expect(await charts.load()).toMatchObject([{ label: 'Full', eye: 'L' }]);
});

test('a drawing outlasts a write that is cut short and a lost row, and a half-deleted one does not return', async () => {
  await startDrawing();
  disk.fault = (operation) => {
    if (operation === 'replace') throw new Error('Killed');
  };
  await draw({ strokes: FIRST.strokes.slice(0, 2) });
  disk.fault = null;
  const drawn = cellsOnScreen();
  await restart({ link: 'amsler' });
  expect(cellsOnScreen()).toEqual(drawn);

  await press('Draw');
  await press('Continue it');
  await save('Lost');
  const [row] = await charts.load();
  await AsyncStorage.removeItem(`eyekit/chart/${row.id}`);
  expect(await charts.load()).toEqual([{ ...row, label: null }]);

  disk.files.delete(`Documents/private/charts/${row.id}.json`);
  expect([await charts.load(), disk.paths('Documents/private/charts')]).toEqual([[], []]);
});

test('a replay shows the cells that the screen held', () => {
  const geometry = { widthPx: 360, heightPx: 780, insetXPx: 0, insetYPx: 0, pxPerMm: 5.46 };
  const lines = (whole) => {
    const preset = { pattern: 'grid', inverted: false, vertical: false, whole };
    const logged = chartGeometry(geometry, whole, geometry);
    const picture = drawingPixels(still({ preset, geometry: logged }, { widthPx: 720, heightPx: 1560 }));
    return [rowOf(picture, 805), columnOf(picture, 385)].map((values) => risingEdges(values).length);
  };
  expect([lines(false), lines(true)]).toEqual([
    [13, 21],
    [21, 21],
  ]);
});

test('the lock hides a draft from an earlier visit, yet a new chart needs no unlock', async () => {
  await startDrawing({ ...SETTINGS, lockEnabled: true });
  await draw(FIRST);
  await press('Right eye', 'radio');
  await draw(SECOND);
  await press('Back');
  await press('Amsler');
  await press('Draw');
  expect(cellsOnScreen()).toEqual([]);

  await press('Save it and start again');
  await wait(0);
  expect(await charts.load()).toMatchObject([{ eye: 'R' }]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(device.prompts).toHaveLength(0);

  await press('Left eye', 'radio');
  for (const name of ['Continue it', 'Discard it']) {
    device.answers.push({ success: false, error: 'user_cancel' });
    await press(name);
    expect(cellsOnScreen()).toEqual([]);
    expect(screen.queryByText(/^Unsaved drawing from/)).toBeNull();
  }
  await press('Continue it');
  expect(cellsOnScreen()).toEqual(FIRST.cells);
});

test('a saved chart is exported, printed and deleted, and its label stays text', async () => {
  // CanvasKit has no system fonts to lay captions out in.
  const captions = watchCaptions();

  await startDrawing();
  await draw(FIRST);
  await save('<b>&"../');
  await press('Compare');
  await press(/^<b>/);
  await savedPanes();

  await press('Export');
  await pressInDialog('Export');
  expect(captions.join()).toMatch(/Left eye.*not a medical device/);
  expect(captions).not.toContain('<b>&"../');
  await press('Export');
  await press('Include the name or ID', 'switch');
  await pressInDialog('Export');
  expect(captions).toContain('<b>&"../');
  expect(sheet.shared.map(({ name }) => name.replace(/\d[\d-]{14}/, 'DATE'))).toEqual([
    'amsler-DATE.png',
    'amsler-DATE-b.png',
  ]);
  expect(markedCells(PNG.sync.read(sheet.shared[0].bytes), { x: 48, y: 48, side: 1200 })).toEqual(FIRST.cells);

  printWindow.cancel = true;
  await press('Print');
  if (Platform.OS === 'ios') await press('Letter', 'radio');
  await pressInDialog('Print');
  expect(screen.queryByText('Print or save as PDF')).toBeNull();
  const [{ html, width }] = printWindow.jobs;
  expect(html).toContain('&#60;b&#62;&#38;&#34;../');
  const [, sheetWidth, unit] = /main { width: ([\d.]+)(mm|%)/.exec(html);
  expect(unit === 'mm' ? Number(sheetWidth) : ((sheetWidth / 100) * width * 25.4) / 72).toBeCloseTo(150);

  await press('Delete');
  await pressInDialog('Delete');
  expect([...disk.paths('Documents/private/charts'), ...disk.paths('Caches')]).toEqual([]);
  expect(screen.getByText(/^No charts yet/)).toBeOnTheScreen();
});

test('a chart whose strokes are damaged says so, and is not shown blank', async () => {
  await startDrawing();
  await draw(SECOND);
  await save('Torn');
  const [{ id }] = await charts.load();
  disk.put(`Documents/private/charts/${id}.json`, '{"format":1,"data":{"strokes":[{"poi');
  await press('Compare');
  await press(/^Torn/);
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  expect(screen.queryByTestId('amsler-viewer')).toBeNull();
});

test('the chart alone stays awake, asks its questions one by one, and can be recorded', async () => {
  await launch({ settings: SETTINGS, link: 'amsler?eye=L' });
  await press('Show chart');
  expect(isKeptAwake()).toBe(true);
  await press('Ask the questions');
  for (let asked = 0; asked < 7; asked++) {
    // What a voice says is not also written where the person would read it.
    expect(screen.queryByText(engine.spoken.at(-1).text)).toBeNull();
    await gesture('stage-tap');
  }
  expect(engine.spoken.map(({ text }) => text.split(' ', 3).join(' '))).toEqual([
    'Cover your right',
    'Can you see',
    'Looking at the',
    'Is any part',
    'Are all the',
    'Does anything shimmer,',
    'If anything looks',
  ]);

  await gesture('stage-tap');
  await press('Record');
  for (let second = 0; second < 4; second++) await wait(1000);
  expect(camera.props.facing).toBe('front');
  await press(/^Stop/);
  await wait(1000);
  expect(disk.paths('Documents/private/videos')).toHaveLength(1);
});

test('a drawing is saved with the chart that it was made on, and with all that the full screen showed', async () => {
  const settings = { ...SETTINGS, calibratedScreen: { shortPx: 390, longPx: 640, ratio: 3 } };
  await launch({ settings, link: 'amsler', display: { height: 640 } });
  await press('Show chart');
  await wait(3000);
  await gesture('stage-swipe', { translationX: 0, translationY: 200 });
  await press('Draw');
  expect(screen.getByText('14 × 20 of 20 × 20 cells')).toBeOnTheScreen();
  // The last row, which at true size would lie outside the 440 px beside the controls.
  await touch('Grant', [0.5, 9.5], 0, 436 / 20);
  await touch('Release');
  await press('Done');
  await press('Left eye', 'radio');
  await press(/^Chart 5/, 'radio');
  await press('Right eye', 'radio');
  await press('Draw');
  await save('Case A');
  await charts.load();
  expect(charts.use.getState().items).toMatchObject([
    { eye: 'R', pattern: 'grid', shown: [{ columns: 14, rows: 20 }] },
  ]);
  await press('Compare');
  expect(screen.getByText('Save a second chart to compare the two.')).toBeOnTheScreen();
});

describe("one person's drawing never becomes another's", () => {
  const DAY_MS = 86_400_000;
  const filed = async () =>
    Promise.all((await charts.load()).map(async (row) => ({ ...row, strokes: await readStrokes(row.id) })));
  const tap = (place) => stroke([place]);
  async function showChart() {
    await press('Show chart');
    await wait(3000);
    await gesture('stage-swipe', { translationX: 0, translationY: 200 });
  }

  test.each(['a restart', 'days in the background'])('after %s it is filed under its own date first', async (gap) => {
    await startDrawing();
    await draw(FIRST);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    if (gap === 'a restart') await restart({ link: 'amsler' }).then(() => press('Draw'));
    else await setAppState('active');
    expect(screen.queryByTestId('amsler-pad')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await press('Save it and start again');
    await type('Name or ID (optional)', 'Ann');
    await pressInDialog('Save');
    await tap([0.5, 0.5]);
    await save('Ben');
    const [ben, ann] = await filed();
    expect([ben.label, ben.strokes.length, ann.label, ann.strokes.length]).toEqual([
      'Ben',
      1,
      'Ann',
      FIRST.strokes.length,
    ]);
    expect(Date.parse(ben.createdAt) - Date.parse(ann.createdAt)).toBeGreaterThan(3 * DAY_MS);
  });

  test('it can be discarded, for good', async () => {
    await startDrawing();
    await draw(FIRST);
    await restart({ link: 'amsler' });
    for (const name of ['Draw', 'Discard it', 'Delete']) await press(name);
    await wait(0);
    expect([cellsOnScreen(), disk.paths('Documents/private/charts')]).toEqual([[], []]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('marks made on chart 1 neither show nor are filed on chart 3', async () => {
    await startDrawing();
    await draw(FIRST);
    await press('Done');
    await press(/^Chart 3/, 'radio');
    await press('Draw');
    expect(screen.getByText(/^Unsaved drawing from .*Chart 1/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await press('Continue it');
    expect(cellsOnScreen()).toEqual(FIRST.cells);
    await save('Case A');
    expect(await filed()).toMatchObject([{ pattern: 'grid' }]);
  });

  test('Whole chart, turned on only to draw, is not stored as shown', async () => {
    await startDrawing();
    await press('Whole chart', 'switch');
    expect(screen.getByText('All 20 × 20 cells')).toBeOnTheScreen();
    await tap([0.5, 0.5]);
    await save('While drawing');
    await press('Done');
    await showChart();
    await press('Whole chart', 'switch');
    await press('Draw');
    await tap([0.5, 0.5]);
    await save('Before drawing');
    expect((await filed()).map(({ shown }) => shown)).toEqual(Array(2).fill([{ columns: 14, rows: 20 }]));
  });

  test('Show chart after drawing is counted, also after a restart', async () => {
    await startDrawing();
    await tap([0.5, 0.5]);
    await press('Done');
    await press('Whole chart', 'switch');
    await showChart();
    await restart({ link: 'amsler' });
    for (const name of ['Draw', 'Continue it']) await press(name);
    await save('Case A');
    expect(await filed()).toMatchObject([{ shown: [{ columns: 20, rows: 20 }] }]);
  });

  test.each(['Distorted', 'Erase'])('a palm that lands before the pen changes nothing, with %s', async (nib) => {
    await startDrawing();
    await tap([5.5, 6.5]);
    await press(nib, 'radio');
    await touch('Grant', [5.5, 6.5], 7);
    await touch('Move', [5.8, 6.7], 7);
    await touch('Start', [-2.5, 0.5], 1);
    for (const x of [-2.3, -1.5, -0.5]) await touch('Move', [x, 0.5], 1);
    await touch('End', [-0.5, 0.5], 1);
    await touch('Start', [2.5, 2.5], 1);
    await touch('End', [2.5, 2.5], 1);
    await touch('Move', [3.5, 8.5], 7);
    await touch('Release', [3.5, 8.5], 7);
    const drawn = nib === 'Erase' ? [] : ['-2.5,0.5', '-1.5,0.5', '-0.5,0.5', '2.5,2.5'];
    expect(cellsOnScreen()).toEqual([...drawn, '5.5,6.5'].map((cell) => `distorted ${cell}`));
  });

  test('eyes with no marks are saved, and compared with their times and the left eye first', async () => {
    await launch({ settings: SETTINGS, link: 'amsler' });
    await press('Draw');
    await save('First');
    jest.setSystemTime(Date.now() + 600_000);
    await press('Left eye', 'radio');
    await save('Second');
    await press('Compare');
    for (const name of [/^First/, /^Second/]) await press(name, 'checkbox');
    await press('Compare');
    await savedPanes();
    const viewer = within(screen.getByTestId('amsler-viewer'));
    const texts = (pattern) => viewer.getAllByText(pattern).map(({ children }) => children.join(''));
    expect(texts(/eye$/)).toEqual(['Left eye', 'Right eye']);
    expect(new Set(texts(/\d:\d\d/)).size).toBe(2);
    expect(texts(/No marks/)).toHaveLength(2);
  });
});

test('with Inches chosen, the printed chart gives its distance in inches', async () => {
  await launch({ settings: { ...SETTINGS, distanceUnit: 'in' }, link: 'amsler' });
  await press('Print');
  await pressInDialog('Print');
  expect(printWindow.jobs[0].html).toContain('from 11–12 in.');
});
