export type Row = [name: string, text: string];

/** A row to store, or with null, to remove. */
export type RowEdit = [name: string, text: string | null];

/** Such as `recording/`. */
export const folderOfRow = (name: string): string => name.slice(0, name.lastIndexOf('/') + 1);

/** An item's date, found without parsing its row. */
export const dateOfRow = (text: string): string | undefined => /"createdAt":"([^"]+)"/.exec(text)?.[1];

/** Small texts by name, such as `recording/1`. A write resolves once it is on the disk. Calls reject if storage fails. */
export interface RowTable {
  /** Leaves out those that do not exist. */
  read(names: string[]): Promise<Row[]>;
  names(prefix: string): Promise<string[]>;
  /** Every row under a prefix, a few at a time. */
  pages(prefix: string): AsyncIterable<Row[]>;
  /** The newest rows under a prefix, or none if they cannot be told without reading all of them. */
  newest(prefix: string, count: number): Promise<Row[]>;
  /**
   * Reads rows, with null for a missing one, and makes the edits that `decide` returns, in their order. No other write
   * comes between, from any tab. `decide` may be called twice.
   */
  change(names: string[], decide: (texts: (string | null)[]) => RowEdit[]): Promise<void>;
  remove(names: string[]): Promise<void>;
  removeAllBut(name: string): Promise<void>;
  /** A hook: whether every call must wait until a tab with an older version of the app is closed. */
  useBlocked(): boolean;
}
