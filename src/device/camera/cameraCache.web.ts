import type { StrayVideo } from './cameraCache';

/** A browser records straight into the private files, so it leaves nothing elsewhere. */
export const strayVideos = (): StrayVideo[] => [];

export function sweepCameraCache(): void {}
