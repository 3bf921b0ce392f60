import { blobSource } from './blobSource.web';
import type * as phone from './destination';

/** Only Chromium has these. */
declare function showSaveFilePicker(options: {
  suggestedName: string;
}): Promise<FileSystemFileHandle & { remove(): Promise<void> }>;

export const canChooseDestination = (): boolean => 'showSaveFilePicker' in window;

export const chooseDestination: typeof phone.chooseDestination = async (fileName) => {
  const handle = await showSaveFilePicker({ suggestedName: fileName }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  if (!handle) return null;
  return {
    async write(pieces) {
      const stream = await handle.createWritable();
      try {
        for await (const piece of pieces) await stream.write(piece as BufferSource);
      } catch (error) {
        await stream.abort().catch(() => {});
        throw error;
      }
      await stream.close();
      return blobSource(await handle.getFile());
    },
    remove: () => handle.remove(),
  };
};
