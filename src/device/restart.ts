import { reloadAppAsync } from 'expo';

/** Starts the app again with nothing in memory. */
export const restartApp = (): Promise<void> => reloadAppAsync();
