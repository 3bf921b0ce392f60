/** Tells the app's other open copies that something they hold has changed, and the names of what. A phone has no others. */
export const tabs = {
  tell(_news: string, _names: string[] = []): void {},
  on(_news: string, _listener: (names: string[]) => void): void {},
};
