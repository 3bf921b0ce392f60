import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { CameraPreview } from './CameraPreview';
import { Elapsed } from './Elapsed';
import { isFilming, type Recorder } from './recorder';
import { RecordingKeeper } from './RecordingKeeper';

const SHORT_SIDE_PX = { small: 42, large: 105 };

interface Props {
  recorder: Recorder;
  large: boolean;
  /** For a target that can stand in the corner: the small preview moves a quarter of the way along the long side. */
  freeCorner?: boolean;
}

/**
 * All that a full-screen view needs besides its Record button and notes. The preview is `large` for aiming, and
 * otherwise too small to draw the gaze. It is never hidden, since Android may then stop recording.
 */
export function RecordingCorner({ recorder, large, freeCorner }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { widthPx, heightPx } = useLayout();
  const filming = recorder.use(isFilming);
  const short = SHORT_SIDE_PX[large ? 'large' : 'small'];
  const size =
    widthPx > heightPx ? { width: (short * 4) / 3, height: short } : { width: short, height: (short * 4) / 3 };
  const place = { top: top + 8, end: Math.max(left, right) + 8 };
  if (freeCorner && !large) {
    if (widthPx > heightPx) place.end = widthPx / 4;
    else place.top = heightPx / 4;
  }
  return (
    <>
      {filming && (
        <View style={[styles.corner, place]}>
          <View style={[styles.frame, size]}>
            <CameraPreview recorder={recorder} style={styles.fill} />
          </View>
          <Elapsed recorder={recorder} />
        </View>
      )}
      <RecordingKeeper recorder={recorder} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  corner: { position: 'absolute', alignItems: 'flex-end', gap: 4, pointerEvents: 'none' },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS_PX,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  fill: { flex: 1 },
}));
