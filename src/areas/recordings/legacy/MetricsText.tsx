import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { files } from '@/device/files';
import { Direction } from '@/ui/Direction';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';

import { Loading } from '../Loading';
import { textBlocks } from './textBlocks';

/** An imported text, as it is. Nothing in it is read as a number. */
export function MetricsText({ fileUri }: { fileUri: string }): ReactNode {
  const { t } = useTranslation();
  const [read, setRead] = useState<{ blocks: string[]; garbled: boolean }>();
  useEffect(() => {
    void files
      .readText(fileUri)
      .catch(() => null)
      .then((text) => setRead({ blocks: textBlocks(text ?? ''), garbled: text === null || /[\0\uFFFD]/.test(text) }));
  }, [fileUri]);

  if (!read) return <Loading />;
  return (
    <>
      {read.garbled && (
        <View style={styles.margins}>
          <Note text={t('legacy.garbled')} />
        </View>
      )}
      <Direction ltr style={styles.fill}>
        <FlashList
          tabIndex={0}
          data={read.blocks}
          renderItem={({ item }) => (
            <Text selectable style={[styles.margins, styles.text]}>
              {item.replace(/\r?\n$/, '') || ' '}
            </Text>
          )}
        />
      </Direction>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: MARGIN_PX },
  text: { fontVariant: ['tabular-nums'] },
});
