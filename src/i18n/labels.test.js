import { plainLabel, shortLabel } from './labels';

test('a label cannot turn the words after it round, or take many lines', () => {
  expect(plainLabel('\u202eCase\u2067 A\r\n\n\0B ')).toBe('Case A B');
  expect(plainLabel('حالة 👩‍⚕️ ۱')).toBe('حالة 👩‍⚕️ ۱');
});

test('a long label keeps its start and its end, and splits no character', () => {
  expect(shortLabel(`${'👁'.repeat(500)} 12`, 12)).toBe(`${'👁'.repeat(8)}… 12`);
  expect(shortLabel('Case A', 6)).toBe('Case A');
});
