import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Video } from '@/device/video/Video';
import type { LabelledItem } from '@/feature/featureModule';
import { ItemActions } from '@/feature/ItemActions';
import { usePresent } from '@/lock/Locked';
import type { RecordingLog } from '@/storage/recordings';
import { TOOL_MODULES } from '@/tools/modules';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { Column, Footer, Header } from '@/ui/Screen';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { ItemFacts } from '../ItemFacts';
import { headingOf, type ListSection, toolOf } from '../sections';
import { Zoomable } from '../Zoomable';
import { checkSceneInput } from './checkSceneInput';
import { Pictures } from './Pictures';
import { PlaybackButtons } from './PlaybackButtons';
import { Replay } from './Replay';
import { cueOf, litSpans, replayStatesOf } from './replayStates';
import { RunSettings } from './RunSettings';
import { Scrubber } from './Scrubber';
import { useOpenVideo } from './useOpenVideo';
import { usePlayback } from './usePlayback';
import { useReplayState } from './useReplayState';

interface Props<T extends LabelledItem> {
  section: ListSection<T>;
  item: T & { fileUri: string };
  /** As far as it is known before the video has loaded. */
  durationS: number;
  log: RecordingLog | null;
  /** Further details, which are hidden while presenting. */
  children?: ReactNode;
}

/** A video, and beside it what the person was shown at each moment. It measures nothing. */
export function Player<T extends LabelledItem>({ section, item, durationS, log, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx } = useLayout();
  const { beside } = useSplit();
  const [presenting, setPresenting] = usePresent();
  const video = useOpenVideo(item.fileUri);
  const playback = usePlayback(video?.container ?? null, durationS);
  const replayStates = useMemo(() => replayStatesOf(log), [log]);
  const replayState = useReplayState(replayStates, playback.clock);

  const tool = log && toolOf(log);
  const feature = tool ? TOOL_MODULES[tool] : null;
  // Before the first run the layout and the settings are already that run's, so that nothing jumps when it begins.
  const logged = replayState.sceneInput ?? replayStates.find((later) => later.sceneInput)?.sceneInput ?? null;
  const sceneInput = useMemo(() => feature && checkSceneInput(feature, logged), [feature, logged]);

  const title = presenting ? section.describe(item) : headingOf(section, item);
  const facts = !presenting && (
    <>
      <ItemFacts section={section} item={item} />
      {children}
    </>
  );
  const actions = !presenting && <ItemActions opened section={section} item={item} />;
  if (playback.failed || video === null) {
    const cause = video?.container ? 'player.noPicture' : 'player.failed';
    return (
      <>
        <Header title={title} />
        <Column>
          <View style={styles.failed}>
            <Note caution text={t(video ? cause : 'player.missing')} />
            {facts}
            {actions}
          </View>
        </Column>
      </>
    );
  }

  const cue = cueOf(replayState);
  return (
    <>
      <Header title={title}>
        <Button
          kind={presenting ? 'outlined' : 'quiet'}
          glyph={Presentation}
          label={t(presenting ? 'lock.stopPresenting' : 'lock.present')}
          onPress={() => setPresenting(!presenting)}
          style={styles.present}
        />
      </Header>
      <SplitLayout
        picture={
          <Pictures
            shape={log && (logged?.geometry ?? { widthPx, heightPx })}
            cue={cue ? t(cue.key, { count: cue.count }) : ''}
            video={
              <Zoomable label={t('legacy.kind.video')}>
                {video && <Video uri={video.uri} {...playback.video} />}
              </Zoomable>
            }
            replay={
              sceneInput &&
              (feature?.stimulus || feature?.still) && (
                <Replay
                  feature={feature}
                  sceneInput={replayState.sceneInput && sceneInput}
                  replayState={replayState}
                  videoClock={playback.clock}
                />
              )
            }
          />
        }
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={beside ? styles.fill : styles.shrink}
          contentContainerStyle={styles.details}
        >
          {facts}
          {feature && sceneInput && <RunSettings feature={feature} sceneInput={sceneInput} />}
          {log && (
            <Text variant="caption" tone="muted">
              {t('player.approximate')}
            </Text>
          )}
          {actions}
        </ScrollView>
        <Footer>
          <View style={styles.transport}>
            <Scrubber playback={playback} lit={litSpans(replayStates, playback.durationS)} />
            <PlaybackButtons playback={playback} />
          </View>
        </Footer>
      </SplitLayout>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  details: { gap: 6, paddingHorizontal: MARGIN_PX, paddingVertical: 8 },
  failed: { gap: 8 },
  transport: { marginTop: -8, marginBottom: -6 },
  present: { flexShrink: 1, marginEnd: 4 },
});
