/** A file from outside the app. The user's original is never changed. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  modifiedMs: number;
  /** Reads all of it, as UTF-8. */
  text(): Promise<string>;
  /** Its SHA-256 in hex, found without holding it in memory. */
  digest(): Promise<string>;
  /** Stores its bytes under a private name, whole or not at all. */
  keepAs(name: string): Promise<void>;
}

export interface Picker {
  /** Resolves to none if the user cancels. */
  pick(): Promise<PickedFile[]>;
  /** A text, as if it had been picked as a file. */
  fromText(name: string, text: string): Promise<PickedFile>;
  /** Removes the working copies of what was picked. */
  discard(): void;
}
