import { create } from 'zustand';

import { picker } from '@/device/files/picker';
import type { PickedFile } from '@/device/files/pickerTypes';
import { contentOf, legacy, type LegacyRecord, newLegacyPlace, withLegacy } from '@/storage/legacy';

import { type PlannedRecord, planImport, type Remark } from './planImport';

export interface Report {
  added: number;
  /** Those that were there already. */
  known: number;
  remarks: Remark[];
  /** Storage failed, and the rest was not tried. */
  stopped: boolean;
}

/** Outside any screen, since the lock closes behind Android's picker and the import carries on. */
export const useImport = create<{ progress: { done: number; total: number } | null; report: Report | null }>(() => ({
  progress: null,
  report: null,
}));

const PROGRESS_EVERY_MS = 100;
const PAYLOADS_AT_ONCE = 50;

/** Tells which records are stored already. Two of an index may hold the same bytes, and are still two. */
function createRegister(records: LegacyRecord[]) {
  const contents = new Set<string>();
  const indexed = new Set<string>();
  const bare = new Map<string, LegacyRecord>();
  const keyOf = (content: string, { sourceId, label }: PlannedRecord | LegacyRecord) =>
    JSON.stringify([content, sourceId, label]);
  function add(record: LegacyRecord) {
    const content = contentOf(record.id);
    contents.add(content);
    if (record.sourceId === null) return void bare.set(content, record);
    indexed.add(keyOf(content, record));
    if (bare.get(content)?.id === record.id) bare.delete(content);
  }
  records.forEach(add);
  return {
    add,
    has: (content: string, planned: PlannedRecord) =>
      planned.sourceId === null ? contents.has(content) : indexed.has(keyOf(content, planned)),
    /** The same file, imported without its index. It takes the index's details, and is not stored twice. */
    bareCopy: (content: string) => bare.get(content),
  };
}

/** A picked file goes alone, since two entries may share it. Payloads are many and small, and go together. */
function inBatches(plannedRecords: PlannedRecord[]): PlannedRecord[][] {
  const batches: PlannedRecord[][] = [];
  for (const planned of plannedRecords) {
    const last = batches.at(-1) ?? [];
    const joins = [last[0], planned].every((each) => typeof each?.content === 'string');
    if (joins && last.length < PAYLOADS_AT_ONCE) last.push(planned);
    else batches.push([planned]);
  }
  return batches;
}

async function store(plannedRecords: PlannedRecord[], records: LegacyRecord[], report: Report): Promise<void> {
  const register = createRegister(records);
  async function storeOne(planned: PlannedRecord) {
    const { origin, content, ...details } = planned;
    const file = typeof content === 'string' ? await picker.fromText('payload.txt', content) : content;
    const digest = await file.digest().catch(() => null);
    if (digest === null) {
      report.remarks.push({ ...origin, fault: 'unreadable' });
    } else if (register.has(contentOf(digest), planned)) {
      report.known++;
    } else {
      const copy = register.bareCopy(contentOf(digest));
      const record = {
        ...(copy ?? newLegacyPlace(digest, file.name)),
        ...details,
        sourceName: null,
        sizeBytes: file.sizeBytes,
      };
      // Before it is written, so that a twin in the same batch sees it. A failure ends the import.
      register.add(record);
      await (copy
        ? legacy.update(record.id, record)
        : legacy.add(record, [{ name: record.fileUri, put: file.keepAs }]));
      report.added++;
    }
  }

  let [done, shownMs] = [0, -Infinity];
  for (const batch of inBatches(plannedRecords)) {
    if (performance.now() - shownMs > PROGRESS_EVERY_MS) {
      shownMs = performance.now();
      useImport.setState({ progress: { done, total: plannedRecords.length } });
    }
    for (const result of await Promise.allSettled(batch.map(storeOne))) {
      if (result.status === 'rejected') throw result.reason;
    }
    done += batch.length;
  }
}

/** Never rejects. After a failure or a crash, importing the same files again finishes the work. */
async function importFiles(picked: PickedFile[]): Promise<Report> {
  const { plannedRecords, remarks } = await planImport(picked);
  const report: Report = { added: 0, known: 0, remarks, stopped: false };
  await withLegacy((records) => store(plannedRecords, records, report)).catch(() => (report.stopped = true));
  return report;
}

let busy = false;

export async function pickAndImport(): Promise<void> {
  if (busy) return;
  busy = true;
  let report: Report | null = null;
  try {
    const picked = await picker.pick();
    if (picked.length > 0) {
      useImport.setState({ progress: { done: 0, total: picked.length }, report: null });
      report = await importFiles(picked);
    }
    picker.discard();
  } catch {
    report = { added: 0, known: 0, remarks: [], ...report, stopped: true };
  }
  useImport.setState({ progress: null, report });
  busy = false;
}
