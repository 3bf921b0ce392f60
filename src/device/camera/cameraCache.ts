import { Directory, File, Paths } from 'expo-file-system';

/** A video that the camera left in the cache, because the app was killed or the recording failed. */
export interface StrayVideo {
  uri: string;
  /** With its dot. */
  extension: string;
  modifiedMs: number;
}

function cached(): File[] {
  const folder = new Directory(Paths.cache, 'Camera');
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

const isVideo = (file: File) => ['.mov', '.mp4'].includes(file.extension) && file.size > 0;

/** Oldest first. */
export function strayVideos(): StrayVideo[] {
  return cached()
    .filter(isVideo)
    .map(({ uri, extension, lastModified }) => ({ uri, extension, modifiedMs: lastModified ?? Date.now() }))
    .sort((a, b) => a.modifiedMs - b.modifiedMs);
}

/** Deletes stills and empty videos. Only for when no camera is open. */
export function sweepCameraCache(): void {
  for (const file of cached()) if (!isVideo(file)) file.delete();
}
