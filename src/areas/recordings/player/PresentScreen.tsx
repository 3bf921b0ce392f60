import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Locked } from '@/lock/Locked';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { legacy } from '@/storage/legacy';
import { type Edit, type Recording, type RecordingLog, recordings, UNEDITED } from '@/storage/recordings';
import { Button, IconButton } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Pressable } from '@/ui/Pressable';
import { COLUMN, MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { videoSection } from '../sections';
import { Pictures } from './Pictures';
import { PlaybackButtons } from './PlaybackButtons';
import { Scrubber } from './Scrubber';
import { useRecordingLog } from './useRecordingLog';
import { useViewing } from './useViewing';

/** Words are of their usual size on a screen this high, and grow with it. */
const USUAL_HEIGHT_PX = 560;

function Notice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const exit = useStageExit();
  return (
    <View style={styles.notice}>
      <Note caution text={text}>
        <Button label={t('lock.stopPresenting')} onPress={exit} />
      </Note>
    </View>
  );
}

/** It is given nothing that says whose video it is. The controls keep their room, so the picture never moves. */
function Show(props: { fileUri: string; durationS: number; log: RecordingLog | null } & Edit): ReactNode {
  const { fileUri, durationS, log, crop, trim, muted } = props;
  const { t } = useTranslation();
  const exit = useStageExit();
  const { widthPx, heightPx } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const viewing = useViewing(fileUri, log, { durationS, trim, muted });
  const { playback, failure } = viewing;
  if (failure) return <Notice text={t(failure)} />;
  const zoom = Math.max(1, Math.min(widthPx, heightPx) / USUAL_HEIGHT_PX);
  return (
    <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }]}>
      <Pictures viewing={viewing} crop={crop} zoom={zoom} />
      <View testID="present-controls" style={[styles.controls, playback.playing && styles.faded]}>
        <View style={styles.timeline}>
          <IconButton kind="outlined" glyph={X} label={t('lock.stopPresenting')} onPress={exit} />
          <View style={styles.fill}>
            <Scrubber viewing={viewing} />
          </View>
        </View>
        <View style={styles.buttons}>
          <PlaybackButtons playback={playback} />
        </View>
      </View>
      {/* A touch anywhere pauses. A keyboard or a screen reader has the button, which is only faded. */}
      {playback.playing && (
        <Pressable aria-hidden tabIndex={-1} onPress={playback.toggle} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function ShowRecording({ item: { id, fileUri, durationS, crop, trim, muted } }: { item: Recording }): ReactNode {
  const log = useRecordingLog(id);
  return log !== undefined && <Show key={JSON.stringify(trim)} {...{ fileUri, durationS, log, crop, trim, muted }} />;
}

function Opened(): ReactNode {
  const { t } = useTranslation();
  const { section, id } = useParams<'recordingStage'>();
  const isOwn = section === videoSection.id;
  const recording = recordings.use(({ items }) => (isOwn ? items?.find((item) => item.id === id) : undefined));
  const record = legacy.use(({ items }) => (isOwn ? undefined : items?.find((item) => item.id === id)));
  return (
    <StageFrame>
      {recording && <ShowRecording item={recording} />}
      {record && <Show fileUri={record.fileUri} durationS={0} log={null} {...UNEDITED} />}
      {!recording && !record && <Notice text={t('recordings.gone')} />}
    </StageFrame>
  );
}

/** Only the cropped, trimmed picture and its stimulus, full screen. */
export function PresentScreen(): ReactNode {
  return (
    <Locked projected>
      <Opened />
    </Locked>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { ...COLUMN, flex: 1, justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: MARGIN_PX,
    paddingBottom: 4,
  },
  faded: { opacity: 0 },
  timeline: { flexGrow: 100, flexBasis: 260, flexDirection: 'row', alignItems: 'center', gap: 8 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
