// Drawing, saving and reading Amsler charts.
import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { markedCells } from '../../test/support/amslerCells.mjs';
import { button, drag, expect, field, open, pixels, radio } from './app.mjs';

export const PHONE = { viewport: { width: 360, height: 780 }, deviceScaleFactor: 2 };
export const PX_PER_MM = 5.46;

export const dialog = (page) => page.getByRole('dialog');
export const panes = (page) => page.getByTestId('amsler-viewer').getByRole('img');
export const cellsOf = async (pane) => markedCells(await pixels(pane));

/** From cells to places on the page. */
export async function onPad(page, path) {
  const { x, y, width, height } = await page.getByTestId('amsler-pad').boundingBox();
  return path.map(([column, row]) => [x + width / 2 + column * 5 * PX_PER_MM, y + height / 2 + row * 5 * PX_PER_MM]);
}

export async function draw(page, { strokes }) {
  for (const [nib, path] of strokes) {
    await radio(page, nib).click();
    await drag(page, await onPad(page, path));
  }
}

export async function save(page, label) {
  await button(page, 'Save').click();
  await field(page, 'Name or ID (optional)').fill(label);
  await button(dialog(page), 'Save').click();
  await expect(page.getByText('Saved in Recordings.')).toBeVisible();
}

export async function startDrawing(page) {
  await open(page, '/amsler', { pxPerMm: PX_PER_MM, lockOffered: true });
  await radio(page, 'Left eye').click();
  await button(page, 'Draw').click();
}

export async function exported(page, { withLabel }) {
  await button(page, 'Export').click();
  if (withLabel) await page.getByRole('switch').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(dialog(page), 'Export').click()]);
  return { name: download.suggestedFilename(), picture: PNG.sync.read(readFileSync(await download.path())) };
}
