import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelledItem } from '@/feature/featureModule';
import { Locked } from '@/lock/Locked';
import { Loading } from '@/ui/Loading';
import { type ItemRoute, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';

import type { ListSection } from './sections';

interface Props<T extends LabelledItem> {
  section: ListSection<T>;
  Viewer: ComponentType<{ item: T }>;
}

function Opened<T extends LabelledItem>({ section, Viewer }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<ItemRoute>();
  const useItems = section.collection.use;
  const item = useItems(({ items }) => items?.find((candidate) => candidate.id === id));
  // A reload opens this page before its list.
  const unread = useItems(({ items }) => items === null);
  useEffect(() => void (unread && section.load()), [unread, section]);
  const loading = useItems(({ partial }) => partial) || unread;
  return (
    <Screen>
      {item ? (
        <Viewer key={id} item={item} />
      ) : (
        <>
          <Header title={t(section.title)} />
          {loading ? (
            <Loading />
          ) : (
            <Column>
              <Note text={t('recordings.gone')} />
            </Column>
          )}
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
