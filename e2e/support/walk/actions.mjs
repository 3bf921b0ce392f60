// What a restless user, and the device under them, can do. Each takes the walker and does one action.
import { readdirSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { LINKS } from '../../../scripts/links.mjs';
import { drag, line } from '../app.mjs';
import { doubleTapAt, uncovered } from '../doubleTap.mjs';
import { unlessNavigating } from './walker.mjs';
import { kindOf, named, textsOf } from './words.mjs';

const NUMBERS = ['1', '2', '5', '12', '40', '2,5', ' ٣ ', '４００', '0', '-1', '1e99', '9999999', 'NaN', '', '#12AB3C'];
const TEXTS = ['<img src=x onerror=alert(1)>', '{{name}} $t(app.name)', '../..\\:*?', '👁️‍🗨️ عين', 'W'.repeat(600), ' '];
const QUERIES = ['', '?speedDegS=1e9&eye=X&cycles=-1', '?section=amsler', '?section=legacy', '?lesson=%E0%A4', '?id=x'];
const KEYS = 'Space Space Enter Escape Tab Shift+Tab ArrowLeft ArrowRight ArrowUp ArrowDown PageUp PageDown + -';
const PERMISSIONS = [[], ['camera'], ...Array(4).fill(['camera', 'microphone'])];

const SAMPLE = 'test/samples/format-1/files';
const IMPORTS = [
  ...['videos', 'thumbnails', 'legacy', 'logs'].flatMap((folder) =>
    readdirSync(`${SAMPLE}/${folder}`).map((name) => [name, readFileSync(`${SAMPLE}/${folder}/${name}`)]),
  ),
  ...Object.entries({
    'empty.txt': '',
    'cut.mp4': 'ftyp',
    'cut.png': 'PNG',
    'index.json': '[{"id":1},',
    'a.exe': 'MZ',
  }),
].map(([name, content]) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) }));

const BACKUP = 'test/samples/backup-1/backup.eyekit';

export const answerFileChoosers = ({ page, pick }) =>
  page.on('filechooser', (chooser) =>
    chooser
      .setFiles(chooser.isMultiple() ? [pick(IMPORTS), pick(IMPORTS)] : pick([pick(IMPORTS), BACKUP]))
      .catch(() => {}),
  );

/** One tap, or with `gapMs` two. */
async function touch({ page, session, random }, { index, role }, gapMs) {
  await uncovered(page);
  const along = role === 'range' ? random() : 0.4;
  const point = await page.evaluate((aim) => window.probe.aim(...aim), [index, along]);
  if (point) await (gapMs ? doubleTapAt(session, point, gapMs) : page.touchscreen.tap(...point));
}

export const tap = (walker, control) => walker.act(`tap "${control.name}"`, () => touch(walker, control));
export const press = (walker, key) => walker.act(`press ${key}`, () => walker.page.keyboard.press(key));
export const wait = (walker, ms) => walker.act(`wait ${ms} ms`, () => sleep(ms));

export const type = (walker, control, text) =>
  walker.act(`type ${JSON.stringify(text.slice(0, 40))} in "${control.name}"`, async () => {
    const { keyboard } = walker.page;
    await touch(walker, control);
    await keyboard.press('ControlOrMeta+a');
    await (text ? keyboard.insertText(text) : keyboard.press('Delete'));
  });

export function scribble(walker) {
  const point = () => walker.view.sizePx.map((px) => Math.round(px * (0.1 + 0.8 * walker.random())));
  const [from, to] = [point(), point()];
  return walker.act(`drag from ${from} to ${to}`, () => drag(walker.page, line(from, to, 3)));
}

export function recognise(walker, recognises) {
  walker.device.recognises = recognises;
  return walker.act(`the device ${recognises ? 'knows' : 'refuses'} the user`, () =>
    walker.authenticator.recognise(recognises),
  );
}

export const grant = (walker, permissions) =>
  walker.act(`allow only [${permissions}]`, async () => {
    walker.device.camera = permissions.includes('camera');
    await walker.page.context().clearPermissions();
    await walker.page.context().grantPermissions(permissions);
  });

/** The probe sees the mark, which outlasts a reload, and refuses rows and files. */
export function fillStorage(walker, full) {
  walker.device.full = full;
  return walker.act(full ? 'fill the storage' : 'free the storage', () =>
    walker.page.evaluate((filling) => (filling ? (localStorage.full = 'yes') : delete localStorage.full), full),
  );
}

const tried = new Map();

/** Favours the controls that have been used least. */
function choose({ view, pick }, controls = view.controls) {
  const idOf = ({ name }) => `${view.route} ${view.inDialog} ${kindOf(name)}`;
  const control = pick(controls, (each) => 1 / (1 + (tried.get(idOf(each)) ?? 0)));
  tried.set(idOf(control), (tried.get(idOf(control)) ?? 0) + 1);
  return control;
}

export const eraseWordFor = (field) => textsOf('erase.word').find((word) => field.name.includes(word));

function typeAnything(walker) {
  const fields = walker.view.controls.filter(({ typed }) => typed);
  if (fields.length === 0) return tap(walker, choose(walker));
  const field = choose(walker, fields);
  const links = [...LINKS, 'nowhere'].map((link) => `eyekit://${link}${walker.pick(QUERIES)}`);
  const good = named('details.label').test(field.name)
    ? [`Person ${walker.trail.length}.`]
    : named('link.paste').test(field.name)
      ? links
      : named('erase.typeWord').test(field.name)
        ? [eraseWordFor(field)]
        : NUMBERS;
  return type(walker, field, walker.pick(walker.random() < 0.7 ? good : TEXTS));
}

export function doubleTap(walker, control = choose(walker)) {
  const gapMs = walker.pick([80, 150, 220]);
  return walker.act(`double-tap "${control.name}", ${gapMs} ms apart`, () => touch(walker, control, gapMs));
}

/** It stays within the app's own history. */
export const travel = (walker, by) =>
  walker.act(`browser ${by < 0 ? 'Back' : 'Forward'}`, () =>
    walker.page.evaluate(async (delta) => {
      const entry = window.navigation.entries()[window.navigation.currentEntry.index + delta];
      if (!entry || entry.url.endsWith('favicon.png')) return;
      history.go(delta);
      await new Promise((resolve) => {
        addEventListener('popstate', resolve, { once: true });
        setTimeout(resolve, 2000);
      });
    }, by),
  );

/** Playwright's own resizing is refused in full screen. */
function rotate(walker) {
  const [height, width] = walker.view.sizePx;
  const screen = { width, height, screenWidth: width, screenHeight: height, deviceScaleFactor: 1, mobile: false };
  return walker.act('rotate', () => walker.session.send('Emulation.setDeviceMetricsOverride', screen));
}

/** Headless Chromium never hides a tab. */
const background = (walker) =>
  walker.act('go to the background and return', async () => {
    for (const state of ['hidden', 'visible']) {
      await walker.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
      if (state === 'hidden') await walker.check();
    }
  });

/** Interrupts a tap's work without waiting for the page to settle. */
async function tapAndInterrupt(walker) {
  const control = choose(walker);
  walker.trail.push(`${walker.trail.length + 1}. ${walker.view.route}: tap "${control.name}", and at once`);
  await touch(walker, control).catch(unlessNavigating);
  await walker.pick([() => travel(walker, -1), () => background(walker), () => press(walker, 'Escape')])();
}

function openLink(walker) {
  const link = `/${walker.pick(LINKS)}${walker.pick(QUERIES)}`;
  return walker.act(`open ${link}`, () => walker.page.goto(link));
}

const ACTIONS = [
  [40, (walker) => tap(walker, choose(walker))],
  [12, doubleTap],
  [4, tapAndInterrupt],
  [10, typeAnything],
  [9, (walker) => press(walker, walker.pick(KEYS.split(' ')))],
  [4, scribble],
  [4, (walker) => travel(walker, -1)],
  [3, (walker) => travel(walker, 1)],
  [3, rotate],
  [4, background],
  [1, (walker) => wait(walker, walker.pick([300, 1000]))],
  [0.7, (walker) => walker.act('reload', () => walker.page.reload())],
  [0.4, openLink],
  [1.5, (walker) => grant(walker, walker.pick(PERMISSIONS))],
  // A fault is mended sooner than it comes, or little would ever be stored or unlocked.
  [({ full }) => (full ? 4 : 1), (walker) => fillStorage(walker, !walker.device.full)],
  [({ recognises }) => (recognises ? 1 : 3), (walker) => recognise(walker, !walker.device.recognises)],
];

export function doAnything(walker) {
  const [, action] = walker.pick(ACTIONS, ([weight]) => (typeof weight === 'number' ? weight : weight(walker.device)));
  return action(walker);
}
