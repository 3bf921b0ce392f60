import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether the text reached the clipboard. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);
