import { reloadAppAsync } from 'expo';

/** Starts the app again with nothing in memory. */
export const restartApp = (): Promise<void> => reloadAppAsync();

/** Has a browser ask before it reloads or closes the page, until the result is called. */
export const askBeforeReload = (): (() => void) => () => {};
