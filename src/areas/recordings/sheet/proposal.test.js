import fc from 'fast-check';

import { POSITIONS } from '@/tools/gaze/positions';
import { between, SEEDED } from '@test/arbitraries';
import { tourEvents } from '@test/gazeSheet.mjs';
import { readSample } from '@test/sample';

import { dwellsOf, hasSheet, proposeSheet } from './proposal';
import { withCrop } from './sheet';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
const at = (seconds, type, more) => ({ type, atMs: 1000 * seconds, atS: seconds, ...more });
const cue = (seconds, name, way = 'look') => at(seconds, 'cue', { cue: { key: `gaze.${way}.${name}` } });

function timesOf(events, durationS, videoBeganMs = 0) {
  const sheet = proposeSheet(dwellsOf({ events, videoBeganMs }, durationS), CROP);
  return Object.fromEntries(Object.entries(sheet).map(([name, { atS }]) => [name, atS]));
}

test('each frame lies in the second half of its dwell, whenever the video began', () => {
  fc.assert(
    fc.property(between(1, 10), between(0, 100), (dwellS, fromS) => {
      const times = timesOf(tourEvents({ dwellS, fromS: fromS + 7 }), 300, 7000);
      POSITIONS.forEach(({ name }, step) => {
        expect((times[name] - fromS) / dwellS).toBeGreaterThan(step + 0.5);
        expect((times[name] - fromS) / dwellS).toBeLessThan(step + 1);
      });
    }),
    SEEDED,
  );
});

test('a recording of format 1 that was paused and stopped part-way has the positions that it reached', () => {
  const { rows, files } = readSample('format-1');
  const { data: item } = Object.values(rows).find(({ data }) => data.tool === 'gaze' && data.fileUri);
  const { events, videoBeganMs } = JSON.parse(files[`logs/${item.id}.json`]).data;
  const times = timesOf(events, item.durationS, videoBeganMs);
  expect(Object.keys(times)).toEqual(['centre', 'up', 'upRight', 'right']);
  expect(times.right).toBeGreaterThan(2.66);
  expect(times.right).toBeLessThan(3.26);
});

test.each([
  ['a position that was gone back to', [cue(0, 'up'), cue(4, 'right'), cue(6, 'up'), at(8, 'end')], 7.5],
  ['one that was only stepped through again', [cue(0, 'up'), cue(4, 'right'), cue(6, 'up'), cue(6.2, 'centre')], 3.5],
  ['a pause', [cue(0, 'up'), at(2, 'pause'), at(15, 'resume'), cue(15.3, 'right')], 1.5],
  ['stepping during a pause', [at(0, 'pause'), cue(1, 'up'), cue(5, 'right')], 4.5],
  ['a device that is carried', [cue(0, 'up', 'carry'), cue(3, 'right', 'carry')], 2.5],
  ['a log that a crash cut short', [cue(17, 'up')], 19.5],
  ['a position that was over before the video', [cue(-5, 'up'), cue(-1, 'right')], undefined],
])('%s', (_, events, expected) => expect(timesOf(events, 20).up).toBe(expected));

test('all nine come from one tour: the last that is as full as any', () => {
  const events = [0, 10, 20].flatMap((fromS) => tourEvents({ dwellS: 1, fromS }));
  expect(Object.values(timesOf(events, 24)).map(Math.floor)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18]);
});

test('a longer examination has a sheet if it has a Nine Gaze chapter', () => {
  const item = { tool: 'optokinetic', durationS: 60 };
  const drum = [at(0, 'start'), at(9, 'end')];
  expect(hasSheet(item, { events: drum, videoBeganMs: 0 })).toBe(false);
  expect(hasSheet(item, { events: [...drum, ...tourEvents({ fromS: 10 })], videoBeganMs: 0 })).toBe(true);
  expect(hasSheet({ ...item, tool: 'gaze' }, null)).toBe(true);
});

test('a crop moves alone or with the rest, and all keep one size inside the picture', () => {
  const sheet = { up: { atS: 1, crop: CROP }, down: { atS: 2, crop: { ...CROP, x: 0.5 } } };
  const lower = { ...CROP, y: 0.5 };
  expect(withCrop(sheet, 'up', lower, false)).toEqual({ ...sheet, up: { atS: 1, crop: lower } });
  expect(withCrop(sheet, 'up', lower, true).down).toEqual({ atS: 2, crop: { ...lower, x: 0.5 } });
  expect(withCrop(sheet, 'up', { ...CROP, width: 0.75 }, false).down.crop).toEqual({ ...CROP, width: 0.75 });
});
