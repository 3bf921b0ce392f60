import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import { CALIBRATED, launch, press, screen, wait } from '@test/phone';

import { hasSide } from './marking';
import { casesOf, readRound } from './round';
import { nameOfAnswer } from './words';

const casesAt = (params) => casesOf(readRound(params));

async function answer(truth, clues = []) {
  await press('Answer');
  for (const clue of clues) await press(clue, 'checkbox');
  await press('Name it');
  await press(truth ? t(`condition.${truth.id}`) : 'Healthy', 'radio');
  if (truth && hasSide(truth.id)) await press(t(`chooser.side.${truth.side}`), 'radio');
  await press('Check');
}

/** The first seed whose round opens on this condition. */
function openingWith(id, topic) {
  for (let seed = 0; ; seed++) {
    const cases = casesAt({ seed: String(seed), topic });
    if (cases[0].truth?.id === id) return { cases, link: `cases?seed=${seed}&topic=${topic}` };
  }
}

test('a test is heard, the review names the one left out, and Back loses no answer', async () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { cases, link } = openingWith('adie', 'pupils');
  await launch({ settings: CALIBRATED, link });
  await press('Torch', 'radio');
  await press(cases[0].truth.side === 'R' ? 'Right eye' : 'Left eye', 'radio');
  await wait(3500);
  expect(said.mock.calls.join()).toMatch(/no constriction to light/);
  expect(said.mock.calls.join()).not.toMatch(/Adie/);

  await answer(cases[0].truth, ['Ptosis']);
  expect(screen.getByText(`Correct: ${nameOfAnswer(cases[0].truth)}`)).toBeOnTheScreen();
  for (const words of ['A near target', 'Unequal pupils', 'Ptosis']) expect(screen.getByText(words)).toBeOnTheScreen();

  await press('Back');
  await press(/^Cases/);
  await press(/^Continue your round/);
  expect(screen.getByRole('heading', { name: 'Case 2 of 10' })).toBeOnTheScreen();
});

test('the Amsler chart says what each eye has lost', async () => {
  const { cases, link } = openingWith('hemianopia', 'fields');
  await launch({ settings: CALIBRATED, link });
  await press('Amsler');
  const lost = cases[0].truth.side === 'R' ? /right half missing/ : /left half missing/;
  expect(screen.getAllByLabelText(lost)).toHaveLength(2);
});

test('a link with a bad topic starts no round, and says why', async () => {
  await launch({ settings: CALIBRATED, link: 'cases?seed=5&topic=ears' });
  expect(screen.getByText(/topic=ears/)).toBeOnTheScreen();
  await press('Start a round');
  expect(screen.getByRole('heading', { name: 'Case 1 of 10' })).toBeOnTheScreen();
});
