// Real videos on the stand-in phone, and what it shares.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { disk } from 'expo-file-system';
import { videos } from 'expo-video';

import { recordings } from '@/storage/recordings';

import { decodeFrames, recordingOf } from './numberedFilm.mjs';
import { store } from './phone';

/** Lends the path of a file that holds these bytes. */
export function withFile(bytes, read) {
  const folder = mkdtempSync(join(tmpdir(), 'eyekit-film-'));
  try {
    writeFileSync(join(folder, 'file'), bytes);
    return read(join(folder, 'file'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Stores a film as a recording, as `recordingOf` describes it, and lets the phone decode it. Returns its row. */
export function storeFilm(film, facts) {
  const { item, files } = recordingOf(film, facts);
  for (const [name, bytes] of Object.entries(files)) disk.put(`Documents/private/${name}`, bytes);
  store(`recording/${item.id}`, item);
  recordings.use.setState({ items: null });
  const frames = (film.frames ??= withFile(film.buffer, decodeFrames));
  const picture = { ...frames[0], startsS: frames.map(({ startS }) => startS), rgbaOf: (index) => frames[index].data };
  videos.durationOf = () => item.durationS;
  videos.pictureOf = () => picture;
  return item;
}
