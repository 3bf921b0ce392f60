// A video whose every frame can be told apart, and in which everything outside a known choice is marked.
import { execFileSync } from 'node:child_process';

import { film } from './films.mjs';

export const FRAMES_S = 30;
const BITS = 12;
/** The frame's number lies here in binary, as bars with the lowest on the left. All else is magenta: the marker. */
export const EYES = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
/** It is in the file's metadata, with a date and a place. */
export const SECRET = 'Secretname';

/**
 * 192 × 128 when upright. Its tone is quiet within `quiet` and loud outside. `turned` stores it on its side with a
 * rotation, as a phone does.
 */
export function numberedFilm({ durationS, quiet = { fromS: 0, toS: durationS }, turned = false, name = 'film.mp4' }) {
  const bars = `geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=96:32:flags=neighbor,setsar=1,format=yuv420p`;
  const picture = `nullsrc=s=${BITS}x2:r=${FRAMES_S}:d=${durationS},format=gray,${bars},pad=192:128:48:32:magenta`;
  const sound = `aevalsrc='sin(2*PI*440*t)*if(between(t,${quiet.fromS},${quiet.toS}),0.1,0.9)':d=${durationS}:s=48000`;
  const tags = `-metadata title=${SECRET} -metadata creation_time=2026-03-05T09:00:00Z -metadata location=+51.5-000.1/`;
  const codecs = name.endsWith('.webm')
    ? '-c:v libvpx -crf 4 -b:v 1M -c:a libopus -avoid_negative_ts disabled'
    : '-c:v libx264 -preset veryfast -crf 10 -c:a aac';
  const args = `-f lavfi -i ${picture}${turned ? ',transpose=clock' : ''} -f lavfi -i ${sound} -g 30 ${codecs} ${tags}`;
  const made = film(name, `${args} ${name.endsWith('.webm') ? '' : '-movflags faststart'}`.trim());
  if (turned) {
    // The matrix in the first track's header: a quarter turn anticlockwise.
    const matrixAt = made.buffer.indexOf('tkhd') + 44;
    [0, -1, 0, 1, 0].forEach((value, index) => made.buffer.writeInt32BE(value << 16, matrixAt + 4 * index));
  }
  return made;
}

/** The number on a frame whose `EYES` fill this box of a picture, which is `{ data, width, height }` in RGBA. */
export function numberIn({ data, width, height }, box = { x: 0, y: 0, width, height }) {
  const row = Math.floor(box.y + box.height / 2);
  const isLit = (bit) => data[4 * (row * width + Math.floor(box.x + ((bit + 0.5) * box.width) / BITS)) + 1] > 128;
  return [...Array(BITS).keys()].reduce((sum, bit) => sum + (isLit(bit) ? 2 ** bit : 0), 0);
}

/** How many pixels have so much as a tint of the marker. */
export function markedPixels({ data }) {
  let count = 0;
  for (let at = 0; at < data.length; at += 4) if (Math.min(data[at], data[at + 2]) - data[at + 1] > 40) count++;
  return count;
}

const run = (program, args, input) => execFileSync(program, ['-v', 'error', ...args], { input, maxBuffer: 2 ** 30 });

/** Every frame of a video, a GIF or a picture as ffmpeg reads it: `{ data, width, height, startS }`, upright. */
export function decodeFrames(path) {
  const entries = 'stream=width,height:stream_side_data=rotation:frame=pts_time';
  const { streams, frames } = JSON.parse(
    run('ffprobe', ['-of', 'json', '-select_streams', 'v', '-show_entries', entries, path]),
  );
  const [{ side_data_list: sideData = [], ...stored }] = streams;
  const turned = sideData.some(({ rotation }) => Math.abs(rotation) === 90);
  const [width, height] = turned ? [stored.height, stored.width] : [stored.width, stored.height];
  const raw = run('ffmpeg', ['-i', path, ...'-fps_mode passthrough -f rawvideo -pix_fmt rgba -'.split(' ')]);
  const bytes = 4 * width * height;
  return frames.map(({ pts_time: startS }, index) => ({
    ...{ width, height, startS: Number(startS) },
    data: raw.subarray(index * bytes, (index + 1) * bytes),
  }));
}

/** The sound's length, and its loudest sample from 0 to 1. */
export function decodeSound(path) {
  const raw = run('ffmpeg', ['-i', path, ...'-vn -ac 1 -ar 48000 -f f32le -'.split(' ')]);
  let peak = 0;
  for (let at = 0; at < raw.length; at += 4) peak = Math.max(peak, Math.abs(raw.readFloatLE(at)));
  return { durationS: raw.length / 4 / 48000, peak };
}

/** A recording's row and files, by name, for a film and the events of its log. */
export function recordingOf({ name, buffer }, { durationS, tool = 'gaze', events = [], videoBeganMs = 0, ...row }) {
  const id = row.id ?? '01a2e9c6-1ca9-77af-b959-000000000001';
  const fileUri = `videos/${id}.${name.split('.')[1]}`;
  const facts = { label: 'Case A', thumbUri: null, createdAt: '2026-03-05T09:00:00.000Z', sizeBytes: buffer.length };
  const log = JSON.stringify({ format: 1, data: { tool, facing: 'front', videoBeganMs, events } });
  return {
    item: { id, tool, fileUri, durationS, ...facts, ...row },
    files: { [fileUri]: buffer, [`logs/${id}.json`]: Buffer.from(log) },
  };
}
