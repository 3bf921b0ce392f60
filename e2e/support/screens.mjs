// Every screen and main dialog, and the way to each in any language. Needs a camera: see `WITH_CAMERA`.
import { readFileSync } from 'node:fs';

import { launchOptions } from '../../scripts/chromium.mjs';
import { readSample } from '../../test/support/sample.js';
import { finishRound, pasteRound } from './cases.mjs';
import { catalogue } from './catalogues.mjs';
import { installFormat1, putFiles } from './storage.mjs';

export const WITH_CAMERA = {
  launchOptions: launchOptions('--use-fake-device-for-media-stream=fps=2'),
  permissions: ['camera', 'microphone'],
};

/** Opens Home, calibrated, with the sample's recordings, charts, legacy record and lesson, and default set-ups. */
export async function openWithSample(page, { origin = '', ...settings } = {}) {
  const { rows, files } = readSample('format-1');
  const calibratedScreen = await page.evaluate(() => {
    const [shortPx, longPx] = [screen.width, screen.height].sort((a, b) => a - b);
    return { shortPx, longPx, ratio: devicePixelRatio };
  });
  Object.assign(rows['eyekit/settings'].data, {
    calibratedScreen,
    ...{ language: null, voiceCues: true, distanceUnit: 'cm', leadInS: 0, ...settings },
  });
  for (const key of Object.keys(rows)) if (/preset|reflexLight/.test(key)) delete rows[key];
  await installFormat1(page, { rows, files }, origin);
  await page.goto(`${origin}/`);
}

const escaped = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** A step is the catalogue's key for a button, `role:key`, the start of a user's own words in quotes, or a function. */
async function take(page, step, words) {
  if (typeof step === 'function') return step(page, words);
  const [key, role = 'button'] = step.split(':').reverse();
  const name = key.startsWith('"')
    ? escaped(key.slice(1, -1))
    : `${escaped(key.split('.').reduce((part, word) => part[word], words)).replace(/\\\{\\\{\w+\\\}\\\}/g, '.*')}$`;
  const dialog = page.getByRole('dialog');
  const within = (await dialog.count()) ? dialog : page;
  await within
    .getByRole(role, { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

async function pause(page, words) {
  // On a slow machine the controls may have faded already.
  await page.getByRole('button', { name: words.stage.exit, includeHidden: true }).waitFor({ state: 'attached' });
  await settled(page);
  await page.keyboard.press('Space');
}
/** With Reduce Motion, the first step waits paused. */
const recording = (page, words) =>
  page.getByText(words.stage.turnRound).or(page.getByText(words.lessons.beginNow)).waitFor();
const faded = (page, words) => page.getByRole('button', { name: words.stage.exit }).waitFor({ state: 'hidden' });
async function fitIris(page, words) {
  const { x, y, width, height } = await page.getByRole('img', { name: words.estimate.frame }).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.getByText(words.estimate.sizeHint).waitFor();
  const diameter = page.getByRole('textbox', { name: words.estimate.diameter });
  await diameter.fill('240');
  await diameter.blur();
}
async function erase(page, words) {
  await page.getByRole('dialog').getByRole('textbox').fill(words.erase.word);
  await Promise.all([page.waitForEvent('load'), take(page, 'erase.confirm', words)]);
}
const clicks = (count) => async (page) => {
  for (let click = 0; click < count; click++) await page.keyboard.press('PageDown').then(() => settled(page));
};
const lock = (page) => putFiles(page, { lock: '' });

const RECORDED = ['reflex.name', 'capture.record', 'capture.stop', 'capture.skip'];
const BACKUP_SAMPLE = 'test/samples/backup-1';
const codeShown = (page) => page.getByTestId('backup-code').waitFor();
async function chooseBackup(page, words) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), take(page, 'restore.choose', words)]);
  await chooser.setFiles(`${BACKUP_SAMPLE}/backup.eyekit`);
  await page.getByRole('textbox').fill(readFileSync(`${BACKUP_SAMPLE}/code.txt`, 'utf8'));
}
const planShown = (page, words) => page.getByText(words.restore.fresh).waitFor();

const SELECTED = ['recordings.name', 'selection.select', 'selection.all'];
const BACKUP = ['settings.name', 'backup.name', codeShown];
const RESTORE = ['settings.name', 'restore.name', chooseBackup];
const DRAW = ['amsler.name', 'amsler.draw.action', 'amsler.draw.withButtons'];
const SHEET = ['recordings.name', '"Case A"', 'sheet.name'];
const CHARTS = ['recordings.name', 'radio:amsler.list.title'];
const LEGACY = ['recordings.name', 'radio:legacy.name'];
const PICKED = [...CHARTS, 'recordings.compare', 'checkbox:"Case A"', 'checkbox:"Later"'];
const PATIENT = ['learn.name', 'learn.examine'];
const CASES = ['learn.name', 'learn.cases'];
const SIGNS = ['learn.name', 'signs.name'];
const TECHNIQUE = ['learn.name', 'learn.technique'];
const LESSONS = ['learn.name', 'lessons.title'];
const CHECKLIST = [...TECHNIQUE, 'card.cover.name', 'checklist.name'];
const MODEL = [...TECHNIQUE, 'model.name'];
const LESSON = [...LESSONS, 'lessons.pupils.name'];
const BEDSIDE = [...LESSONS, 'lessons.bedside.name', 'switch:capture.arm'];
const OWN_STEP = [...LESSONS, '"Morning class"', 'lessons.editStep'];
const ROUND = ['link.open', pasteRound, 'common.open'];
const FINDINGS = [...ROUND, 'amsler.name', 'common.close', 'cases.answer'];
const NAMED = [...FINDINGS, 'checkbox:""', 'cases.toCondition', 'radio:condition.adie', 'radio:chooser.side.L'];
const CLASS = [...LESSONS, 'lessons.class.name', 'setUp.start', 'lessons.next', clicks(3), clicks(8), clicks(1)];
const STEP_KINDS = [...OWN_STEP, 'radio:patient.name', 'radio:lessons.kind.card', 'radio:lessons.kind.question'];
const ERASED = ['settings.name', 'erase.name', erase];
const AFRESH = [...ERASED, 'notice.accept'];

/** The steps from Home to each. Those from `firstRun` on delete the sample, so they come last. */
const SCREENS = {
  home: [],
  openLink: ['link.open'],
  settings: ['settings.name'],
  language: ['settings.name', 'language.label'],
  notice: ['settings.name', 'notice.name'],
  calibration: ['settings.name', 'calibration.name'],
  optokinetic: ['optokinetic.name'],
  optokineticMore: ['optokinetic.name', 'setUp.more'],
  stage: ['optokinetic.name', 'setUp.more', 'setUp.start', pause],
  target: ['target.name', 'setUp.more'],
  nameSetUp: ['target.name', 'setUp.more', 'setUp.named.keep'],
  framing: ['target.name', 'switch:capture.arm'],
  targetStage: ['target.name', 'setUp.start', pause],
  saccade: ['target.name', 'setUp.more', 'radio:target.saccade'],
  gaze: ['gaze.name', 'setUp.more'],
  gazeStage: ['gaze.name', 'setUp.more', 'setUp.start', pause],
  gazeCamera: ['gaze.name', 'gaze.camera.open'],
  share: ['gaze.name', 'setUp.share'],
  reflex: ['reflex.name'],
  reflexSettings: ['reflex.name', 'reflex.settings'],
  estimate: ['reflex.name', 'estimate.name', fitIris],
  estimateAttach: [...RECORDED, 'estimate.name', fitIris, 'radio:estimate.pupil', 'estimate.larger', 'estimate.attach'],
  gauge: ['gauge.name'],
  amsler: ['amsler.name'],
  amslerStage: ['amsler.name', 'amsler.show', pause],
  amslerQuestion: ['amsler.name', 'amsler.show', pause, 'amsler.ask.action', faded],
  amslerPrint: ['amsler.name', 'amsler.print.action'],
  amslerDraw: DRAW,
  amslerSave: [...DRAW, 'amsler.draw.markCell', 'common.save'],
  amslerUnsaved: DRAW.slice(0, 2),
  recordings: ['recordings.name'],
  itemActions: ['recordings.name', 'recordings.actions'],
  rename: ['recordings.name', 'recordings.actions', 'recordings.rename'],
  player: ['recordings.name', '"Case A"'],
  note: ['recordings.name', '"Case A"', 'edit.note'],
  crop: ['recordings.name', '"Case A"', 'edit.name', 'switch:edit.crop', 'edit.startHere'],
  export: ['recordings.name', '"Case A"', 'recordings.export'],
  present: ['recordings.name', '"Case A"', 'lock.present'],
  gazeSheet: SHEET,
  gazeFrame: [...SHEET, 'model.position.up'],
  reflexPlayer: ['recordings.name', '"Case B"'],
  delete: ['recordings.name', '"Case B"', 'common.delete'],
  charts: CHARTS,
  pickCharts: PICKED,
  compare: [...PICKED, 'recordings.compare'],
  savedChart: [...CHARTS, '"Case A"'],
  legacy: LEGACY,
  legacyRecord: [...LEGACY, '"Old case"'],
  learn: ['learn.name'],
  signs: SIGNS,
  sign: [...SIGNS, 'condition.thirdNerve'],
  signOfFields: [...SIGNS, 'condition.hemianopia'],
  technique: TECHNIQUE,
  handCard: CHECKLIST.slice(0, -1),
  checklist: CHECKLIST,
  card: [...TECHNIQUE, 'reflex.name'],
  patient: PATIENT,
  patientChooser: [...PATIENT, 'patient.conditionIs'],
  patientGrades: [...PATIENT, 'patient.conditionIs', 'radio:condition.thirdNerve'],
  patientBuilder: [...PATIENT, 'patient.conditionIs', 'radio:condition.thirdNerve', 'radio:chooser.own'],
  patientPrism: [...PATIENT, 'radio:patient.tool.cover', 'radio:patient.prism.name', 'radio:model.eye.right'],
  patientDrops: [...PATIENT, 'radio:patient.tool.drops'],
  patientHead: [...PATIENT, 'radio:patient.tool.head'],
  patientHelp: [...PATIENT, 'radio:patient.tool.head', 'patient.help.name'],
  patientSheet: [...PATIENT, 'patient.sheet'],
  patientStage: [...PATIENT, 'model.present'],
  modelEyes: MODEL,
  modelGaze: [...MODEL, 'radio:gaze.name'],
  modelPupils: [...MODEL, 'radio:gaze.name', 'radio:model.pupils'],
  presentation: [...MODEL, 'radio:gaze.name', 'radio:model.pupils', 'model.present'],
  lessons: LESSONS,
  lesson: LESSON,
  lessonPlayer: [...LESSON, 'setUp.start'],
  lessonGauge: [...LESSON, 'setUp.start', 'lessons.beginNow'],
  examination: BEDSIDE,
  examinationStage: [...BEDSIDE, 'setUp.start', recording],
  lessonPaused: [...LESSONS, 'lessons.movements.name', 'setUp.start', 'lessons.beginNow', pause],
  slideText: CLASS.slice(0, -4),
  slideCard: CLASS.slice(0, -3),
  slideAnswer: CLASS.slice(0, -2),
  slidePatient: CLASS.slice(0, -1),
  slideSign: CLASS,
  largeCode: [...LESSON, 'lessons.share', 'link.fillScreen'],
  newLesson: [...LESSONS, 'lessons.new'],
  ownLesson: OWN_STEP.slice(0, -1),
  lessonStep: OWN_STEP,
  stepPatient: STEP_KINDS.slice(0, -2),
  stepCard: STEP_KINDS.slice(0, -1),
  stepQuestion: STEP_KINDS,
  stepSetUp: [...OWN_STEP, 'lessons.changeSetUp'],
  cases: CASES,
  case: ROUND,
  caseCharts: FINDINGS.slice(0, -2),
  caseFindings: FINDINGS,
  caseCondition: NAMED,
  caseReview: [...NAMED, 'practice.check'],
  caseSummary: [...NAMED, 'practice.check', finishRound],
  practiceSize: [...CASES, 'practice.size.name'],
  practiceBeat: [...CASES, 'practice.beat.name'],
  practiceAnswer: [...CASES, 'practice.beat.name', 'model.beat.L'],
  practiceMuscles: [...CASES, 'practice.muscles.name'],
  practiceRhythm: [...CASES, 'practice.rhythm.name'],
  selection: SELECTED,
  send: [...SELECTED, 'selection.send', codeShown],
  backup: BACKUP,
  confirmCode: [...BACKUP, 'backup.kept'],
  restoreCode: RESTORE,
  restorePlan: [...RESTORE, 'common.open', planShown],
  handOn: ['settings.name', 'handOn.name'],
  deleteAll: ERASED.slice(0, 2),
  firstRun: ERASED,
  homeUncalibrated: AFRESH,
  noRecordings: [...AFRESH, 'recordings.name'],
  locked: [lock, 'recordings.name'],
};

/** Backs out of dialogs, stages and pages. */
async function goHome(page, words) {
  const stepBack = ([back, discard, home]) => {
    const shown = (selector) => [...document.querySelectorAll(selector)].findLast((found) => found.checkVisibility());
    const unsaved = shown(`[aria-label="${discard}"]`);
    if (shown('[aria-modal]') && !unsaved) return 'key';
    if (shown('h1')?.textContent === home) return 'home';
    const button = unsaved ?? shown(`[aria-label="${back}"]`);
    button?.click();
    return button ? 'back' : 'key';
  };
  for (let tries = 0; tries < 200; tries++) {
    const way = await page.evaluate(stepBack, [words.common.back, words.lessons.discard, words.app.name]);
    if (way === 'home') return;
    if (way === 'key') await page.keyboard.press('Escape');
    await settled(page);
  }
  throw new Error('There is no way back to Home.');
}

/** Resolves once the page has stopped changing its elements for two frames. */
export const settled = (page) =>
  page.evaluate(async () => {
    let quiet = 0;
    const watcher = new MutationObserver(() => (quiet = 0));
    watcher.observe(document.body, { childList: true, subtree: true });
    for (let frames = 0; quiet++ < 2 && frames < 30; frames++) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });

/** From Home, shows each of the named screens in turn and yields its name. Only deleting all data reloads the page. */
export async function* tour(page, { language = 'en', names = Object.keys(SCREENS) } = {}) {
  const words = catalogue(language);
  let taken = [];
  await page.getByRole('heading', { name: words.app.name }).waitFor();
  for (const name of names) {
    const steps = SCREENS[name];
    if (!taken.every((step, index) => step === steps[index])) {
      await goHome(page, words);
      taken = [];
    }
    for (const step of steps.slice(taken.length)) await take(page, step, words);
    taken = steps;
    await page.getByRole('main').first().waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await settled(page);
    yield name;
  }
}
