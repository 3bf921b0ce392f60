import type { ReactNode } from 'react';

import type { LabelledItem } from '@/feature/featureModule';
import { Text } from '@/ui/Text';

import { factsOf, headingOf, type ListSection, titleOf } from './sections';

/** An opened item's date, kind and size, and its label if the heading had no room for it. */
export function ItemFacts<T extends LabelledItem>({ section, item }: { section: ListSection<T>; item: T }): ReactNode {
  const title = titleOf(section, item);
  const cut = title !== headingOf(section, item);
  return (
    <Text variant="caption" tone="muted">
      {[...(cut ? [title] : []), ...factsOf(section, item)].join(' · ')}
    </Text>
  );
}
