import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRowsSetAside } from '@/storage/asideRows';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';

import { expo } from '../../../app.json';

export function About(): ReactNode {
  const { t } = useTranslation();
  const [setAside, setSetAside] = useState(0);
  // A storage that cannot be listed has already been reported by the first read.
  useEffect(
    () =>
      void listRowsSetAside().then(
        (names) => setSetAside(names.length),
        () => {},
      ),
    [],
  );
  return (
    <View style={{ paddingTop: 12, gap: 4 }}>
      <Text>{t('settings.version', { version: expo.version })}</Text>
      <Text variant="caption" tone="muted">
        {t('settings.aboutText')}
      </Text>
      {setAside > 0 && <Note text={t('storage.setAside', { count: setAside })} />}
    </View>
  );
}
