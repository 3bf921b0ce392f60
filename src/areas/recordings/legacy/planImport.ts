import type { PickedFile } from '@/device/files/pickerTypes';
import { extensionOf, kindOf, type LegacyKind } from '@/storage/legacy';

import { baseName, type IndexEntry, MAX_TEXT_BYTES, readIndex } from './readIndex';

type Fault =
  | 'unsupported'
  | 'empty'
  | 'tooLarge'
  | 'tooMany'
  | 'unreadable'
  | 'notJson'
  | 'notRecord'
  | 'noContent'
  | 'notUtf8'
  | 'badField'
  | 'missingFile'
  | 'ambiguousFile'
  // These three are no fault of the file's, but the user must hear of them.
  | 'known'
  | 'relabelled'
  | 'bothKept';

/** A picked file, or one entry of it if it is an index. */
interface Origin {
  file: string;
  entry?: number;
}

export interface Remark extends Origin {
  fault: Fault;
  field?: string;
  value?: string;
}

/** One record to be stored. */
export interface PlannedRecord {
  origin: Origin;
  /** A file, or an index's payload. */
  content: PickedFile | string;
  sourceId: string | null;
  /** The name of its file. A payload has none. */
  sourceName: string | null;
  kind: LegacyKind;
  label: string | null;
  createdAt: string;
}

interface Plan {
  plannedRecords: PlannedRecord[];
  remarks: Remark[];
}

export const labelOfFile = (name: string): string | null => name.replace(/\.[^.]*$/, '') || null;

function sizeFault({ sizeBytes }: PickedFile, kind: LegacyKind | undefined): Fault | null {
  if (sizeBytes === 0) return 'empty';
  return kind === 'metrics' && sizeBytes > MAX_TEXT_BYTES ? 'tooLarge' : null;
}

/** Parts the indexes from the files that are records themselves. Only JSON is read. */
async function sort(picked: PickedFile[], remarks: Remark[]) {
  const entries: { origin: Origin; entry: IndexEntry }[] = [];
  const others: PickedFile[] = [];
  for (const file of picked) {
    const isJson = extensionOf(file.name) === 'json' && !sizeFault(file, 'metrics');
    // A phone refuses to read what is not UTF-8.
    const index = isJson ? readIndex(await file.text().catch(() => '')) : 'metrics';
    if (index === 'notJson' || index === 'tooMany') remarks.push({ file: file.name, fault: index });
    if (index === 'notJson' || index === 'metrics') others.push(file);
    if (typeof index === 'string') continue;
    for (const { number, ...parsed } of index) {
      const origin = { file: file.name, entry: number };
      if ('entry' in parsed) entries.push({ origin, entry: parsed.entry });
      else remarks.push({ ...origin, ...parsed });
    }
  }
  return { entries, others };
}

function byBaseName<T>(things: Iterable<T>, nameOf: (thing: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const thing of things) {
    const name = baseName(nameOf(thing));
    if (!groups.get(name)?.push(thing)) groups.set(name, [thing]);
  }
  return groups;
}

/** Works out what the picked files hold, and what is wrong with any of it. It stores nothing. */
export async function planImport(picked: PickedFile[]): Promise<Plan> {
  const plannedRecords: PlannedRecord[] = [];
  const remarks: Remark[] = [];
  const { entries, others } = await sort(picked, remarks);
  const filesNamed = byBaseName(others, ({ name }) => name);
  const pathsNamed = byBaseName(new Set(entries.map(({ entry }) => entry.fileUri)), (path) => path);
  const unclaimed = new Set(others);

  for (const { origin, entry } of entries) {
    const details = { origin, sourceId: entry.id, label: entry.label || null, createdAt: entry.createdAt };
    if (entry.payload) plannedRecords.push({ ...details, kind: 'metrics', content: entry.payload, sourceName: null });
    if (!entry.fileUri) continue;

    const name = baseName(entry.fileUri);
    const [file, twin] = filesNamed.get(name) ?? [];
    const kind = kindOf(name) ?? entry.kind;
    // A picker tells no folders, and a guess could put one person's video under another's name.
    const ambiguous = twin || pathsNamed.get(name)!.length > 1;
    const fault = !file ? 'missingFile' : ambiguous ? 'ambiguousFile' : sizeFault(file, kind);
    if (fault) remarks.push({ ...origin, fault, value: entry.fileUri.slice(-80) });
    else plannedRecords.push({ ...details, kind, content: file, sourceName: file.name });
    if (!ambiguous) unclaimed.delete(file);
  }

  for (const file of unclaimed) {
    const origin = { file: file.name };
    const kind = kindOf(file.name);
    const fault = sizeFault(file, kind);
    const createdAt = new Date(file.modifiedMs || Date.now()).toISOString();
    const label = labelOfFile(file.name);
    if (!kind || fault) remarks.push({ ...origin, fault: fault ?? 'unsupported' });
    else plannedRecords.push({ origin, content: file, sourceId: null, sourceName: file.name, kind, label, createdAt });
  }
  return { plannedRecords, remarks };
}
