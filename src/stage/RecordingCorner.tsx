import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { CameraPreview } from '@/capture/CameraPreview';
import { Elapsed } from '@/capture/Elapsed';
import { isFilming, type Recorder } from '@/capture/recorder';
import { RecordingKeeper } from '@/capture/RecordingKeeper';
import { Direction } from '@/ui/Direction';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { type Box, clearOfPath, clearWhenStopped } from './placement';
import type { Run } from './useRun';

export const MARK_PX = 12;
/** The preview's longer side, where there is room and where there is little. */
export const PREVIEW_PX = { large: 140, small: 56 };
const TIMER_PX = { width: 72, height: 24 };

export interface Corner {
  /** Nothing moves, so the camera's picture can show. */
  aiming: boolean;
  /** It takes a corner of the first of these that holds it. */
  areas: Box[];
}

/** Tells the corner, which outlives a run, what the run leaves it. */
export function useCornerOf(
  { scene, geometry, phase, paused, markS }: Run,
  onCorner?: (corner: Corner | null) => void,
): void {
  const { textScale } = useLayout();
  const aiming = paused || phase !== 'showing';
  const atS = aiming ? markS : 0;
  useLayoutEffect(() => {
    const areas = aiming ? clearWhenStopped(scene, geometry, { atS, textScale }) : clearOfPath(scene, geometry);
    onCorner?.({ aiming, areas });
    return () => onCorner?.(null);
  }, [aiming, atS, textScale, scene, geometry, onCorner]);
}

/**
 * All that a full-screen view needs besides its Record button and notes: the camera's picture and the time for aiming,
 * and otherwise only a small mark. The picture then lies under the mark, since Android may stop recording without one.
 */
export function RecordingCorner({ recorder, aiming, areas }: Corner & { recorder: Recorder }): ReactNode {
  const styles = useStyles();
  const { widthPx, heightPx, textScale } = useLayout();
  const filming = recorder.use(isFilming);
  // The rear camera's picture faces the examiner, and fills the screen.
  const front = recorder.use(({ facing }) => facing === 'front');

  const [timerWidth, timerHeight] = [TIMER_PX.width * textScale, TIMER_PX.height * textScale];
  const preview = (aiming ? Object.values(PREVIEW_PX) : [])
    .flatMap((long) => {
      const size = widthPx > heightPx ? { width: long, height: long * 0.75 } : { width: long * 0.75, height: long };
      return areas.map((area) => ({ area, size }));
    })
    .find(
      ({ area, size }) =>
        area.width >= Math.max(size.width, timerWidth) &&
        area.height >= size.height + (area.width >= size.width + timerWidth ? 0 : timerHeight),
    );
  const area = preview?.area ?? areas.find(({ width, height }) => Math.min(width, height) >= MARK_PX) ?? areas[0];

  return (
    <>
      {filming && (
        <Direction ltr testID="stage-camera" style={[styles.area, area]}>
          <View collapsable={false} style={preview ? [styles.frame, preview.size] : styles.underMark}>
            {front && <CameraPreview recorder={recorder} style={styles.fill} />}
          </View>
          {preview ? (
            <Elapsed recorder={recorder} />
          ) : (
            <View testID="recording-mark" style={styles.mark}>
              <Elapsed recorder={recorder} unseen />
            </View>
          )}
        </Direction>
      )}
      <RecordingKeeper recorder={recorder} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  area: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    gap: 4,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS_PX,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  underMark: { width: MARK_PX / 2, height: MARK_PX / 2, margin: MARK_PX / 4, overflow: 'hidden' },
  mark: {
    position: 'absolute',
    width: MARK_PX,
    height: MARK_PX,
    borderRadius: MARK_PX / 2,
    borderWidth: 2,
    borderColor: colours.paper,
    backgroundColor: colours.accent,
  },
  fill: { flex: 1 },
}));
