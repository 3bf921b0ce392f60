import { composedPixels } from '@test/composedPixels';
import { findPupils } from '@test/modelEyes.mjs';
import { CALIBRATED, launch, press, screen, setAppState, type, wait } from '@test/phone';

const open = (link) => launch({ settings: CALIBRATED, link });
const heading = (name) => screen.getByRole('heading', { name });
const step = () => screen.getByTestId('test-step').props.children;

/** Where the right pupil is in each face, in mm from the nose. */
const rightPupilsMm = () =>
  screen.getAllByTestId('face').map((face) => {
    const picture = composedPixels(face, 2);
    return (0.5 - findPupils(picture)[0].x / picture.width) * 108;
  });

test('each part of Learn is one tap away', async () => {
  await open('learn');
  expect(screen.getByText(/illustration.*No clinician has reviewed/)).toBeOnTheScreen();
  for (const [row, title = row] of [['Examine', 'Model patient'], ['Cases'], ['Signs'], ['Technique'], ['Lessons']]) {
    await press(row);
    expect(heading(title)).toBeOnTheScreen();
    await press('Back');
  }
});

test('a sign and its look-alike undergo the telling test by themselves, again and again', async () => {
  await open('signs');
  await type('Name of a condition', 'cannot look right');
  expect(screen.getByText(/No condition has that name/)).toBeOnTheScreen();
  await type('Name of a condition', 'abducens');
  await press('Sixth nerve palsy');
  expect(screen.getByText('Sometimes an emergency')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /eye movements. Marked: Sixth nerve · Right$/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('lesion-L', { includeHiddenElements: true })).toBeNull();

  await wait(500);
  const before = rightPupilsMm();
  await wait(5000);
  expect(step()).toBe('To their right');
  const [palsy, squint] = rightPupilsMm().map((mm, index) => mm - before[index]);
  expect(squint).toBeGreaterThan(palsy + 2);

  await wait(10_000);
  expect(step()).toBe('Straight ahead');
  await wait(4000);
  expect(step()).toBe('To their right');
  await setAppState('background');
  await setAppState('active');
  await wait(3000);
  expect(step()).toBe('To their right');
  await press('Play from the start');
  await wait(100);
  expect(step()).toBe('Straight ahead');
});

test('a card leads to the signs that it reveals, and a sign to its patient', async () => {
  await open('guide?tool=lightAndDark');
  expect(heading('Common mistakes')).toBeOnTheScreen();
  await press('Horner syndrome');
  await press('Sources');
  expect(screen.getByText('pubmed.gov/17386292')).toBeOnTheScreen();
  await press('Examine this patient');
  expect(screen.getByRole('button', { name: /Horner syndrome · Right · Complete/ })).toBeOnTheScreen();
});

test('a link to a sign takes any capitals, and a page without sources says so', async () => {
  await open('sign?id=ARCUATE');
  expect(screen.getAllByTestId('seen-R')).toHaveLength(2);
  await press('Sources');
  expect(screen.getByText('This page is ordinary teaching, without a source.')).toBeOnTheScreen();
});

test('a link to no condition names it, over the list', async () => {
  await open('sign?id=constructor');
  expect(screen.getByText(/id=constructor/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Adie pupil' })).toBeOnTheScreen();
});
