import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { ItemActions } from '@/feature/ItemActions';
import { Locked } from '@/lock/Locked';
import { type ChartRow, charts, readStrokes } from '@/storage/charts';
import { Button, IconButton } from '@/ui/Button';
import { ExportDialog } from '@/ui/ExportDialog';
import { Loading } from '@/ui/Loading';
import { useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';

import type { Stroke } from '../chart/strokes';
import { shareCharts } from '../export/picture';
import { PrintDialog } from '../export/PrintDialog';
import { lookOf } from '../preset';
import type { AmslerChart } from './charts';
import { ChartViewer } from './ChartViewer';
import { storedItems } from './storedCharts';

/** Whichever was picked first: the left eye on the left, as the person sees them, and of one eye the older. */
const inOrder = (a: ChartRow, b: ChartRow) =>
  a.eye.localeCompare(b.eye) || Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** The charts with their strokes. Their rows follow a rename or a deletion, here or in another tab. */
function useCharts(ids: string[]): [AmslerChart[] | 'loading' | 'failed', retry: () => void] {
  const rows = charts.use(useShallow(({ items }) => ids.map((id) => items?.find((row) => row.id === id))));
  const [strokes, setStrokes] = useState<Stroke[][] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (strokes !== 'loading') return;
    const isListed = (id: string) => charts.use.getState().items?.some((row) => row.id === id);
    const listed = ids.every(isListed) || charts.load();
    Promise.all([Promise.all(ids.map(readStrokes)), listed]).then(
      ([read]) => setStrokes(read),
      () => setStrokes('failed'),
    );
  }, [ids, strokes]);

  const retry = () => setStrokes('loading');
  if (typeof strokes === 'string') return [strokes, retry];
  const found = rows.flatMap((row, index) => (row ? { ...row, strokes: strokes[index] } : []));
  return [found.length === ids.length ? found.sort(inOrder) : 'failed', retry];
}

function Saved({ ids }: { ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const [state, retry] = useCharts(ids);
  const [dialog, setDialog] = useState<'export' | 'print' | null>(null);
  const close = () => setDialog(null);

  const single = ids.length === 1;
  const title = t(single ? 'amsler.chart' : 'recordings.compare');
  if (typeof state === 'string') {
    return (
      <Screen>
        <Header title={title} />
        {state === 'loading' ? (
          <Loading />
        ) : (
          <Column>
            <Note caution text={t('amsler.unreadable')}>
              <Button label={t('common.retry')} onPress={retry} />
            </Note>
          </Column>
        )}
      </Screen>
    );
  }

  const [chart] = state;
  return (
    <Screen>
      <Header title={title}>
        {single ? (
          <IconButton glyph={Printer} label={t('amsler.print.action')} onPress={() => setDialog('print')} />
        ) : (
          <IconButton glyph={Share} label={t('recordings.export')} onPress={() => setDialog('export')} />
        )}
      </Header>
      <ChartViewer charts={state}>{single && <ItemActions opened section={storedItems} item={chart} />}</ChartViewer>
      {dialog === 'export' && (
        <ExportDialog
          hasLabel={state.some(({ label }) => label !== null)}
          onExport={(withLabel) => shareCharts(state, withLabel)}
          onClose={close}
        />
      )}
      {dialog === 'print' && <PrintDialog blank={lookOf(chart)} drawn={chart} onClose={close} />}
    </Screen>
  );
}

/** One saved chart, given `{ id }`, or two, given `{ ids }`. */
export function SavedScreen(): ReactNode {
  const params = useParams<'amslerChart' | 'amslerCompare'>();
  const [ids] = useState('ids' in params ? params.ids : [params.id]);
  return (
    <Locked>
      <Saved ids={ids} />
    </Locked>
  );
}
