import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Locked } from '@/lock/Locked';
import { lessons } from '@/storage/lessons';
import { Choice } from '@/ui/Choice';
import { useNavigator, useParams } from '@/ui/navigation';
import { Header, Screen } from '@/ui/Screen';
import { COLUMN } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { SECTIONS } from '../sections';
import { ItemList } from './ItemList';

function Lists(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { landscape, heightPx } = useLayout();
  // In the route, so that it outlasts the lock closing.
  const params = useParams<'recordings'>();
  const section = SECTIONS.find(({ id }) => id === (params.compare ?? params.section)) ?? SECTIONS[0];

  useEffect(() => {
    // The others are needed for the space used and the count since the last backup, but must not hold up this list.
    const unread = [
      ...SECTIONS.filter((other) => other !== section),
      { collection: lessons, load: lessons.load },
    ].filter(({ collection }) => collection.use.getState().items === null);
    void section.load().then(() => unread.forEach((other) => other.load()));
  }, [section]);

  const tabs = (
    <Choice
      hideLabel
      label={t('recordings.show')}
      options={SECTIONS.map(({ id, title }) => ({ value: id, label: t(title) }))}
      value={section.id}
      onChange={(id) => navigator.replaceParams({ section: id })}
    />
  );
  const inHeader = landscape && heightPx < 500;
  return (
    <Screen>
      <Header title={t('recordings.name')}>{inHeader && <View style={styles.besideTitle}>{tabs}</View>}</Header>
      {!inHeader && <View style={styles.tabs}>{tabs}</View>}
      <ItemList key={section.id} section={section} startPicking={params.compare === section.id} />
    </Screen>
  );
}

export function RecordingsScreen(): ReactNode {
  return (
    <Locked>
      <Lists />
    </Locked>
  );
}

const styles = StyleSheet.create({
  tabs: COLUMN,
  besideTitle: { flex: 2, marginEnd: 12 },
});
