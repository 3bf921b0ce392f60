import { share } from '../files/sharer';

/** Exports a video that the app made. */
export const shareRecording = (name: string, fileName: string): Promise<void> => share({ file: name }, fileName);
