// Videos for the phone and browser tests, made with ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The file that ffmpeg makes from these arguments, of the kind that its name says. */
export function film(name, args) {
  const folder = mkdtempSync(join(tmpdir(), 'eyekit-film-'));
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...args.split(' '), join(folder, name)]);
    return { name, mimeType: 'application/octet-stream', buffer: readFileSync(join(folder, name)) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Each frame of a counting film shows its number in binary, as this many bars, lowest on the left. */
export const BARS = 5;

function counting(name, startsMs, codec) {
  // The rate that the stream states, which is true only of a steady one.
  const statedRate = Math.round((1000 * (startsMs.length - 1)) / startsMs.at(-1));
  const bars = `geq=lum='16+219*mod(floor(N/pow(2,floor(X*${BARS}/W))),2)':cb=128:cr=128`;
  const times = startsMs.map((ms, index) => `eq(N,${index})*${ms}`).join('+');
  const filter = `${bars},settb=1/60000,setpts='60*(${times})'`;
  const timing = `-frames:v ${startsMs.length} -fps_mode passthrough -enc_time_base 1/60000`;
  const args = `-f lavfi -i nullsrc=s=160x96:r=${statedRate},format=yuv420p -vf ${filter} ${timing} ${codec}`;
  return { make: () => film(name, args), name, steady: startsMs !== UNEVEN, startsS: startsMs.map((ms) => ms / 1000) };
}

const steady = (framesS) => Array.from({ length: 10 }, (_, index) => (1000 * index) / framesS);
const UNEVEN = [0, 10, 20, 120, 137, 154, 654, 687, 720, 737];
/** With frames that are stored out of order, as a phone's are. */
const H264 = '-c:v libx264 -bf 2 -x264-params b-adapt=0:scenecut=0';

export const COUNTING = [
  counting('15-fps.mp4', steady(15), H264),
  counting('60-fps.mov', steady(60), H264),
  counting('uneven.mp4', UNEVEN, H264),
  counting('uneven-live.webm', UNEVEN, '-c:v libvpx -live 1'),
];

/** A second of video with sound, in a codec that not every player has. */
export const withSound = (name, codec) =>
  film(name, `-f lavfi -i testsrc=d=1:s=160x96 -f lavfi -i sine=d=1 -pix_fmt yuv420p -c:v ${codec} -c:a aac`);
