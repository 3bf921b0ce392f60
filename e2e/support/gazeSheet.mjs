import { button } from './app.mjs';

/** From Home to a downloaded nine-gaze sheet, by the shortest way. */
export async function makeSheet(page) {
  for (const name of ['Nine Gaze', 'Use the rear camera', 'Record']) await button(page, name).click();
  await button(page, 'Skip').click({ timeout: 60_000 });
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page.getByRole('dialog'), 'Export').click();
  return download;
}
