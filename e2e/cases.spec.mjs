import { button, expect, field, open, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';
import { findFaults } from './support/faults.mjs';

test.use({ viewport: { width: 360, height: 780 } });

const WORDS = catalogue('en');
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Everything that the page holds, shown or not. */
const everything = async (page) =>
  `${page.url()} ${await page.title()} ${await page.getByRole('main').last().innerHTML()}`;

/** Names the condition at this place in the list, on the right, and returns the verdict. */
async function guess(page, place) {
  await button(page, 'Answer').click();
  await button(page, 'Name it').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio').nth(place).click();
  if (await radio(dialog, 'Right').count()) await radio(dialog, 'Right').click();
  await button(page, 'Check').click();
  return page.getByRole('alert').textContent();
}

test('a round gives no answer away, ends in a score that is not stored, and retries the misses', async ({ page }) => {
  await open(page, '/cases?seed=7');
  await expect(heading(page, 'Case 1 of 10')).toBeVisible();
  const before = await page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  // Two sites have the names of movements, which any patient makes.
  const sites = Object.keys(WORDS.site).filter((site) => !['pursuit', 'fixation'].includes(site));
  const secrets = [...Object.entries(WORDS.condition).flat(), ...sites, 'Healthy'];
  const verdicts = [];
  for (let number = 1; number <= 10; number++) {
    await expect(heading(page, `Case ${number} of 10`)).toBeVisible();
    await expect(page.getByTestId('spoken')).not.toBeEmpty();
    const held = await everything(page);
    expect(secrets.filter((secret) => new RegExp(`\\b${secret}\\b`).test(held))).toEqual([]);
    verdicts.push(await guess(page, 1));
    await button(page, number < 10 ? 'Next patient' : 'See your score').click();
  }
  const right = verdicts.filter((verdict) => verdict.startsWith('Correct')).length;
  expect(right).toBeGreaterThan(0);
  await expect(heading(page, `${right} of 10 correct`)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }))).toBe(before);

  await button(page, 'Retry the misses').click();
  await expect(heading(page, `Case 1 of ${10 - right}`)).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Case 1 of 10')).toBeVisible();
  expect(await guess(page, 1)).toBe(verdicts[0]);
});

test('the link that a teacher shares is the round that they start', async ({ page }) => {
  await open(page, '/cases');
  await radio(page, 'Pupils').click();
  await radio(page, 'Subtle').click();
  await button(page, 'Share this round').click();
  const link = await field(page, 'Link').inputValue();
  expect(link).toMatch(/\/cases\?seed=\d{4}&topic=pupils&level=subtle$/);
  await button(page, 'Close').click();
  await button(page, 'Start a round').click();
  await expect(page).toHaveURL(link);
  await guess(page, 0);

  await page.goBack();
  await button(page, 'Continue your round').click();
  await expect(heading(page, 'Case 2 of 10')).toBeVisible();
});

test('at 200% text, a long German name keeps its line beside its mark', async ({ page, context }) => {
  const de = catalogue('de');
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await open(page, '/cases?seed=2', { language: 'de' });
  await button(page, de.cases.answer).click();
  await button(page, de.cases.toCondition).click();
  await expect(radio(page, de.condition.ino)).toBeAttached();
  expect(await page.evaluate(findFaults)).toEqual([]);
});
