import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Crop, sizeOfCrop, UNCROPPED } from '@/optics/crop';
import { Direction } from '@/ui/Direction';
import { SideLabels } from '@/ui/SideLabels';
import { Text } from '@/ui/Text';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { Zoomable } from '../Zoomable';
import { CroppedVideo } from './CroppedVideo';
import { Replay } from './Replay';
import { isDrawn } from './replayRuns';
import { cueOf } from './replayStates';
import type { Viewing } from './useViewing';

/** A room this wide has the two side by side, however wide the crop. */
const WIDE_ROOM = 1.5;

interface Props {
  viewing: Viewing;
  crop: Crop | null;
  zoomable?: boolean;
  /** Leaves out the stimulus and the words. */
  videoOnly?: boolean;
  /** For a projector: how much to enlarge the words. The stimulus then lies on the bare page. */
  zoom?: number;
}

/** The video and the replay, side by side or one above the other, whichever leaves the video larger. */
export function Pictures({ viewing, crop, zoomable, videoOnly, zoom }: Props): ReactNode {
  const { t } = useTranslation();
  const screen = useLayout();
  const [room, onLayout] = useMeasured();
  const { playback, replayState, run, logged } = viewing;
  // Until the video tells, it is taken to lie as the screen that it was recorded on did.
  const shape = sizeOfCrop(crop ?? UNCROPPED, playback.size ?? run?.sceneInput.geometry ?? screen);
  const stacked = room && room.widthPx / room.heightPx < Math.min(WIDE_ROOM, shape.widthPx / shape.heightPx);
  const video = <CroppedVideo viewing={viewing} crop={crop} />;
  const cue = cueOf(replayState);
  return (
    <View style={styles.fill}>
      <Direction ltr style={[styles.panes, !stacked && styles.beside]} onLayout={onLayout}>
        <View style={styles.video}>
          {zoomable ? <Zoomable label={t('legacy.kind.video')}>{video}</Zoomable> : video}
        </View>
        {!videoOnly && isDrawn(run) && (
          <View style={stacked || !crop ? styles.replay : styles.narrowReplay}>
            <Replay
              feature={run.feature}
              sceneInput={replayState.sceneInput && run.sceneInput}
              replayState={replayState}
              videoClock={playback.clock}
              bare={zoom !== undefined}
            />
          </View>
        )}
      </Direction>
      {logged && !videoOnly && (
        <>
          <SideLabels zoom={zoom} />
          <Text testID="cue" variant="heading" centred zoom={zoom} style={styles.cue}>
            {cue ? t(cue.key, { count: cue.count }) : ' '}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, gap: 2 },
  beside: { flexDirection: 'row' },
  video: { flex: 5 },
  replay: { flex: 3 },
  narrowReplay: { flex: 1.6, minWidth: 100 },
  cue: { paddingHorizontal: 8, paddingBottom: 4 },
});
