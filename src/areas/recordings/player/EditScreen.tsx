import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import type { Crop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import { type Edit, recordings } from '@/storage/recordings';
import { Button, IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Header } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { ItemScreen } from '../ItemScreen';
import { videoSection } from '../sections';
import { CropBox, CropButtons } from './CropBox';
import { CroppedVideo } from './CroppedVideo';
import { Panel } from './Panel';
import { PlaybackButtons } from './PlaybackButtons';
import { Scrubber } from './Scrubber';
import { useViewing } from './useViewing';
import { type RecordingProps, withLog } from './withLog';

/** Two eyes and their brows are about this many times as wide as high. */
const EYES_ASPECT = 2.8;

/** Where the eyes are in a face that fills the picture. Nothing is detected. */
function firstCrop({ widthPx, heightPx }: Size): Crop {
  const acrossPx = 0.75 * Math.min(widthPx, heightPx);
  const [width, height] = [acrossPx / widthPx, acrossPx / EYES_ASPECT / heightPx];
  return { x: (1 - width) / 2, y: 0.42 - height / 2, width, height };
}

/** Each change is stored as it is made, so that the lock may close at any moment. */
function Editor({ item, log }: RecordingProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [changes, setChanges] = useState<Partial<Edit>>({});
  const [lastCrop, setLastCrop] = useState<Crop | null>(null);
  const [failed, setFailed] = useState(false);
  const { crop, trim, muted } = { ...item, ...changes };
  const viewing = useViewing(item.fileUri, log, { durationS: item.durationS, muted, takesOver: item.id });
  const { playback, failure, video } = viewing;
  const { size, span } = playback;
  const kept = trim ?? span;

  function change(patch: Partial<Edit>) {
    const all = { ...changes, ...patch };
    setChanges(all);
    recordings.update(item.id, all).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }
  function setCropping(on: boolean) {
    setLastCrop(crop);
    change({ crop: on && size ? (lastCrop ?? firstCrop(size)) : null });
  }
  async function startHere() {
    const { fromS } = await playback.stopOnFrame();
    if (fromS < span.toS) change({ trim: { fromS, toS: fromS < kept.toS ? kept.toS : span.toS } });
  }
  async function endHere() {
    const { toS } = await playback.stopOnFrame();
    if (toS > 0) change({ trim: { fromS: kept.fromS < toS ? kept.fromS : 0, toS } });
  }

  const header = <Header title={t('edit.name')} />;
  if (failure) {
    return (
      <>
        {header}
        <Column>
          <Note caution text={t(failure)} />
        </Column>
      </>
    );
  }
  const done = <Button kind="primary" label={t('common.done')} onPress={navigator.goBack} />;
  return (
    <SplitLayout
      header={header}
      picture={
        <View style={styles.picture}>
          <CroppedVideo viewing={viewing} crop={null} />
          {crop && size && <CropBox crop={crop} shape={size} onChange={(next) => change({ crop: next })} />}
        </View>
      }
    >
      <Panel
        transport={
          <>
            <Scrubber viewing={viewing} kept={trim} />
            <PlaybackButtons playback={playback} action={done} />
          </>
        }
      >
        {failed && (
          <Note caution text={t('storage.writeFailed')}>
            <Button label={t('common.retry')} onPress={() => change({})} />
          </Note>
        )}
        <View>
          <Toggle label={t('edit.crop')} value={crop !== null} onChange={setCropping} />
          {crop && <CropButtons crop={crop} onChange={(next) => change({ crop: next })} />}
        </View>
        <Direction ltr style={styles.trim}>
          <Button label={t('edit.startHere')} onPress={() => void startHere()} style={styles.end} />
          <Button label={t('edit.endHere')} onPress={() => void endHere()} style={styles.end} />
          <IconButton
            glyph={RotateCcw}
            label={t('edit.whole')}
            disabled={!trim}
            onPress={() => change({ trim: null })}
          />
        </Direction>
        <Text variant="caption" tone="muted" aria-live="polite">
          {trim
            ? t('edit.kept', { from: formatNumber(trim.fromS, 2, 2), to: formatNumber(trim.toS, 2, 2) })
            : t('edit.original')}
        </Text>
        {video?.container?.hasSound !== false && (
          <Toggle label={t('edit.mute')} value={muted} onChange={(on) => change({ muted: on })} />
        )}
      </Panel>
    </SplitLayout>
  );
}

const Viewer = withLog(Editor, { whole: true });

export function EditScreen(): ReactNode {
  return <ItemScreen section={videoSection} Viewer={Viewer} />;
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  trim: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  end: { flexGrow: 1, paddingHorizontal: 8 },
});
