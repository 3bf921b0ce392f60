import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { FrameReader } from '@/device/video/framesTypes';
import { type Crop, fitted, sizeOfCrop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import type { Position } from '@/tools/gaze/positions';
import { Button, IconButton } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Loading } from '@/ui/Loading';
import { Note } from '@/ui/Note';
import { Column, Footer, Header } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { TOUCH_PX } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { ItemScreen } from '../ItemScreen';
import { CropButtons } from '../player/CropBox';
import { type RecordingProps, withLog } from '../player/withLog';
import { videoSection } from '../sections';
import { ExportSheetDialog } from './ExportSheetDialog';
import { FramePlace, FrameTime } from './FrameEditor';
import { GAP_PX, Grid } from './Grid';
import { dwellsOf, dwellsWithin, middleBand, proposeSheet } from './proposal';
import { sharedCrop, withCrop } from './sheet';
import { useReader, useStills } from './useFrames';
import { useSheet } from './useSheet';

/** A picture while one of them is being adjusted. */
const SMALL_CELL = { widthPx: 2 * TOUCH_PX - 8, heightPx: TOUCH_PX };
const SIDE_LABELS_PX = 30;

const thirdOf = ({ widthPx, heightPx }: Size, abovePx: number): Size => ({
  widthPx: widthPx / 3 - 2 * GAP_PX,
  heightPx: (heightPx - abovePx) / 3 - 2 * GAP_PX,
});

/** The nine pictures, or one of them whole while it is adjusted. */
function OpenSheet({ item, log, reader }: RecordingProps & { reader: FrameReader }): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const [room, onLayout] = useMeasured();
  const [chosen, choose] = useState<Position>();
  const [together, setTogether] = useState(true);
  const [asking, ask] = useState<'export' | 'print' | 'reset' | null>(null);

  const { durationS, trim } = item;
  const dwells = useMemo(() => dwellsOf(log, durationS), [log, durationS]);
  const firstCrop = useMemo(() => item.crop ?? middleBand(reader.size), [item.crop, reader]);
  const { adjusted, failed, keep } = useSheet(item);
  const sheet = useMemo(
    () => adjusted ?? proposeSheet(dwellsWithin(dwells, trim), firstCrop),
    [adjusted, dwells, trim, firstCrop],
  );
  const untrimmed = proposeSheet(dwells, firstCrop);
  const cutShort = !adjusted && Object.keys(sheet).length < Object.keys(untrimmed).length;
  const { stills, failed: unreadable } = useStills(reader, sheet);
  const shared = sharedCrop(sheet) ?? firstCrop;
  const shape = sizeOfCrop(shared, reader.size);
  const empty = Object.keys(sheet).length === 0;

  const frame = chosen && sheet[chosen.name];
  const setTime = (atS: number) => keep({ ...sheet, [chosen!.name]: { atS, crop: frame?.crop ?? shared } });
  const setCrop = (crop: Crop) => keep(withCrop(sheet, chosen!.name, crop, together));
  const grid = (cell: Size) => <Grid {...{ sheet, stills, chosen }} cell={fitted(shape, cell)} onChoose={choose} />;

  const header = (
    <Header title={t(chosen ? `model.position.${chosen.name}` : 'sheet.name')}>
      {adjusted && <IconButton glyph={RotateCcw} label={t('sheet.reset')} onPress={() => ask('reset')} />}
    </Header>
  );
  const picture = frame ? (
    <FramePlace
      key={chosen.name}
      still={stills[chosen.name]}
      shape={reader.size}
      crop={frame.crop}
      onChange={setCrop}
    />
  ) : (
    <View style={styles.fill} onLayout={onLayout}>
      <ScrollView contentContainerStyle={styles.middle}>
        {chosen ? <Text centred>{t('sheet.pick')}</Text> : room && grid(thirdOf(room, SIDE_LABELS_PX * textScale))}
      </ScrollView>
    </View>
  );

  return (
    <>
      <SplitLayout header={header} picture={picture}>
        <Column>
          {unreadable && <Note caution text={t('clip.unreadable')} />}
          {failed && (
            <Note caution text={t('storage.writeFailed')}>
              <Button label={t('common.retry')} onPress={() => keep(adjusted)} />
            </Note>
          )}
          {chosen ? (
            <>
              <FrameTime atS={frame?.atS ?? trim?.fromS ?? 0} {...{ durationS, dwells }} onChange={setTime} />
              <View style={styles.small}>{grid(SMALL_CELL)}</View>
              <Toggle label={t('sheet.together')} value={together} onChange={setTogether} />
              {frame && <CropButtons crop={frame.crop} onChange={setCrop} />}
            </>
          ) : (
            <View style={styles.words}>
              {cutShort ? (
                <Note text={t('sheet.trimmed')}>
                  <Button label={t('sheet.useWhole')} onPress={() => keep(untrimmed)} />
                </Note>
              ) : (
                <Text>{t('sheet.hint')}</Text>
              )}
              <Text variant="caption" tone="muted">
                {t('sheet.caption')}
              </Text>
            </View>
          )}
        </Column>
        <Footer>
          {chosen ? (
            <Button kind="primary" label={t('common.done')} onPress={() => choose(undefined)} />
          ) : (
            <ButtonRow>
              <Button
                glyph={Printer}
                label={t('amsler.print.action')}
                disabled={empty}
                onPress={() => ask('print')}
                style={GROWING}
              />
              <Button
                kind="primary"
                glyph={Share}
                label={t('recordings.export')}
                disabled={empty}
                onPress={() => ask('export')}
                style={GROWING}
              />
            </ButtonRow>
          )}
        </Footer>
      </SplitLayout>
      {asking === 'reset' ? (
        <ConfirmDialog
          title={t('sheet.reset')}
          confirm={t('lessons.discard')}
          onConfirm={() => keep(null)}
          onClose={() => ask(null)}
        />
      ) : (
        asking && <ExportSheetDialog way={asking} {...{ item, sheet, reader }} onClose={() => ask(null)} />
      )}
    </>
  );
}

function SheetOf({ item, log }: RecordingProps): ReactNode {
  const { t } = useTranslation();
  const reader = useReader(item.fileUri);
  if (typeof reader === 'object') return <OpenSheet {...{ item, log, reader }} />;
  return (
    <>
      <Header title={t('sheet.name')} />
      {typeof reader === 'string' ? (
        <Column>
          <Note caution text={t(reader)} />
        </Column>
      ) : (
        <Loading />
      )}
    </>
  );
}

const Viewer = withLog(SheetOf, { whole: true });

/** A recording's nine-gaze sheet. */
export function SheetScreen(): ReactNode {
  return <ItemScreen section={videoSection} Viewer={Viewer} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  small: { paddingTop: 8 },
  words: { gap: 6, paddingTop: 8 },
});
