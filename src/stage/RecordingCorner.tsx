import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CameraPreview } from '@/capture/CameraPreview';
import { Elapsed } from '@/capture/Elapsed';
import { isFilming, type Recorder } from '@/capture/recorder';
import { RecordingKeeper } from '@/capture/RecordingKeeper';
import { Direction } from '@/ui/Direction';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import type { Box } from './placement';

/** The preview's longer side. */
export const PREVIEW_PX = { small: 56, large: 140 };
const TIMER_PX = { width: 72, height: 24 };

interface Props {
  recorder: Recorder;
  large: boolean;
  /** It takes a corner of the first of these that holds it. */
  areas: Box[];
}

/**
 * All that a full-screen view needs besides its Record button and notes. The preview is `large` for aiming, where
 * there is room, and otherwise too small to draw the gaze. It is never hidden, since Android may then stop recording.
 */
export function RecordingCorner({ recorder, large, areas }: Props): ReactNode {
  const styles = useStyles();
  const { widthPx, heightPx, textScale } = useLayout();
  const filming = recorder.use(isFilming);

  const choices = [...(large ? [PREVIEW_PX.large] : []), PREVIEW_PX.small].flatMap((long) => {
    const size = widthPx > heightPx ? { width: long, height: long * 0.75 } : { width: long * 0.75, height: long };
    return areas.map((area) => ({ area, size }));
  });
  const [timerWidth, timerHeight] = [TIMER_PX.width * textScale, TIMER_PX.height * textScale];
  const fitting = choices.find(
    ({ area, size }) =>
      area.width >= Math.max(size.width, timerWidth) &&
      area.height >= size.height + (area.width >= size.width + timerWidth ? 0 : timerHeight),
  );
  const { area, size } = fitting ?? choices.at(-1) ?? {};

  return (
    <>
      {filming && (
        <Direction ltr testID="stage-camera" style={[styles.area, area]}>
          <View style={[styles.frame, size]}>
            <CameraPreview recorder={recorder} style={styles.fill} />
          </View>
          <Elapsed recorder={recorder} />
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
  fill: { flex: 1 },
}));
