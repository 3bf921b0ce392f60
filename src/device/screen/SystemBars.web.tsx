export function SystemBars(): null {
  return null;
}
