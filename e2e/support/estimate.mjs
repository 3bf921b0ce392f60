// Steps that the tests of the pupil estimate share.
import { button, expect, pixels, tap } from './app.mjs';

/** A 70 px pupil, if the iris is 200 px. */
export const PUPIL = { pupilMm: 11.7 * 0.35, glints: [{ x: 0.15, y: -0.1, r: 0.06 }] };
export const FOUND = '≈ 4.1 mm, educational estimate';

/** Freezes a frame and taps the iris. At first the picture's shorter side fills the view's. */
export async function freezeAndTap(page, { width, height, iris }, lastToAppear = 'Done') {
  await button(page, 'Estimate').click();
  // The picture takes the room that the buttons leave.
  await button(page, lastToAppear).waitFor();
  const frame = page.getByRole('img', { name: 'Frozen frame' });
  const box = await frame.boundingBox();
  const scale = Math.min(box.width, box.height) / Math.min(width, height);
  await tap(
    page,
    box.x + box.width / 2 + (iris.cx - width / 2) * scale,
    box.y + box.height / 2 + (iris.cy - height / 2) * scale,
  );
  await expect(page.getByText(/^Now pinch/)).toBeVisible();
  return frame;
}

/** On the screen, the vermilion outline has black just inside it and brown just outside. */
export async function expectOutline(frame) {
  await expect(async () => {
    const { data, width } = await pixels(frame);
    const red = (x, y) => data[4 * (y * width + x)];
    const outline = [...Array(data.length / 4).keys()].filter((at) => data[4 * at] - data[4 * at + 1] > 70);
    const [left, right] = [Math.min, Math.max].map((end) => end(...outline.map((at) => at % width)));
    const y = Math.round((outline[0] + outline.at(-1)) / 2 / width);
    expect(right - left).toBeGreaterThan(50);
    expect(Math.max(red(left + 6, y), red(right - 6, y))).toBeLessThan(35);
    expect(Math.min(red(left - 5, y), red(right + 5, y))).toBeGreaterThan(70);
  }).toPass({ timeout: 20_000 });
}
