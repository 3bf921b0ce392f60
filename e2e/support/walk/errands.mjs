// Chance alone seldom gets far from Home, so the walk runs an errand to somewhere deep, and then wanders from there.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { stored } from '../app.mjs';
import { openWithSample } from '../screens.mjs';
import {
  doubleTap,
  eraseWordFor,
  fillStorage,
  grant,
  press,
  recognise,
  scribble,
  tap,
  travel,
  type,
  wait,
} from './actions.mjs';
import { PATIENCE_MS } from './walker.mjs';
import { named } from './words.mjs';

/** An errand is given up after this long, as when the camera is denied or a setting has hidden its next control. */
const SEEKING_MS = 1500;
const SAMPLE_CODE = readFileSync('test/samples/backup-1/code.txt', 'utf8').trim();
const WAYS_OUT = [
  'notice.accept',
  'lessons.discard',
  'capture.skip',
  'common.cancel',
  'common.close',
  'common.done',
  'stage.exit',
  'common.back',
];

const matching = ({ view }, key) => view.controls.filter(({ name }) => named(key).test(name));

/** Leaves by the app's own controls. Throws if they do not lead Home. */
export async function goHome(walker) {
  const deadlineMs = Date.now() + PATIENCE_MS;
  for (let tries = 0; walker.view.route !== 'home' || walker.view.inDialog; tries++) {
    if (tries > 30 && Date.now() > deadlineMs) throw new Error('Stuck: Home cannot be reached');
    // In French, Amsler's Clear has the same name.
    const ways = walker.view.route === 'checklist' ? ['checklist.discard', ...WAYS_OUT] : WAYS_OUT;
    const [way] = ways.flatMap((key) => matching(walker, key));
    await (way ? tap(walker, way) : press(walker, 'Escape'));
    if (tries < 3) continue;
    await sleep(200);
    await walker.check();
  }
}

/** A step that waits for one of the controls that `find` gives, and uses it. It resolves to false if none comes. */
const seek =
  (find, use = tap) =>
  async (walker) => {
    for (const deadlineMs = Date.now() + SEEKING_MS; find(walker).length === 0; await walker.check()) {
      if (Date.now() > deadlineMs) return false;
    }
    await use(walker, walker.pick(find(walker)));
  };

const where = (holds) => seek(({ view }) => view.controls.filter(holds));
const keyed = (key, use) => seek((walker) => matching(walker, key), use);
const optional = (key) => (walker) => matching(walker, key).length === 0 || keyed(key)(walker);
const pause = (ms) => (walker) => wait(walker, ms);
const nthBox = (n) => seek(({ view }) => view.controls.filter(({ role }) => role === 'checkbox').slice(n, n + 1));
const label = keyed('details.label', (walker, field) => type(walker, field, `Person ${walker.trail.length}.`));
/** The row of a stored item, whose name has a date. */
const item = where(({ name }) => /, .*\d{4}/.test(name));
const ownLesson = where(({ name }) => name.startsWith('Morning class'));
const language = where(({ role }) => role === 'radio');
const known = async (walker) => void (walker.device.recognises || (await recognise(walker, true)));
const lockOn = async (walker) => walker.view.lockOn || keyed('lock.name')(walker);

const eraseWord = keyed('erase.typeWord', (walker, field) => type(walker, field, eraseWordFor(field)));
const code = keyed('backup.code', (walker, field) => type(walker, field, SAMPLE_CODE));
const anyOf = (...keys) => seek((walker) => keys.flatMap((key) => matching(walker, key)));
const twice = (key) => keyed(key, doubleTap);
const forward = (walker) => travel(walker, 1);

const RECORDINGS = [known, 'recordings.name'];
const TORCH = ['reflex.name', 'reflex.settings', optional('reflex.torch'), 'common.done'];
const DELETE = ['common.delete', 'common.delete', pause(200), forward];
const RECORD = ['capture.record', pause(900)];

/** From Home. A string is the catalogue key of a control to tap. A short walk gets through the first few. */
export const ERRANDS = [
  [...TORCH, 'reflex.steady'],
  ['reflex.name', twice('reflex.run'), twice('reflex.stop'), 'common.guide', twice('card.try')],
  ['gaze.name', 'setUp.start', ...RECORD, 'capture.stop', label, 'common.save'],
  [known, 'settings.name', lockOn, 'common.back', 'recordings.name', item],
  [...TORCH, ...RECORD, 'reflex.run', pause(3100)],
  ['optokinetic.name', 'setUp.start', ...RECORD],
  ['target.name', 'setUp.start'],
  [
    known,
    'gaze.name',
    'gaze.camera.open',
    ...RECORD,
    'capture.stop',
    'capture.skip',
    'sheet.name',
    'model.position.centre',
  ],
  ['gauge.name', 'common.guide'],
  ['reflex.name', 'estimate.name', scribble],
  ['amsler.name', 'amsler.show'],
  [
    'amsler.name',
    'amsler.draw.action',
    optional('amsler.draft.continue'),
    scribble,
    optional('amsler.draw.withButtons'),
    'amsler.draw.markCell',
    'common.save',
    label,
    'common.save',
  ],
  [...RECORDINGS, 'recordings.videos', item],
  [...RECORDINGS, 'recordings.videos', item, anyOf('edit.name', 'edit.note', 'lock.present', 'recordings.export')],
  [...RECORDINGS, 'amsler.list.title', item],
  [...RECORDINGS, 'amsler.list.title', 'recordings.compare', nthBox(0), nthBox(1), 'recordings.compare'],
  [...RECORDINGS, 'legacy.name', 'legacy.import', item],
  ['learn.name', 'learn.examine', anyOf('model.present', 'patient.sheet', 'patient.conditionIs', 'patient.traceH')],
  ['learn.name', 'signs.name', 'condition.horner', anyOf('signs.examine', 'replay.again', 'card.lightAndDark.name')],
  ['learn.name', 'learn.technique', 'card.cover.name', 'checklist.name', 'checklist.start'],
  ['learn.name', 'learn.technique', 'model.name', 'model.present'],
  ['learn.name', 'lessons.title', 'lessons.pupils.name', 'setUp.start', 'lessons.beginNow'],
  ['learn.name', 'lessons.title', 'lessons.bedside.name', 'capture.arm', 'setUp.start', pause(2000)],
  ['learn.name', 'lessons.title', 'lessons.pupils.name', 'capture.arm', 'setUp.start', 'examination.continue'],
  ['optokinetic.name', 'setUp.named.keep'],
  ['learn.name', 'lessons.title', 'lessons.whole.name', 'setUp.start'],
  ['learn.name', 'lessons.title', 'lessons.revision.name', 'setUp.start', 'lessons.showAnswer', 'lessons.next'],
  ['learn.name', 'lessons.title', 'lessons.class.name', 'lessons.share', 'link.fillScreen'],
  ['learn.name', 'lessons.title', ownLesson, 'lessons.addStep'],
  ['learn.name', 'learn.cases', anyOf(...['size', 'beat', 'muscles', 'rhythm'].map((id) => `practice.${id}.name`))],
  [
    'learn.name',
    'learn.cases',
    'cases.start',
    'cases.answer',
    nthBox(0),
    'cases.toCondition',
    'chooser.healthy',
    'practice.check',
  ],
  ['settings.name', 'language.label', language],
  ['settings.name', 'calibration.name'],
  ['settings.name', 'notice.name'],
  [...RECORDINGS, 'backup.name', 'backup.copy', 'backup.kept'],
  [...RECORDINGS, 'selection.select', nthBox(0), 'selection.send', 'backup.download'],
  [known, 'settings.name', 'restore.name', 'restore.choose', code, 'common.open', 'restore.name'],
  [...RECORDINGS, 'selection.select', 'selection.all', ...DELETE],
  [known, 'settings.name', 'handOn.name', 'handOn.remove', eraseWord, 'handOn.confirm', 'common.done', pause(500)],
  [...RECORDINGS, anyOf('recordings.videos', 'amsler.list.title', 'legacy.name'), item, ...DELETE],
  ['learn.name', 'lessons.title', ownLesson, 'lessons.delete', ...DELETE.slice(1)],
  [known, 'settings.name', 'erase.name', eraseWord, 'erase.confirm', pause(500)],
];

/** The sample is stored from a page that is not the app, and a swipe must not lead back to that. */
export async function openSample({ page, session, ledger }, settings) {
  await openWithSample(page, settings);
  await session.send('Page.resetNavigationHistory');
  ledger.restocked();
}

/** Puts back the sample's items once deletions have left an errand nothing to open. */
async function restock(walker) {
  const count = (kind) => walker.view.rows.filter(({ key }) => key.startsWith(`eyekit/${kind}/`)).length;
  if (count('chart') > 1 && ['recording', 'legacy', 'lesson'].every(count)) return;
  if (walker.device.full) await fillStorage(walker, false);
  await walker.act('store the sample again and reload', async () =>
    openSample(walker, await stored(walker.page, 'settings')),
  );
}

/** Resolves to whether it got to the end. With `smooth`, neither the camera nor the storage stands in its way. */
export async function runErrand(walker, steps, smooth) {
  await goHome(walker);
  await restock(walker);
  if (smooth && walker.device.full) await fillStorage(walker, false);
  if (smooth && !walker.device.camera) await grant(walker, ['camera', 'microphone']);
  for (const step of steps) {
    if ((await (typeof step === 'string' ? keyed(step) : step)(walker)) === false) return false;
  }
  return true;
}
