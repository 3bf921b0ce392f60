import { expectTruePixels } from '../drawing/readBack.web';

/** What a video element shows now, as a JPEG no larger than `maxPx`. With `zoom`, only its middle. */
export async function frameOf(
  video: HTMLVideoElement,
  { zoom = 1, maxPx = Infinity }: { zoom?: number; maxPx?: number },
): Promise<{ blob: Blob; widthPx: number; heightPx: number }> {
  expectTruePixels();
  const [width, height] = [video.videoWidth / zoom, video.videoHeight / zoom];
  const scale = Math.min(1, maxPx / Math.max(width, height));
  const [widthPx, heightPx] = [Math.round(width * scale), Math.round(height * scale)];
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const [left, top] = [(video.videoWidth - width) / 2, (video.videoHeight - height) / 2];
  canvas.getContext('2d')!.drawImage(video, left, top, width, height, 0, 0, widthPx, heightPx);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }).then((blob) => ({ blob, widthPx, heightPx }));
}
