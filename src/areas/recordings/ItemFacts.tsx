import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelledItem } from '@/stimulus/kit';
import { useNavigator } from '@/ui/navigation';
import { Text } from '@/ui/Text';

import { ItemActions } from './ItemActions';
import { factsOf, type ListSection } from './sections';

/** What an opened item is, and what can be done with it. */
export function ItemFacts<T extends LabelledItem>({ section, item }: { section: ListSection<T>; item: T }): ReactNode {
  const navigator = useNavigator();
  return (
    <View style={{ gap: 8 }}>
      <Text variant="caption" tone="muted">
        {factsOf(section, item).join(' · ')}
      </Text>
      <ItemActions section={section} item={item} onDeleted={navigator.goBack} />
    </View>
  );
}
