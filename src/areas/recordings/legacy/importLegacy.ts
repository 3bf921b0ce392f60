import { create } from 'zustand';

import { type ByteProgress, countBytes, totalBytesOf } from '@/device/files/bytes';
import { picker } from '@/device/files/picker';
import type { PickedFile } from '@/device/files/pickerTypes';
import { storeInBatches } from '@/storage/batches';
import { contentOf, legacy, type LegacyRecord, newLegacyPlace, withLegacy } from '@/storage/legacy';

import { createMatcher } from './matchRecords';
import { planImport, type PlannedRecord, type Remark } from './planImport';

export interface Report {
  added: number;
  /** Those that were there already. */
  known: number;
  remarks: Remark[];
  /** Storage failed, and the rest was not tried. */
  stopped: boolean;
}

/** Outside any screen, since the lock closes behind Android's picker and the import carries on. */
export const useImport = create<{ progress: ByteProgress | null; report: Report | null }>(() => ({
  progress: null,
  report: null,
}));

const sizeOf = ({ content }: PlannedRecord) => (typeof content === 'string' ? content.length : content.sizeBytes);

async function store(plannedRecords: PlannedRecord[], records: LegacyRecord[], report: Report): Promise<void> {
  const matcher = createMatcher(records, plannedRecords);
  const totalBytes = plannedRecords.reduce((sum, planned) => sum + sizeOf(planned), 0);
  const advance = countBytes(totalBytes, (progress) => useImport.setState({ progress }));

  async function storeOne(planned: PlannedRecord) {
    const { origin, content, ...details } = planned;
    const remark = (fault: Remark['fault'], value?: string) => report.remarks.push({ ...origin, fault, value });
    const file = typeof content === 'string' ? await picker.fromText('payload.txt', content) : content;
    let readBytes = 0;
    const onRead = (bytes: number) => {
      readBytes += bytes;
      advance(bytes);
    };
    const digest = await file.digest(onRead).catch(() => null);
    advance(sizeOf(planned) - readBytes);
    if (digest === null) return remark('unreadable');

    const match = matcher.match(contentOf(digest), planned);
    if (match?.is === 'same') {
      report.known++;
      if (!origin.entry) remark('known', match.record.label ?? file.name);
      return;
    }
    const kept = match?.is === 'other content' ? undefined : match?.record;
    const record = { ...(kept ?? newLegacyPlace(digest, file.name)), ...details, sizeBytes: file.sizeBytes };
    // Before it is written, so that a twin in the same batch sees it. A failure ends the import.
    matcher.add(record);
    await (kept ? legacy.update(record.id, record) : legacy.add(record, [{ name: record.fileUri, put: file.keepAs }]));
    report[match?.is === 'corrected' ? 'known' : 'added']++;
    if (match?.is === 'corrected') remark('relabelled', match.record.label ?? planned.sourceId!);
    if (match?.is === 'other content') remark('bothKept', match.record.label ?? planned.sourceId!);
  }

  // A file that two entries share goes alone, since the second takes its copy from the first.
  const users = new Map<PlannedRecord['content'], number>();
  for (const { content } of plannedRecords) users.set(content, (users.get(content) ?? 0) + 1);
  const isShared = ({ content }: PlannedRecord) => typeof content !== 'string' && users.get(content)! > 1;
  await storeInBatches(plannedRecords, (planned) => (isShared(planned) ? Infinity : sizeOf(planned)), storeOne);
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
  const discardCopies = picker.keepCopies();
  try {
    const picked = await picker.pick({ multiple: true });
    if (picked.length > 0) {
      const totalBytes = totalBytesOf(picked);
      useImport.setState({ progress: { doneBytes: 0, totalBytes }, report: null });
      report = await importFiles(picked);
    }
  } catch {
    report = { added: 0, known: 0, remarks: [], ...report, stopped: true };
  }
  discardCopies();
  useImport.setState({ progress: null, report });
  busy = false;
}
