/** Tells the app's other open copies that something they hold has changed. A phone has no others. */
export const tabs = {
  tell(_news: string): void {},
  on(_news: string, _listener: () => void): void {},
};
