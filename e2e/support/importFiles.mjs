import { button, expect, open } from './app.mjs';

export async function importFiles(page, chosen) {
  await open(page, '/recordings?section=legacy');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).setFiles(chosen);
  await expect(page.getByText(`Imported: ${chosen.length}.`)).toBeVisible();
}
