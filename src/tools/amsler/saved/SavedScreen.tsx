import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Locked } from '@/lock/Locked';
import { charts } from '@/storage/charts';
import { Button, IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { type Details, DetailsDialog } from '@/ui/DetailsDialog';
import { ExportDialog } from '@/ui/ExportDialog';
import { Loading } from '@/ui/Loading';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header, Screen } from '@/ui/Screen';

import { shareCharts } from '../export/picture';
import { PrintDialog } from '../export/PrintDialog';
import { lookOf } from '../preset';
import { type AmslerChart, readChart } from './charts';
import { ChartViewer } from './ChartViewer';

/** Oldest first, whichever was picked first. */
async function readCharts(ids: string[]): Promise<AmslerChart[]> {
  const read = await Promise.all(
    ids.map(async (id) => {
      const row = await charts.get(id);
      if (!row) throw new Error(`Chart ${id} has been deleted.`);
      return readChart(row);
    }),
  );
  return read.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

function Saved({ ids }: { ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [state, setState] = useState<AmslerChart[] | 'loading' | 'failed'>('loading');
  const [dialog, setDialog] = useState<'export' | 'print' | 'rename' | 'delete' | null>(null);
  const close = () => setDialog(null);
  useEffect(() => {
    if (state === 'loading') readCharts(ids).then(setState, () => setState('failed'));
  }, [ids, state]);

  const title = t(ids.length > 1 ? 'recordings.compare' : 'amsler.chart');
  if (typeof state === 'string') {
    return (
      <Screen>
        <Header title={title} />
        {state === 'loading' ? (
          <Loading />
        ) : (
          <Column>
            <Note caution text={t('amsler.unreadable')}>
              <Button label={t('common.retry')} onPress={() => setState('loading')} />
            </Note>
          </Column>
        )}
      </Screen>
    );
  }

  const [chart] = state;
  async function rename(_: Details, changed: Partial<Details>) {
    const row = await charts.update(chart.id, changed);
    setState(row ? [{ ...chart, ...row }] : 'failed');
  }
  return (
    <Screen>
      <Header title={title}>
        {state.length === 1 && (
          <>
            <IconButton glyph={Pencil} label={t('recordings.rename')} onPress={() => setDialog('rename')} />
            <IconButton glyph={Trash} label={t('common.delete')} onPress={() => setDialog('delete')} />
            <IconButton glyph={Printer} label={t('amsler.print.action')} onPress={() => setDialog('print')} />
          </>
        )}
        <IconButton glyph={Share} label={t('recordings.export')} onPress={() => setDialog('export')} />
      </Header>
      <ChartViewer charts={state} />
      {dialog === 'export' && (
        <ExportDialog
          hasLabel={state.some(({ label }) => label !== null)}
          onExport={(withLabel) => shareCharts(state, withLabel)}
          onClose={close}
        />
      )}
      {dialog === 'print' && <PrintDialog blank={lookOf(chart)} drawn={chart} onClose={close} />}
      {dialog === 'rename' && (
        <DetailsDialog title={t('recordings.rename')} initial={chart} onSave={rename} onClose={close} />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('recordings.deleteTitle', { name: chart.label ?? t(`amsler.eye.${chart.eye}`) })}
          text={t('recordings.deleteText')}
          confirm={t('common.delete')}
          onConfirm={() => charts.remove(chart.id).then(() => navigator.goBack())}
          onClose={close}
        />
      )}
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
