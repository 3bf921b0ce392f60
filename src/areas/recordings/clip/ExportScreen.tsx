import Share from 'lucide-react-native/icons/share';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClipFormat } from '@/device/video/clipTypes';
import { clipFormat } from '@/device/video/shareClip';
import type { Key } from '@/i18n/language';
import { formatNumber } from '@/i18n/numbers';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { ProgressBar } from '@/ui/ProgressBar';
import { Column, Footer, Header } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { ItemScreen } from '../ItemScreen';
import { INSTANT_S } from '../player/frames';
import { Panel } from '../player/Panel';
import { Pictures } from '../player/Pictures';
import { PlaybackButtons, RateChoice } from '../player/PlaybackButtons';
import { Scrubber } from '../player/Scrubber';
import { useViewing } from '../player/useViewing';
import { type RecordingProps, withLog } from '../player/withLog';
import { videoSection } from '../sections';
import { exportClip, exportStill, GIF_MAX_S } from './exports';
import { causeOf, type ExportJob, useExport } from './useExport';

const KINDS = ['clip', 'still', 'original'] as const;
const FORMAT_NAMES = { mp4: 'MP4', webm: 'WebM', gif: 'GIF' };

const JobContext = createContext<ExportJob | null>(null);

/** What this device writes, or why that cannot be found out. */
function useClipFormat(): { format?: ClipFormat; fault?: Key } {
  const [found, setFound] = useState({});
  useEffect(() => {
    clipFormat().then(
      (format) => setFound({ format }),
      (error: unknown) => setFound({ fault: causeOf(error) }),
    );
  }, []);
  return found;
}

function Exporter({ item, log }: RecordingProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const job = useContext(JobContext)!;
  const { format, fault } = useClipFormat();
  const [chosen, choose] = useState<(typeof KINDS)[number]>('clip');
  const [withLabel, setWithLabel] = useState(false);
  const [withDate, setWithDate] = useState(false);
  const [soundAsked, setSoundAsked] = useState(false);
  const { durationS, trim } = item;
  const viewing = useViewing(item.fileUri, log, { durationS, trim, muted: !soundAsked, takesOver: item.id });
  const { playback, failure, video } = viewing;
  const { span, rate } = playback;

  const kind = failure ? 'original' : chosen;
  const offersSound =
    kind === 'clip' && format !== 'gif' && rate === 1 && !item.muted && Boolean(video?.container?.hasSound);
  const lengthS = (span.toS - span.fromS) / rate;
  const seconds = formatNumber(lengthS, 1, 1);
  const tooLong = kind === 'clip' && format === 'gif' && Math.round(10 * lengthS) > 10 * GIF_MAX_S;
  const ready = kind === 'original' || (playback.size && lengthS > 0 && (kind === 'still' || (format && !tooLong)));

  function begin() {
    const request = { item, log, withLabel, withDate };
    job.run(async (report) => {
      if (kind === 'original') return videoSection.share(item, { withLabel });
      const frame = await playback.stopOnFrame();
      if (kind === 'still') return exportStill(request, frame.fromS + 2 * INSTANT_S, report);
      return exportClip({ ...request, format: format!, span, rate, withSound: offersSound && soundAsked }, report);
    });
  }

  const edit = <Button label={t('edit.name')} onPress={() => navigator.navigate('recordingEdit', { id: item.id })} />;
  const trouble = job.failure ?? (kind !== 'original' && fault);
  const options = (
    <>
      {trouble && <Note caution text={t(trouble)} />}
      {kind === 'original' && <Text variant="caption">{t('clip.originalText')}</Text>}
      {tooLong && (
        <Note caution text={t('clip.tooLong', { max: formatNumber(GIF_MAX_S), seconds })}>
          {edit}
        </Note>
      )}
      {!tooLong && kind !== 'original' && !item.crop && <Note text={t('clip.uncropped')}>{edit}</Note>}
      {kind === 'clip' && (
        <View style={styles.speed}>
          <Text variant="caption" style={styles.grow}>
            {format ? t('clip.length', { format: FORMAT_NAMES[format], seconds }) : ''}
          </Text>
          <View style={styles.grow}>
            <RateChoice hideLabel playback={playback} />
          </View>
        </View>
      )}
      <View>
        {offersSound && <Toggle label={t('clip.withSound')} value={soundAsked} onChange={setSoundAsked} />}
        {item.label !== null && <Toggle label={t('recordings.withLabel')} value={withLabel} onChange={setWithLabel} />}
        {kind !== 'original' && <Toggle label={t('clip.withDate')} value={withDate} onChange={setWithDate} />}
      </View>
      <Text variant="caption" tone="muted">
        {t('recordings.exportText')}
      </Text>
    </>
  );
  const busy = job.progress !== null;
  const action = (
    <Button kind="primary" glyph={Share} label={t('recordings.export')} disabled={!ready || busy} onPress={begin} />
  );

  const header = <Header title={t('recordings.export')} />;
  if (failure) {
    return (
      <>
        {header}
        <Column>{options}</Column>
        <Footer>{action}</Footer>
      </>
    );
  }
  const original = kind === 'original';
  const transport =
    busy && !original ? (
      <View style={styles.progress}>
        <ProgressBar label={t('clip.making')} progress={job.progress!} />
        <Button label={t('common.cancel')} onPress={job.cancel} />
      </View>
    ) : (
      <>
        <Scrubber viewing={viewing} />
        <PlaybackButtons playback={playback} action={action} />
      </>
    );
  return (
    <SplitLayout
      header={header}
      picture={<Pictures viewing={viewing} crop={original ? null : item.crop} videoOnly={original} />}
    >
      <Panel transport={transport}>
        <Choice
          hideLabel
          label={t('clip.what')}
          options={KINDS.map((value) => ({ value, label: t(`clip.${value}`) }))}
          value={kind}
          onChange={choose}
        />
        {options}
      </Panel>
    </SplitLayout>
  );
}

const Viewer = withLog(Exporter);

/** Exports a clip or a still of what was kept of a recording, or its untouched original. */
export function ExportScreen(): ReactNode {
  return (
    <JobContext value={useExport()}>
      <ItemScreen section={videoSection} Viewer={Viewer} />
    </JobContext>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  speed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, marginVertical: -6 },
  progress: { gap: 8, paddingTop: 20, paddingBottom: 10 },
});
