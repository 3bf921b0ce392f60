import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

import { FIRST, markedCells, SECOND } from '../test/support/amslerCells.mjs';
import { columnOf, risingEdges, rowOf } from '../test/support/measure.mjs';
import {
  cellsOf,
  dialog,
  draw,
  exported,
  onPad,
  panes,
  PHONE,
  PX_PER_MM,
  save,
  startDrawing,
} from './support/amsler.mjs';
import { button, expect, open, pixels, radio, stored, test } from './support/app.mjs';
import { setRow, storedRows } from './support/storage.mjs';

const TABLET = { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 2 };
const LABEL = '<b>&"../';

async function cellsOnPad(page) {
  const picture = await pixels(page.getByTestId('amsler-chart'));
  const side = (2 * 100 * PX_PER_MM) / 0.97;
  const found = markedCells(picture, { x: (picture.width - side) / 2, y: (picture.height - side) / 2, side });
  // Beyond the 12 columns of a phone, the picture wraps round to its other side.
  return found.filter((cell) => Math.abs(parseFloat(cell.split(' ')[1])) < 6);
}

/** The page that the app hands to the browser's print window. */
async function printed(page) {
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => target.srcdoc && (target.contentWindow.print = () => (window.printed = target.srcdoc)),
      true,
    ),
  );
  await button(page, 'Print').click();
  await button(dialog(page), 'Print').click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}

/** From the first line to the last of the 21 that a row or column of pixels crosses. */
function gridSpanPx(values) {
  const edges = risingEdges(values);
  expect(edges).toHaveLength(21);
  return edges[20] - edges[0];
}

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a mouse draws too, undo and erase clear their pixels, and a draft reaches a second tab and outlasts a reload', async ({
    page,
  }) => {
    await startDrawing(page);
    const other = await page.context().newPage();
    await other.goto('/amsler?eye=L');
    await button(other, 'Draw').click();
    await draw(page, SECOND);
    await expect(button(other, 'Continue it')).toBeVisible();
    await other.close();
    const [from, to] = await onPad(page, [
      [-3.5, 1.5],
      [-3.5, 3.5],
    ]);
    await radio(page, 'Distorted').click();
    await page.mouse.move(...from);
    await page.mouse.down();
    await page.mouse.move(...to, { steps: 5 });
    const crossed = [...SECOND.cells.slice(0, 2), 'distorted -3.5,1.5', 'distorted -3.5,2.5', 'distorted -3.5,3.5'];
    expect(await cellsOnPad(page)).toEqual(crossed);
    await page.mouse.up();
    expect(await cellsOnPad(page)).toEqual(crossed);

    await button(page, 'Undo').click();
    await expect.poll(() => cellsOnPad(page)).toEqual(SECOND.cells);
    for (const name of ['Clear', 'Undo']) await button(page, name).click();
    await expect.poll(() => cellsOnPad(page)).toEqual(SECOND.cells);
    await draw(page, {
      strokes: [
        [
          'Erase',
          [
            [-5.5, 2.5],
            [5.5, 2.5],
          ],
        ],
      ],
    });
    await expect.poll(() => cellsOnPad(page)).toEqual(SECOND.cells.slice(0, 2));

    await page.reload();
    await expect(page.getByText(/^Unsaved drawing from/)).toBeVisible();
    await expect.poll(() => cellsOnPad(page)).toEqual(SECOND.cells.slice(0, 2));
  });

  test('an earlier drawing is filed on its own chart before another begins, and a palm leaves no mark', async ({
    page,
  }) => {
    await open(page, '/amsler?eye=R', { pxPerMm: PX_PER_MM, lockOffered: true });
    await button(page, 'Draw').click();
    await draw(page, FIRST);
    await expect.poll(() => stored(page, 'draft/draft-R')).toBeTruthy();
    await page.goto('/amsler?eye=R&pattern=diagonals');
    await button(page, 'Draw').click();
    await expect(button(page, 'Save')).toBeDisabled();
    await expect(page.getByTestId('amsler-pad')).toBeHidden();
    await button(page, 'Save it and start again').click();
    await button(dialog(page), 'Save').click();
    await expect(page.getByTestId('amsler-pad')).toBeVisible();

    await radio(page, 'Left eye').click();
    const places = await onPad(page, [
      [4.5, 5.5],
      [-3.5, 1.5],
      [-3.5, 2.5],
      [-3.5, 3.5],
    ]);
    const [palm, ...pen] = places.map(([x, y], index) => ({ id: Math.min(index, 1), x, y }));
    const session = await page.context().newCDPSession(page);
    for (const [type, ...touchPoints] of [
      ['touchStart', palm],
      ['touchStart', palm, pen[0]],
      ['touchMove', palm, pen[1]],
      ['touchMove', palm, pen[2]],
      ['touchEnd', pen[2]],
      ['touchEnd'],
    ])
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await expect.poll(() => cellsOnPad(page)).toEqual([1.5, 2.5, 3.5].map((row) => `distorted -3.5,${row}`));

    await button(page, 'Clear').click();
    await save(page, 'Nothing seen');
    await button(page, 'Compare').click();
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    for (const box of await page.getByRole('checkbox').all()) await box.click();
    await button(page, 'Compare').click();
    await expect(page.getByTestId('amsler-viewer')).toContainText(
      /Left eye.*\d:\d\d.*Chart 2: diagonals · No marksRight eye.*\d:\d\d.*Chart 1/,
    );
  });

  test('the drawing area holds all that the full screen showed, and Whole chart there is not stored as shown', async ({
    page,
  }) => {
    await open(page, '/amsler', { pxPerMm: PX_PER_MM, lockOffered: true });
    await button(page, 'Show chart').click();
    await button(page, 'Exit').waitFor();
    await button(page, 'Exit').waitFor({ state: 'hidden' });
    await page.keyboard.press('Escape');
    await button(page, 'Draw').click();
    await expect(page.getByText('12 × 20 of 20 × 20 cells')).toBeVisible();
    await page.getByRole('switch', { name: 'Whole chart' }).click();
    await page.getByTestId('amsler-pad').click();
    await save(page, 'Case A');
    expect(await storedRows(page, 'chart')).toMatchObject([{ shown: [{ columns: 12, rows: 20 }] }]);
  });

  test('a chart keeps its cells in an export, on a tablet and in Arabic, and its label stays text', async ({
    page,
  }) => {
    await startDrawing(page);
    await draw(page, FIRST);
    await save(page, LABEL);

    await page.setViewportSize(TABLET.viewport);
    await button(page, 'Compare').click();
    await button(page, /^<b>/).click();
    await expect.poll(() => cellsOf(panes(page))).toEqual(FIRST.cells);

    const { name, picture } = await exported(page, { withLabel: true });
    expect(name).toMatch(/^amsler-[\d-]+-b\.png$/);
    expect(markedCells(picture, { x: 48, y: 48, side: 1200 })).toEqual(FIRST.cells);

    const paper = await page.context().newPage();
    await paper.setContent(await printed(page));
    await expect(paper.getByText(LABEL, { exact: true })).toBeVisible();
    await expect(paper.getByText(/not a medical device/)).toBeVisible();
    await expect(paper.locator('b')).toHaveCount(0);
    await paper.close();

    const data = { ...(await stored(page, 'settings')), language: 'ar' };
    await setRow(page, 'settings', JSON.stringify({ format: 2, data }));
    await page.goto('/recordings?section=amsler');
    await button(page, /^<b>/).click();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect.poll(() => cellsOf(panes(page))).toEqual(FIRST.cells);
  });
});

test.describe('on a calibrated tablet', () => {
  test.use(TABLET);

  test('the chart measures 100 mm, beside its controls and alone', async ({ page }) => {
    await open(page, '/amsler', { pxPerMm: 5.2 });
    await expect(page.getByText('All 20 × 20 cells')).toBeVisible();
    for (const alone of [false, true]) {
      if (alone) {
        await button(page, 'Show chart').click();
        await button(page, 'Exit').waitFor();
        await button(page, 'Exit').waitFor({ state: 'hidden' });
      }
      const picture = await pixels(page.getByTestId('amsler-chart').last());
      for (const values of [rowOf(picture, picture.height / 2 + 78), columnOf(picture, picture.width / 2 + 78)]) {
        expect(Math.abs(gridSpanPx(values) / 2 / 5.2 - 100)).toBeLessThan(0.3);
      }
    }
  });

  test('the printed chart and its ruler measure 100 mm on one page of A4 and of Letter', async ({ page }) => {
    await open(page, '/amsler', { distanceUnit: 'in' });
    await page.setContent(await printed(page));
    await expect(page.getByText(/from 11–12 in\./)).toBeVisible();
    const pxPerMm = 10;
    for (const format of ['A4', 'Letter']) {
      const input = await page.pdf({ format });
      expect(input.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
      const args = ['-png', '-r', String(25.4 * pxPerMm), '-'];
      const picture = PNG.sync.read(execFileSync('pdftoppm', args, { input, maxBuffer: 1e8 }));

      // The black ground is 108 mm square, and the ruler's ticks hang from 10 mm under it.
      const middle = picture.width / 2;
      const border = columnOf(picture, middle - 52 * pxPerMm);
      const top = border.findIndex((_, y) => border.slice(y, y + 50).every((value) => value < 0.5));
      const across = rowOf(picture, top + 6.5 * pxPerMm).slice(middle - 53 * pxPerMm, middle + 53 * pxPerMm);
      const down = columnOf(picture, middle + 2.5 * pxPerMm).slice(top + pxPerMm, top + 107 * pxPerMm);
      const ticks = risingEdges(rowOf(picture, top + 119 * pxPerMm));
      expect(ticks).toHaveLength(101);
      for (const spanPx of [gridSpanPx(across), gridSpanPx(down), ticks[100] - ticks[0]]) {
        expect(Math.abs(spanPx / pxPerMm - 100)).toBeLessThan(0.3);
      }
    }
  });
});
