import type { ReactNode } from 'react';

import type { LabelledItem } from '@/stimulus/kit';
import { Text } from '@/ui/Text';

import { factsOf, type ListSection } from './sections';

/** An opened item's date, kind and size, in one line. */
export function ItemFacts<T extends LabelledItem>({ section, item }: { section: ListSection<T>; item: T }): ReactNode {
  return (
    <Text variant="caption" tone="muted">
      {factsOf(section, item).join(' · ')}
    </Text>
  );
}
