import { disk } from 'expo-file-system';
import { videos } from 'expo-video';
import { PNG } from 'pngjs';

import { EYES, markedPixels, numberedFilm, numberIn } from '@test/numberedFilm.mjs';
import { storeFilm } from '@test/phoneFilm';

import { wholeOf } from '../drawing/painter';
import { encodePng } from '../drawing/png';
import { UnreadableVideoError } from './framesTypes';
import { openFrames } from './readFrames';

test('each time gives the frame that shows then, upright and cropped, and nothing is left behind', async () => {
  const { fileUri } = storeFilm(numberedFilm({ durationS: 2, turned: true }), { durationS: 2 });
  const reader = await openFrames(fileUri);
  expect(reader.size).toEqual({ widthPx: 192, heightPx: 128 });
  const pictures = [];
  for await (const frame of reader.frames([0, 0.01, 0.065, 0.5, 1.03, 0.2, 0.3, 1.5, 9], { crop: EYES })) {
    const png = await encodePng({ ...frame, paint: (painter) => painter.sprite(frame, wholeOf(frame)) });
    pictures.push(PNG.sync.read(Buffer.from(png)));
  }
  reader.close();
  expect(pictures.map((picture) => numberIn(picture))).toEqual([0, 0, 1, 15, 30, 6, 9, 45, 59]);
  expect(pictures.map(markedPixels)).toEqual(Array(9).fill(0));
  expect([videos.players.size, videos.frames.size, disk.paths('Caches')]).toEqual([0, 0, []]);
});

test('a file that is no video is refused', async () => {
  disk.put('Documents/private/videos/a.mp4', 'text');
  await expect(openFrames('videos/a.mp4')).rejects.toThrow(UnreadableVideoError);
});
