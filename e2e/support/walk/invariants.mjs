// What must hold after every action. Each takes a look at the page, and gives what is wrong, if anything.
import { named, textsOf } from './words.mjs';

export const LOCKED_ROUTES = [
  'recordings',
  'recordingPlayer',
  'recordingEdit',
  'recordingExport',
  'gazeSheet',
  'recordingStage',
  'legacyRecord',
  'amslerChart',
  'amslerCompare',
  'backup',
  'restore',
  'send',
  'handOn',
];
export const CONFIRMATIONS = ['common.delete', 'erase.confirm', 'handOn.confirm'].flatMap(textsOf);

/** The controls that ask for a light or a stimulus, and those that take the request back. */
export const STARTERS = ['setUp.start', 'amsler.show', 'reflex.run', 'reflex.steady', 'reflex.testLight'].flatMap(
  textsOf,
);
export const STOPPERS = textsOf('reflex.stop');

/** The buttons that show that a run or a steady light is under way. */
const LIGHT_ENDERS = { reflex: ['reflex.stop', 'reflex.cue.off'], lessonStage: ['stage.pause'] };
const ERROR_TITLES = textsOf('error.title');
/** How long a confirmed deletion may take. */
const DELETING_MS = 30_000;

/** These may be broken only until the next few frames have been drawn. */
export const AT_ONCE = [
  ({ alerts }) => alerts.find((alert) => ERROR_TITLES.some((title) => alert.includes(title))),
  ({ torchLit, visible, route, buttons }) =>
    torchLit &&
    !(visible && LIGHT_ENDERS[route]?.some((key) => buttons.some((name) => named(key).test(name)))) &&
    'The torch is lit',
  ({ asked, torchLit, route, buttons }) =>
    !asked &&
    (torchLit ||
      /^(optokinetic|target|gaze|amsler|lesson)Stage$/.test(route) ||
      (route === 'reflex' && buttons.some((name) => named('reflex.stop').test(name)))) &&
    'A light or a stimulus is on, and nobody asked for it',
  ({ secondPress }) => secondPress && `The second tap of a double tap pressed "${secondPress}"`,
  ({ exposed }) => exposed.length > 0 && `The lock is on, but the page holds: ${exposed.join(', ')}`,
];

/** These may have to wait for a download or for the disk. */
export const IN_TIME = [
  ({ controls, visible }) => visible && controls.length === 0 && 'The screen has no control',
  ({ unstored }) => unstored.length > 0 && `A recording began and is not stored: ${unstored}`,
];

const idOf = (name) => name.replace(/^.*\//, '').replace(/\.\w+$/, '');

const SELECTION_TEXTS = textsOf('selection.deleteText');

/** How many items a question is about. A selection's starts with their number. */
const countIn = (question) =>
  SELECTION_TEXTS.some((text) => question.includes(text)) ? Number(/\d+/.exec(question)[0]) : 1;

/** Follows the rows and files of stored items. Each that goes needs a confirmation of its own, which named it. */
export function createLedger() {
  let before = { rows: [], files: [] };
  let confirmations = [];
  const deleted = new Set();
  const partsOf = ({ rows, files }) => [
    ...rows.map(({ key }) => key),
    // A video counts from its first piece. Any other file counts once it has a row, since a failed save takes it back.
    ...files.filter(
      (name) =>
        name.startsWith('videos/') ||
        (/^(charts|legacy)\//.test(name) && rows.some(({ key }) => idOf(key) === idOf(name))),
    ),
  ];

  function wasConfirmed(id) {
    confirmations = confirmations.filter(({ atMs }) => Date.now() - atMs < DELETING_MS);
    const row = before.rows.find(({ key }) => idOf(key) === id);
    const title = row?.title ?? '';
    const takesAll = ({ button }) =>
      named('erase.confirm').test(button) || (named('handOn.confirm').test(button) && !row?.key.includes('lesson/'));
    if (deleted.has(id) || confirmations.some(takesAll)) return true;
    // A long selection names only its first few.
    const confirmation = confirmations.find(
      ({ question, left }) =>
        left > 0 && (question.includes(title) || (countIn(question) > 1 && question.includes('…'))),
    );
    if (!confirmation) return false;
    confirmation.left--;
    deleted.add(id);
    return true;
  }

  return {
    confirm: (button, question) =>
      void confirmations.push({ button, question, left: countIn(question), atMs: Date.now() }),
    /** What was deleted has been stored again. */
    restocked: () => deleted.clear(),
    check(now) {
      const kept = new Set([...partsOf(now), ...now.files]);
      const lost = partsOf(before).filter((part) => !kept.has(part) && !wasConfirmed(idOf(part)));
      before = now;
      return lost.length > 0 && `Lost without a confirmation: ${lost.join(', ')}`;
    },
  };
}
