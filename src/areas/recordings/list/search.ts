import type { LabelledItem } from '@/feature/featureModule';

import type { ListSection } from '../sections';

/** Case, accents, full-width forms and spacing make no difference to a search. */
const folded = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f]|\s/g, '')
    .toLowerCase();

/** The items whose label or kind holds the query, and that were made with `tool`, if one is given. */
export function search(
  section: ListSection,
  items: LabelledItem[],
  query: string,
  tool: string | null,
): LabelledItem[] {
  const wanted = folded(query);
  const holds = (text: string | null) => text !== null && folded(text).includes(wanted);
  return items.filter(
    (item) =>
      (!tool || section.toolOf?.(item) === tool) && (!wanted || holds(item.label) || holds(section.describe(item))),
  );
}
