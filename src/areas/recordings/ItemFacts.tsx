import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { LabelledItem } from '@/feature/featureModule';
import { Text } from '@/ui/Text';

import { factsOf, fullTitleOf, headingOf, type ListSection } from './sections';

const LABEL_MAX_HEIGHT_PX = 64;

/** An opened item's date, kind and size, and its label if the heading had no room for it. */
export function ItemFacts<T extends LabelledItem>({ section, item }: { section: ListSection<T>; item: T }): ReactNode {
  const title = fullTitleOf(section, item);
  const cut = title !== headingOf(section, item);
  return (
    <>
      {cut && (
        <ScrollView tabIndex={0} style={{ maxHeight: LABEL_MAX_HEIGHT_PX }}>
          <Text variant="caption">{title}</Text>
        </ScrollView>
      )}
      <Text variant="caption" tone="muted">
        {factsOf(section, item).join(' · ')}
      </Text>
    </>
  );
}
