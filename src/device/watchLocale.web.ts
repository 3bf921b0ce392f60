export function watchLocale(listener: () => void): void {
  addEventListener('languagechange', listener);
}
