import { ACCEPTED, launch } from '@test/phone';

import { formatDate, formatTime } from './dates';
import { formatDuration, formatNumber } from './numbers';

test('Arabic numbers, dates and times use the digits 0 to 9, as its catalogue does', async () => {
  await launch({ settings: { ...ACCEPTED, language: 'ar' } });
  const date = new Date(2027, 2, 15, 10, 45).toISOString();
  expect([formatNumber(12.5, 1), formatDuration(65)]).toEqual(['12.5', '1:05']);
  expect(formatDate(date)).toMatch(/15.*\p{sc=Arab}.*2027/u);
  expect(formatTime(date)).toMatch(/10:45/);
});
