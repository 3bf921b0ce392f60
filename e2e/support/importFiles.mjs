import { button, expect, open } from './app.mjs';

/** Presses the button of this name, and answers the file chooser that it opens. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

export async function importFiles(page, chosen) {
  await open(page, '/recordings?section=legacy');
  await chooseFiles(page, 'Import', chosen);
  await expect(page.getByText(`Imported: ${chosen.length}.`)).toBeVisible();
}
