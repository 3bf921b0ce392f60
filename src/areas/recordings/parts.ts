// An examination for which the camera had to change is several recordings, which are kept together.
import { type Recording, recordings } from '@/storage/recordings';
import type { Details } from '@/ui/DetailsDialog';

/** A search asks about every item, so each state of the list is sorted out once. */
const examinations = new WeakMap<Recording[], Map<string, Recording[]>>();

function examinationsIn(items: Recording[]): Map<string, Recording[]> {
  if (!examinations.has(items)) {
    const byId = new Map<string, Recording[]>();
    for (const item of items.filter((each) => each.examinationId).sort((a, b) => (a.id < b.id ? -1 : 1))) {
      byId.set(item.examinationId!, [...(byId.get(item.examinationId!) ?? []), item]);
    }
    examinations.set(items, byId);
  }
  return examinations.get(items)!;
}

/** In the order in which they were made. Any other recording is its own only part. */
export function partsOf(item: Recording): Recording[] {
  const { items } = recordings.use.getState();
  return (items && item.examinationId && examinationsIn(items).get(item.examinationId)) || [item];
}

/** A change of date moves every part by as much. */
export async function renameParts(item: Recording, changed: Partial<Details>): Promise<void> {
  const movedMs = Date.parse(changed.createdAt ?? item.createdAt) - Date.parse(item.createdAt);
  for (const { id, createdAt } of partsOf(item)) {
    const date = changed.createdAt && { createdAt: new Date(Date.parse(createdAt) + movedMs).toISOString() };
    await recordings.update(id, { ...changed, ...date });
  }
}
