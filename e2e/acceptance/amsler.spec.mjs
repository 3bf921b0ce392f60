import { FIRST, markedCells, SECOND } from '../../test/support/amslerCells.mjs';
import { cellsOf, draw, exported, panes, PHONE, save, startDrawing } from '../support/amsler.mjs';
import { button, EVERY_ENGINE, expect, pixels, test } from '../support/app.mjs';

test.use(PHONE);

/** A pinch on one enlarges both: their marks leave their places. */
async function pinchAndReset(page) {
  const { x, y, width } = await panes(page).first().boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const gap of [15, 25, 35, 45, 60, 75]) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * gap, y: y + width / 2 }));
    await session.send('Input.dispatchTouchEvent', { type: gap === 15 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(button(page, 'Zoom out')).toBeEnabled();
  expect(await cellsOf(panes(page).first())).not.toContain('distorted 3.5,1.5');
  expect(await cellsOf(panes(page).last())).not.toContain('distorted 2.5,-3.5');
  while (await button(page, 'Zoom out').isEnabled()) await button(page, 'Zoom out').click();
}

test(
  'check 12, Amsler compare: two left-eye charts stand side by side after a restart',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    await startDrawing(page);
    await draw(page, FIRST);
    await save(page, 'Before');
    await draw(page, SECOND);
    await save(page, 'After');

    await page.reload();
    await button(page, 'Compare').click();
    for (const name of [/^After/, /^Before/]) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Compare').click();

    // WebKit's virtual screen cannot be turned.
    const turned = browserName === 'webkit' ? [] : [{ width: 780, height: 360 }];
    for (const viewport of [...turned, PHONE.viewport]) {
      if (turned.length > 0) await page.setViewportSize(viewport);
      await expect(async () => {
        const [left, right] = [await panes(page).first().boundingBox(), await panes(page).last().boundingBox()];
        expect(right).toEqual({ ...left, x: left.x + left.width + 8 });
        expect([left.x > 0, right.x + right.width < viewport.width]).toEqual([true, true]);
        expect([await cellsOf(panes(page).first()), await cellsOf(panes(page).last())]).toEqual([
          FIRST.cells,
          SECOND.cells,
        ]);
      }).toPass();
    }
    await expect(page.getByTestId('amsler-viewer')).toContainText(/Left eye.*:\d\d.*Before.*Left eye.*:\d\d.*After/);

    const { name, picture } = await exported(page, { withLabel: false });
    expect(name).toMatch(/^amsler-comparison-[\d-]+\.png$/);
    expect([48, 1296].map((x) => markedCells(picture, { x, y: 48, side: 1200 }))).toEqual([FIRST.cells, SECOND.cells]);

    if (browserName === 'chromium') await pinchAndReset(page);

    // Twice the size and moved to the corner, both show their upper left quarter.
    for (const step of ['Zoom in', 'Move left', 'Move left', 'Move up', 'Move up']) await button(page, step).click();
    const quarter = async (pane) => {
      const zoomed = await pixels(pane);
      const cells = markedCells(zoomed, { x: 0, y: 0, side: 2 * zoomed.width });
      return cells.filter((cell) => / -.*,-/.test(cell));
    };
    await expect
      .poll(async () => [await quarter(panes(page).first()), await quarter(panes(page).last())])
      .toEqual([FIRST.cells.slice(0, 3), []]);
  },
);
