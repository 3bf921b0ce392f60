import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelledItem } from '@/feature/featureModule';
import { Locked } from '@/lock/Locked';
import { useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';

import type { ListSection } from './sections';

interface Props<T extends LabelledItem> {
  section: ListSection<T>;
  Viewer: ComponentType<{ item: T }>;
}

function Opened<T extends LabelledItem>({ section, Viewer }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<{ id: string }>();
  const useItems = section.collection.use;
  const item = useItems(({ items }) => items?.find((candidate) => candidate.id === id));
  return (
    <Screen>
      {item ? (
        <Viewer key={id} item={item} />
      ) : (
        <>
          <Header title={t(section.title)} />
          <Column>
            <Note text={t('recordings.gone')} />
          </Column>
        </>
      )}
    </Screen>
  );
}

/** The route that shows the one item that was opened from a section's list. */
export function ItemScreen<T extends LabelledItem>(props: Props<T>): ReactNode {
  return (
    <Locked>
      <Opened {...props} />
    </Locked>
  );
}
