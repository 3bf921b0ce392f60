/** A version 4 UUID. `crypto.randomUUID` is missing on plain HTTP, which is how a class opens a teacher's laptop. */
export function newId(): string {
  const nibbles = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) =>
    (slot === 'x' ? nibbles[at] & 15 : 8 + (nibbles[at] & 3)).toString(16),
  );
}
