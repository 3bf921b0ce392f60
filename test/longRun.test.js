import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { completePreset } from '@/presets/presets';
import { secondsAtFrame, withOrigin } from '@/time/frameTime';
import { drumPositionAt, planDrift } from '@/tools/optokinetic/drum';
import { oknRules } from '@/tools/optokinetic/preset';
import { planMotion, targetPositionAt } from '@/tools/target/motion';
import { targetRules } from '@/tools/target/preset';

const geometry = { widthPx: 1920, heightPx: 1080, insetXPx: 0, insetYPx: 0, pxPerMm: 5, calibrated: true, frameHz: 60 };
const px = (deg) => 570 * Math.tan((deg * Math.PI) / 180) * 5;

const drift = planDrift({
  preset: completePreset(oknRules, { speedDegS: 30, distanceCm: 57, stripeWidthMm: 25, direction: 'R' }, geometry),
  geometry,
  inputs: [],
});
const target = (given) =>
  planMotion(completePreset(targetRules, { distanceCm: 57, amplitudeDeg: 20, ...given }, geometry), geometry, 1);
const [pursuit, saccades] = [target({ speedDegS: 16 }), target({ mode: 'saccade', intervalMs: 733 })];

/** How far each stimulus is from its formula, when the frame clock says `shownS` and the true time is `trueS`. */
function errorsPx(shownS, trueS) {
  const drumPx = drumPositionAt(drift, shownS).x - px(30) * trueS;
  const pursuitDeg = (20 / Math.PI) * Math.asin(Math.sin(2 * Math.PI * 0.4 * trueS));
  const side = Math.floor(trueS / 0.733) % 2 === 0 ? -1 : 1;
  return [
    drumPx - Math.round(drumPx / 250) * 250,
    targetPositionAt(pursuit, shownS).x - px(pursuitDeg),
    targetPositionAt(saccades, shownS).x - side * px(10),
  ];
}

test.each([30, 60, 90, 120, 144])(
  'at %d Hz with dropped frames, ten minutes stay within 0.5 px of the formula',
  (hz) => {
    const random = xoroshiro128plus(hz);
    const [frameOriginMs, wallOriginMs] = [86_400_123.456, 1_799_000_000_000];
    let handover = { seconds: 0, rate: 1, wallMs: wallOriginMs, originMs: null };
    let [worstPx, drawn] = [0, 0];

    for (let frame = 1; frame <= 600 * hz; frame++) {
      if (frame > 2 && uniformFloat64(random) < 0.1) continue;
      const trueMs = (1000 * frame) / hz + 0.01;
      // The first callback runs 40 ms after its frame began, as it does after painting.
      handover = withOrigin(handover, frameOriginMs + trueMs, wallOriginMs + trueMs + (frame === 1 ? 40 : 0));
      if (frame === 1) continue;
      worstPx = Math.max(
        worstPx,
        ...errorsPx(secondsAtFrame(handover, frameOriginMs + trueMs), trueMs / 1000).map(Math.abs),
      );
      drawn++;
    }

    expect(drawn).toBeLessThan(0.92 * 600 * hz);
    expect(worstPx).toBeLessThan(0.5);
  },
);
