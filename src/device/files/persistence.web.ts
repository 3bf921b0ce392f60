export async function requestPersistence(): Promise<boolean> {
  // Missing on plain HTTP.
  return (await navigator.storage?.persist?.().catch(() => false)) ?? false;
}
