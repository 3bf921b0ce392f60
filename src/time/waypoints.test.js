import fc from 'fast-check';

import { between, SEEDED } from '@test/arbitraries';

import { waypointsOf } from './waypoints';

const MOTIONS = {
  'a circle': (seconds) => ({ x: 400 * Math.cos(6 * seconds), y: 400 * Math.sin(6 * seconds) }),
  'stripes that wrap round': (seconds) => ({ x: (3000 * seconds) % 300, y: 0 }),
  'a target that turns back': (seconds) => ({ x: 0, y: Math.abs(((900 * seconds) % 1000) - 500) }),
  saccades: (seconds) => ({ x: Math.floor(seconds / 0.3) % 2 ? 170 : -170, y: 0 }),
};

test.each(Object.entries(MOTIONS))('between its waypoints, %s is where it is or just was', (_, motion) => {
  fc.assert(
    fc.property(between(0, 600), (fromS) => {
      const positionAt = (seconds) => motion(fromS + seconds);
      const waypoints = waypointsOf(positionAt);
      expect(waypoints.length).toBeLessThan(450);
      expect(waypoints.at(-1).atS).toBeGreaterThan(1);
      const misses = waypoints.slice(1).map((to, index) => {
        const from = waypoints[index];
        if (to.atS === from.atS) return 0;
        const [x, y, atS] = ['x', 'y', 'atS'].map((part) => 0.3 * from[part] + 0.7 * to[part]);
        return Math.min(...[atS, from.atS].map(positionAt).map((place) => Math.hypot(place.x - x, place.y - y)));
      });
      expect(Math.max(...misses)).toBeLessThan(0.1);
    }),
    SEEDED,
  );
});

test('an even move is one line however long, and a jump is two waypoints at its time', () => {
  const waypoints = waypointsOf((seconds) => ({ x: 30 * seconds, y: seconds < 7.777 ? 0 : 100 }));
  expect(waypoints.map(({ atS, y }) => [atS, y])).toEqual([
    [0, 0],
    ...[0, 0, 100].map((y) => [expect.closeTo(7.777, 4), y]),
    [20, 100],
  ]);
});
