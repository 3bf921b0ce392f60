import type { FrozenFrame } from './frozenFrame';

export async function freezeFrame(stillUri: string, maxSidePx: number): Promise<FrozenFrame> {
  const image = new Image();
  image.src = stillUri;
  await image.decode();

  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) => Math.round(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const rgba = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { width, height, rgba, uri: canvas.toDataURL('image/jpeg', 0.95) };
}
