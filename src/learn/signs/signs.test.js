import i18next from 'i18next';

import { LANGUAGES } from '@/storage/settings';

import { CONDITION_IDS, CONDITIONS, lesionsOf, tellingTest } from '../physiology/conditions';
import { fieldLoss, seenAt } from '../physiology/fields';
import { findingsIn, HISTORY_HZ, HISTORY_S } from '../physiology/findings';
import { harmOf, SITES } from '../physiology/lesions';
import { runTrial, secondsBetween } from '../physiology/trial';
import { CARD_IDS, cardsFor, signsRevealedBy } from '../technique/cards';
import { diagramsOf } from './anatomy';
import { findSigns } from './search';
import { lookAlikeLesions } from './signs';

const STEPS_DEG = [-8, -4, -1, 1, 4, 8];
const PLACES = STEPS_DEG.flatMap((rightDeg) => STEPS_DEG.map((upDeg) => ({ rightDeg, upDeg })));

/** What a page shows of a patient: the findings at each second, or each place on the charts. */
function shownBy(lesions, id) {
  if (CONDITIONS[id].test === 'amsler') {
    const harm = harmOf(lesions);
    const seen = (eye, at) => JSON.stringify([fieldLoss(harm, eye, at) > 0.5, seenAt(harm, eye, at)]);
    return ['R', 'L'].flatMap((eye) => PLACES.map((at) => seen(eye, at)));
  }
  const { steps, durationS } = tellingTest(id, 'R');
  const poses = runTrial(lesions, steps, secondsBetween(0, durationS, 1 / HISTORY_HZ));
  return secondsBetween(1, Math.floor(durationS), 1).map((seconds) =>
    // Sizes are left out: a look-alike must differ in kind.
    findingsIn(poses.slice(Math.max(0, seconds - HISTORY_S) * HISTORY_HZ, seconds * HISTORY_HZ))
      .map(({ sign, eye }) => `${sign} ${eye}`)
      .sort()
      .join(),
  );
}

test.each(CONDITION_IDS)('the telling test of %s tells it from its look-alike', (id) => {
  const [own, alike] = [lesionsOf(id, 'R', 'complete'), lookAlikeLesions(id, 'R')].map((each) => shownBy(each, id));
  expect(own.filter((shown, index) => shown !== alike[index]).length).toBeGreaterThanOrEqual(2);
});

test("every site of the model has a place on a pathway, and the third nerve's is on both", () => {
  expect(SITES.filter((site) => diagramsOf([site]).length === 0)).toEqual([]);
  expect([['mlf'], ['chiasm'], ['nerve3']].map(diagramsOf)).toEqual([['movements'], ['sight'], ['movements', 'sight']]);
});

test('every sign has a card that teaches its test, and every card reveals a sign', () => {
  expect(CONDITION_IDS.filter((id) => cardsFor(CONDITIONS[id].test).length === 0)).toEqual([]);
  expect(CARD_IDS.filter((id) => signsRevealedBy(id).length === 0)).toEqual([]);
  expect(signsRevealedBy('cover')).toEqual(['esotropia', 'exotropia', 'esophoria', 'exophoria']);
});

describe('search', () => {
  const resources = Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: require(`@/i18n/locales/${code}.json`) }]),
  );
  beforeEach(() => i18next.init({ lng: 'en', resources }));

  test.each([
    [' HORNER’s ', ['horner']],
    ['palsy sixth', ['sixthNerve']],
    ['ＲＡＰＤ', ['rapd']],
    ['4th', ['fourthNerve']],
    ['Parinaud', ['dorsalMidbrain']],
    ['one and a half', ['oneAndAHalf']],
  ])('"%s" finds %s', (query, ids) => expect(findSigns(query)).toEqual(ids));

  test.each(['ptosis', 'double vision', 'headache', 'down and out', 'stroke'])('"%s" is no name', (query) =>
    expect(findSigns(query)).toEqual([]),
  );

  test.each(LANGUAGES)('in %s, each condition is found by its name there and in English', async (language) => {
    await i18next.changeLanguage(language);
    const missed = (lng) =>
      CONDITION_IDS.filter((id) => !findSigns(i18next.t(`condition.${id}`, { lng })).includes(id));
    expect([...missed(language), ...missed('en')]).toEqual([]);
  });
});
