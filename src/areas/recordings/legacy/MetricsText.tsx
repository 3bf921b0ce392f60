import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Slider } from '@/device/controls/Slider';
import { files } from '@/device/files/files';
import { formatNumber } from '@/i18n/numbers';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Loading } from '@/ui/Loading';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { MARGIN_PX, useColours } from '@/ui/theme';

import { columnsOf, textPages } from './textPages';

function Pager({
  page,
  count,
  onChange,
}: {
  page: number;
  count: number;
  onChange: (page: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { ink, edge } = useColours();
  const place = t('legacy.pageOf', { page: formatNumber(page), total: formatNumber(count) });
  return (
    <View style={styles.pager}>
      <IconButton
        repeats
        glyph={ChevronLeft}
        mirrors
        label={t('legacy.previousPage')}
        disabled={page === 1}
        onPress={() => onChange(page - 1)}
      />
      <View style={styles.fill}>
        <Slider
          label={t('player.position')}
          valueText={place}
          value={page}
          min={1}
          max={count}
          step={1}
          colour={ink}
          trackColour={edge}
          onChange={onChange}
        />
        <Text aria-hidden variant="caption" tone="muted" centred>
          {place}
        </Text>
      </View>
      <IconButton
        repeats
        glyph={ChevronRight}
        mirrors
        label={t('legacy.nextPage')}
        disabled={page === count}
        onPress={() => onChange(page + 1)}
      />
    </View>
  );
}

/** A tab is no width of its own on a phone, so each column of a table is a text, and none of them wraps. */
function Page({ text }: { text: string }): ReactNode {
  const columns = columnsOf(text).map((column, index) => (
    <Text key={index} selectable style={styles.text}>
      {column}
    </Text>
  ));
  if (columns.length === 1) return columns;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      {columns}
    </ScrollView>
  );
}

/** An imported text, as it is. Nothing in it is read as a number. */
export function MetricsText({ fileUri }: { fileUri: string }): ReactNode {
  const { t } = useTranslation();
  const [pages, setPages] = useState<string[]>();
  const [page, setPage] = useState(1);
  useEffect(() => {
    void files
      .readText(fileUri)
      .catch(() => null)
      .then((text) => setPages(textPages(text ?? '')));
  }, [fileUri]);

  if (!pages) return <Loading />;
  const text = pages.at(page - 1);
  return (
    <>
      <ScrollView key={page} tabIndex={0} style={styles.fill} contentContainerStyle={styles.page}>
        {(text === undefined || /[\0\uFFFD]/.test(text)) && <Note text={t('legacy.garbled')} />}
        <Direction ltr>
          <Page text={text ?? ''} />
        </Direction>
      </ScrollView>
      {pages.length > 1 && <Pager page={page} count={pages.length} onChange={setPage} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { paddingHorizontal: MARGIN_PX, paddingBottom: MARGIN_PX },
  text: { fontVariant: ['tabular-nums'] },
  table: { gap: 20 },
  pager: { flexDirection: 'row', gap: 8, paddingHorizontal: 4, paddingBottom: 4 },
});
