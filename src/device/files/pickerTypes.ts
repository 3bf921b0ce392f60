import type { ByteSource } from './bytes';

/** A file from outside the app. The user's original is never changed. */
export interface PickedFile extends ByteSource {
  name: string;
  modifiedMs: number;
  /** Reads all of it, as UTF-8. */
  text(): Promise<string>;
  /** Its SHA-256 in hex, found without holding it in memory. `onRead` hears of further bytes, if that is slow. */
  digest(onRead: (bytes: number) => void): Promise<string>;
  /** Stores its bytes under a private name, whole or not at all. */
  keepAs(name: string): Promise<void>;
}

export interface Picker {
  /** Resolves to none if the user cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** A text, as if it had been picked as a file. */
  fromText(name: string, text: string): Promise<PickedFile>;
  /** The working copies of what is picked are kept until this, and every other such call, has been undone. */
  keepCopies(): () => void;
  /** Removes those that nobody keeps, such as the ones that a crash left. Never throws. */
  discardCopies(): void;
}
