import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { blobs } from '../test/support/measure.mjs';
import { button, expect, field, open, pixels, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

test.use({ viewport: { width: 1920, height: 1080 }, deviceScaleFactor: 1, isMobile: false, hasTouch: false });

const place = (page) => page.getByRole('heading', { level: 1, name: /^Step \d+ of/ });

/** The smallest words on a slide, and how far any of it must be scrolled to, which a clicker cannot do. */
const measure = (slide) =>
  slide.evaluate((root) => {
    // A drawing's lettering is sized in its own units.
    const all = [root, ...root.querySelectorAll(':not(svg *)')].filter(
      (each) => each.checkVisibility() && each.clientWidth > 1,
    );
    const written = all.filter((each) => [...each.childNodes].some((node) => node.nodeType === 3 && node.data.trim()));
    const scrolling = all.filter((each) => getComputedStyle(each).overflowY === 'auto');
    return {
      smallestPx: Math.min(...written.map((each) => parseFloat(getComputedStyle(each).fontSize))),
      hiddenPx: Math.max(0, ...scrolling.map((each) => each.scrollHeight - each.clientHeight)),
    };
  });

test('the class runs from start to end by clicker, and every slide fits and can be read from the back', async ({
  page,
}) => {
  test.slow();
  await open(page, '/lesson?id=class', { projector: true });
  await expect(button(page, 'Start')).toBeVisible();
  const count = await page.getByRole('listitem').count();
  await button(page, 'Start').click();
  const slide = page.getByTestId('slide');
  async function look(name) {
    const { smallestPx, hiddenPx } = await measure(slide);
    expect(smallestPx, name).toBeGreaterThanOrEqual(23);
    expect(hiddenPx, name).toBeLessThanOrEqual(1);
  }

  let answers = 0;
  for (let number = 1; number <= count; number++) {
    await expect(place(page)).toContainText(`Step ${number} of ${count}`);
    if (await slide.isVisible()) {
      await look(`step ${number}`);
      if (await button(page, 'Show the answer').isVisible()) {
        const before = await slide.innerText();
        await page.keyboard.press('PageDown');
        await expect(button(page, 'Next step')).toBeVisible();
        expect(await slide.innerText()).not.toBe(before);
        await look(`answer ${number}`);
        answers++;
      }
    } else {
      await page.keyboard.press('PageDown');
      await expect(button(page, 'Stimulus, running')).toBeVisible();
    }
    await page.keyboard.press(number % 2 ? 'PageDown' : 'ArrowRight');
  }
  expect(answers).toBe(15);
  await expect(page.getByRole('heading', { name: 'Lesson finished' })).toBeVisible();
  await page.keyboard.press('PageUp');
  await expect(place(page)).toContainText(`Step ${count} of`);
});

test("with Projector on, a light step shows the model's pupils, and the room stays dark", async ({ page }) => {
  await open(page, '/lesson?id=pupils', { projector: true });
  for (const name of ['Start', 'Next step', 'Begin now']) await button(page, name).click();
  await expect(page.getByText('Light on the left eye')).toBeVisible();
  await button(page, 'Pause').click();
  const { data } = await pixels(page);
  const greens = data.filter((_, index) => index % 4 === 1);
  expect(greens.reduce((sum, green) => sum + green, 0) / greens.length).toBeLessThan(90);
  await expect(page.getByTestId('face')).toBeVisible();
});

test('with Projector on, the gauge and the words of a paused step are large too', async ({ page }) => {
  await open(page, '/lesson?id=pupils', { projector: true });
  for (const name of ['Start', 'Begin now']) await button(page, name).click();
  const circles = blobs(await pixels(page.getByTestId('gauge')), (_, green) => green > 200);
  expect(Math.max(...circles.map(({ width }) => width))).toBeGreaterThan(80);

  await page.goto('/lesson?id=movements');
  for (const name of ['Start', 'Begin now']) await button(page, name).click();
  await page.getByTestId('stimulus').waitFor();
  await page.keyboard.press('Space');
  const panel = page.getByTestId('stage-controls');
  for (const words of [/^Step 1 of/, /^Hold the screen/, /^Look /]) {
    const sizePx = await panel.getByText(words).evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
    expect(sizePx).toBeGreaterThan(30);
  }
});

/** A picture at another size, as a distant camera has it. */
async function shrunk(page, picture, sidePx) {
  const address = await page.evaluate(
    async ([bytes, side]) => {
      const blob = new Blob([Uint8Array.from(atob(bytes), (char) => char.charCodeAt(0))]);
      const bitmap = await createImageBitmap(blob, { resizeWidth: side, resizeHeight: side, resizeQuality: 'high' });
      const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
      canvas.getContext('2d').drawImage(bitmap, 0, 0);
      return canvas.toDataURL();
    },
    [picture.toString('base64'), sidePx],
  );
  return PNG.sync.read(Buffer.from(address.split(',')[1], 'base64'));
}

// Russian's is the densest code.
test('the code of eight steps fills the screen, reads at 400 px, and sends the server no word', async ({ page }) => {
  const ru = catalogue('ru');
  const asked = [];
  page.on('request', (request) => asked.push(request.url().split('#')[0]));
  await open(page, '/lesson?id=movements', { language: 'ru' });
  await button(page, ru.lessons.keepCopy).click();
  await expect(button(page, ru.lessons.addStep)).toBeVisible();
  await button(page, ru.lessons.share).click();
  const link = await field(page, ru.link.field).inputValue();
  await button(page, ru.link.fillScreen).click();

  const code = page.getByRole('img', { name: ru.link.qr }).last();
  await expect.poll(async () => (await code.boundingBox()).height).toBe(1080);
  const { data, width, height } = await shrunk(page, await code.screenshot(), 400);
  const read = jsQR(new Uint8ClampedArray(data), width, height);
  expect(read?.data).toBe(link);
  expect(17 + 4 * read.version).toBeLessThanOrEqual(125);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('img', { name: ru.link.qr })).toHaveCount(1);

  await page.goto(read.data);
  await page.reload();
  await button(page, ru.lessons.keepCopy).click();
  await expect(page.getByRole('listitem')).toHaveCount(8);
  expect(asked.filter((address) => address.includes('lesson='))).toEqual([]);
  await button(page, ru.common.back).click();
  await expect(page).toHaveURL(link);
});
