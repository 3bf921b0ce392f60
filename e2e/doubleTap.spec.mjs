import { button, expect, field, open, radio, test } from './support/app.mjs';
import { doubleTapAt, uncovered } from './support/doubleTap.mjs';
import { WITH_CAMERA } from './support/screens.mjs';

test.use(WITH_CAMERA);

for (const gapMs of [80, 250]) {
  test.describe(`taps ${gapMs} ms apart`, () => {
    async function doubleTap(page, control) {
      await control.click({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      await doubleTapAt(await page.context().newCDPSession(page), [x + width / 2, y + height / 2], gapMs);
      await uncovered(page);
    }

    test('Run twice runs, and Stop twice stops', async ({ page }) => {
      await open(page, '/reflex');
      await doubleTap(page, button(page, 'Run'));
      await expect(button(page, 'Stop')).toBeVisible();
      await doubleTap(page, button(page, 'Stop'));
      await expect(button(page, 'Run')).toBeVisible();
    });

    test('the notice, Save and "Try it" start nothing, and Start twice leaves the run going', async ({ page }) => {
      await page.goto('/optokinetic');
      await button(page, 'I understand').waitFor();
      // So that Start is there at once.
      await page.waitForLoadState('networkidle');
      await doubleTap(page, button(page, 'I understand'));
      await button(page, 'Calibrate for degrees').click();
      await field(page, 'Card length').fill('428');
      await doubleTap(page, button(page, 'Save'));
      await button(page, 'How to do it').click();
      await doubleTap(page, button(page, 'Try it'));
      await doubleTap(page, button(page, 'Start'));
      await expect(button(page, 'Stimulus, running')).toBeVisible();

      await doubleTap(page, button(page, 'Stimulus, running'));
      await expect(button(page, 'Resume')).toBeVisible();
    });

    test('Check twice keeps the feedback, and + twice steps twice', async ({ page }) => {
      await open(page, '/practice?exercise=size', { pxPerMm: 5 });
      await page.getByRole('radio').first().click();
      await doubleTap(page, button(page, 'Check'));
      await expect(button(page, 'Next question')).toBeVisible();

      await page.goto('/calibration');
      await doubleTap(page, button(page, '1 px longer'));
      await expect(field(page, 'Card length')).toHaveValue('430');
    });

    test.describe('on a tablet', () => {
      test.use({ viewport: { width: 820, height: 1180 } });

      test("a dialog's Save twice leaves no mark on the next chart", async ({ page }) => {
        await open(page, '/amsler', { pxPerMm: 5.2, lockOffered: true });
        await radio(page, 'Left eye').click();
        await button(page, 'Draw').click();
        await page.getByTestId('amsler-pad').tap();
        await button(page, 'Save').click();
        await doubleTap(page, button(page.getByRole('dialog'), 'Save'));
        await expect(page.getByText('Saved in Recordings.')).toBeVisible();
        await expect(button(page, 'Undo')).toBeDisabled();
      });
    });
  });
}
