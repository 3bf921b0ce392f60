import { cueOf, inLeadIn, litSpans, replayStatesOf, stimulusSeconds } from './replayStates';

const start = (atMs, atS = 0) => ({ type: 'start', atMs, atS, preset: {}, field: { widthPx: 390 }, seed: 7 });
const event = (type, atMs, atS, rest) => ({ type, atMs, atS, ...rest });

function replay(videoBeganMs, ...events) {
  const replayStates = replayStatesOf({ videoBeganMs, events });
  const at = (videoS) => replayStates.findLast(({ fromS }) => fromS <= videoS);
  return { replayStates, at, secondsAt: (videoS) => stimulusSeconds(at(videoS), videoS) };
}

test('a video that began in mid-run joins the stimulus where it stood, and follows its pauses', () => {
  const { at, secondsAt } = replay(
    4000,
    start(0),
    event('pause', 6000, 6),
    event('resume', 9000, 6),
    event('end', 11_000, 8),
  );
  expect([0, 1, 3, 4.5, 6, 9].map(secondsAt)).toEqual([4, 5, 6, 6, 7, 8]);
  expect(cueOf(at(3))).toEqual({ key: 'stage.paused' });
  expect(cueOf(at(6))).toBeNull();
});

test('nothing is shown before the first run or in its lead-in, and the countdown then clears', () => {
  const one = { key: 'stage.countdown', count: 1 };
  const { at, secondsAt } = replay(0, start(1000, -3), event('cue', 3000, -1, { cue: one }));
  expect(at(0.5).sceneInput).toBeNull();
  expect([inLeadIn(at(3.9)), cueOf(at(3.9))]).toEqual([true, one]);
  expect([inLeadIn(at(4.1)), cueOf(at(4.1))]).toEqual([false, null]);
  expect(secondsAt(5)).toBe(1);
});

test('inputs and rotations count from their moment, and a new run forgets them', () => {
  const { at } = replay(
    0,
    start(0),
    event('input', 1000, 1, { input: 'R' }),
    event('field', 2000, 2, { field: { widthPx: 844 } }),
    event('cue', 2500, 2.5, { cue: { key: 'gaze.look.up' } }),
    start(5000),
  );
  expect(at(0.9).sceneInput.inputs).toEqual([]);
  expect(at(1.5).sceneInput).toMatchObject({ inputs: [{ atS: 1, input: 'R' }], geometry: { widthPx: 390 } });
  expect(at(2.1).sceneInput.geometry.widthPx).toBe(844);
  expect(at(3).sceneInput).toBe(at(2.1).sceneInput);
  expect(at(5).sceneInput.inputs).toEqual([]);
});

test("the light's phases are cut to the video", () => {
  const light = (atMs, on) => event('light', atMs, 0, { on });
  const lights = [light(0, true), light(500, false), light(800, true), light(2000, false), light(3000, true)];
  expect(litSpans(replay(1000, ...lights, light(3500, true)).replayStates, { fromS: 0, toS: 4 })).toEqual([
    { fromS: 0, toS: 1 },
    { fromS: 2, toS: 4 },
  ]);
});
