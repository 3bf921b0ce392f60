import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { withDeadline } from '../deadline';
import { files } from '../files/files';
import { type Inspected, LOAD_TIMEOUT_MS, THUMBNAIL_PX, thumbnailTimeS } from './thumbnailTypes';

export function plays(player: VideoPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    const check = ({ status }: Pick<VideoPlayer, 'status'>) => {
      if (status === 'readyToPlay' || status === 'error') resolve(status === 'readyToPlay');
    };
    player.addListener('statusChange', check);
    check(player);
  });
}

async function thumbnailOf(player: VideoPlayer): Promise<string> {
  const size = { maxWidth: THUMBNAIL_PX, maxHeight: THUMBNAIL_PX };
  const [frame] = await player.generateThumbnailsAsync([thumbnailTimeS(player.duration)], size);
  const context = ImageManipulator.manipulate(frame);
  try {
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }).finally(() => image.release())).uri;
  } finally {
    context.release();
    frame.release();
  }
}

/** Opens a private video as a player would. Null if it will not play; rejects if that cannot be found out now. */
export async function inspectVideo(name: string): Promise<Inspected | null> {
  const player = createVideoPlayer((await files.open(name))!.uri);
  try {
    if (!(await withDeadline(LOAD_TIMEOUT_MS, plays(player)))) return null;
    return { durationS: player.duration, thumbnail: await thumbnailOf(player).catch(() => null) };
  } finally {
    player.release();
  }
}
