import { contentOf, type LegacyRecord } from '@/storage/legacy';

import { labelOfFile, type PlannedRecord } from './planImport';
import { baseName } from './readIndex';

/** What a stored record is to one that is being imported. */
interface Match {
  /**
   * - `same`: there is nothing to do.
   * - `corrected`: the same entry of an index, whose label or date has been changed.
   * - `undescribed`: the same file, stored without the details that come now.
   * - `other content`: the same entry with other bytes. An original is never replaced, so both are kept.
   */
  is: 'same' | 'corrected' | 'undescribed' | 'other content';
  record: LegacyRecord;
}

interface Matcher {
  match(content: string, planned: PlannedRecord): Match | null;
  /** Notes a record that this import has stored or changed. */
  add(record: LegacyRecord): void;
}

type Described = Pick<LegacyRecord, 'sourceId' | 'label' | 'createdAt'>;

const entryKey = ({ sourceId, label, createdAt }: Described) => JSON.stringify([sourceId, label, createdAt]);

/** A file that was found without its row has no name. Nor has one from format 1, unless its label tells it. */
function mayBeNamed({ sourceName, sourceId, label }: LegacyRecord, name: string | null): boolean {
  if (sourceName !== null) return name !== null && baseName(sourceName) === baseName(name);
  return sourceId !== null || label === null || (name !== null && label === labelOfFile(name));
}

function grouped<T>(groups: Map<string, T[]>, key: string): T[] {
  if (!groups.has(key)) groups.set(key, []);
  return groups.get(key)!;
}

/** The same bytes do not make the same record: two people's files may be alike. It takes the same name or id too. */
export function createMatcher(stored: LegacyRecord[], plannedRecords: PlannedRecord[]): Matcher {
  const byContent = new Map<string, LegacyRecord[]>();
  const byContentAndId = new Map<string, LegacyRecord[]>();
  const groupsOf = ({ id, sourceId }: LegacyRecord) => [
    grouped(byContentAndId, contentOf(id) + (sourceId ?? '')),
    grouped(byContent, contentOf(id)),
  ];
  const current = new Map<string, LegacyRecord>();
  function add(record: LegacyRecord) {
    const before = current.get(record.id);
    if (before) groupsOf(before).forEach((group) => group.splice(group.indexOf(before), 1));
    groupsOf(record).forEach((group) => group.push(record));
    current.set(record.id, record);
  }
  stored.forEach(add);
  const earlier = new Map(stored.map((record) => [record.kind + entryKey(record), record]));
  /** A record that one entry describes exactly is not another's to correct. */
  const described = new Set(plannedRecords.map(entryKey));

  function matchFile(content: string, { sourceName }: PlannedRecord): Match | null {
    const named = grouped(byContent, content).filter((record) => mayBeNamed(record, sourceName));
    const known = named.find(({ sourceId, label }) => sourceId !== null || label !== null);
    return known ? { is: 'same', record: known } : named[0] ? { is: 'undescribed', record: named[0] } : null;
  }

  function matchEntry(content: string, planned: PlannedRecord): Match | null {
    const sameId = grouped(byContentAndId, content + planned.sourceId);
    const candidates: [Match['is'], LegacyRecord | undefined][] = [
      ['same', sameId.find((record) => entryKey(record) === entryKey(planned))],
      ['corrected', sameId.find((record) => !described.has(entryKey(record)))],
      ['undescribed', grouped(byContentAndId, content).find((record) => mayBeNamed(record, planned.sourceName))],
      ['other content', earlier.get(planned.kind + entryKey(planned))],
    ];
    const [is, record] = candidates.find(([, found]) => found) ?? [];
    return is && record ? { is, record } : null;
  }

  return { add, match: (content, planned) => (planned.sourceId === null ? matchFile : matchEntry)(content, planned) };
}
