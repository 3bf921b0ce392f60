import AsyncStorage from '@react-native-async-storage/async-storage';
import { printWindow } from 'expo-print';

import { CALIBRATED, launch, press, screen, type, wait } from '@test/phone';

const open = () => launch({ settings: CALIBRATED, link: 'checklist?exam=pupils' });
const ticked = (html) => [...html.matchAll(/class="tick"[^>]*><\/svg>([^<]*)/g)].map(([, words]) => words);

test('the clock runs past the time allowed, and the sheet prints blank or as it was filled in', async () => {
  await open();
  const rows = [...AsyncStorage.rows];
  await press('Start the clock');
  await press('Gives a distant target', 'checkbox');
  await wait(299_000);
  expect(screen.getByText('1 of 9 steps')).toBeOnTheScreen();
  await wait(13_000);
  expect(screen.getByText('Time is up · 1 of 9 steps')).toBeOnTheScreen();
  await press('Stop the clock');
  await wait(9000);
  expect(screen.getByText('5:12 of 5:00')).toBeOnTheScreen();
  await type('Student', '<b>Ana</b>');
  await type('Feedback on technique', 'Swing & wait');

  await press('Print filled in');
  await press('Print blank');
  const [filled, blank] = printWindow.jobs.map(({ html }) => html);
  expect([ticked(filled), ticked(blank)]).toEqual([['Gives a distant target'], []]);
  for (const text of ['&#60;b&#62;Ana', 'Swing &#38; wait', '5:12', '1 of 9']) {
    expect([filled.includes(text), blank.includes(text)]).toEqual([true, false]);
  }
  expect(blank).toContain('I examined the pupils');
  expect([...AsyncStorage.rows]).toEqual(rows);
});

test('marks are dropped only after a question, and none reaches the next student', async () => {
  await open();
  await press('Start the clock');
  await press('Thanks the person', 'checkbox');
  await type('Student', 'Ana');
  await wait(3000);
  await press('Back');
  await press('Cancel');
  expect(screen.getByRole('checkbox', { name: 'Thanks the person' })).toBeChecked();

  await press('Clear for the next student');
  await press('Discard');
  await wait(3000);
  expect(screen.getByText('0:00 of 5:00')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Ana')).toBeNull();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();

  await type('Student', 'Ben');
  await press('Back');
  await press('Discard');
  expect(screen.getByRole('heading', { name: 'Technique' })).toBeOnTheScreen();
});
