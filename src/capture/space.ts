import { files } from '@/device/files/files';

export const LOW_SPACE_MB = 200;
/** Left free, so that the video can be finished and its row written. */
const RESERVE_BYTES = 20e6;
/** About a second of video. */
const LEAST_BYTES = 2e6;

export interface Space {
  level: 'enough' | 'low' | 'none';
  /** The most that a video may take. */
  roomBytes: number;
}

export async function checkSpace(): Promise<Space> {
  const freeBytes = (await files.freeBytes().catch(() => null)) ?? Infinity;
  const roomBytes = freeBytes - RESERVE_BYTES;
  return { roomBytes, level: roomBytes < LEAST_BYTES ? 'none' : freeBytes < LOW_SPACE_MB * 1e6 ? 'low' : 'enough' };
}
