import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDownloadProgress } from '@/device/downloads';
import { Video } from '@/device/video/Video';
import { type Crop, fitted, sizeOfCrop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import { Loading } from '@/ui/Loading';
import { FixedScheme } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import type { Viewing } from './useViewing';

/** The video keeps a size that fits the room and is enlarged by a transform, since Android limits a view's size. */
function place(crop: Crop, size: Size, room: Size): Record<'window' | 'picture', ViewProps['style']> {
  const whole = fitted(size, room);
  const window = fitted(sizeOfCrop(crop, size), room);
  const scale = window.widthPx / (crop.width * whole.widthPx);
  return {
    window: { width: window.widthPx, height: window.heightPx },
    picture: {
      position: 'absolute',
      left: whole.widthPx * ((0.5 - crop.x) * scale - 0.5),
      top: whole.heightPx * ((0.5 - crop.y) * scale - 0.5),
      width: whole.widthPx,
      height: whole.heightPx,
      transform: [{ scale }],
    },
  };
}

/** Fills its parent. Nothing shows until it can be cropped and has reached its first frame. */
export function CroppedVideo({
  viewing: { video, playback },
  crop,
}: {
  viewing: Viewing;
  crop: Crop | null;
}): ReactNode {
  const [room, onLayout] = useMeasured();
  const downloaded = useDownloadProgress();
  const placed = crop && playback.size && room && place(crop, playback.size, room);
  const hidden = !playback.arrived || (crop && !placed);
  return (
    <View style={[StyleSheet.absoluteFill, styles.room]} onLayout={onLayout}>
      <View testID="crop" style={[styles.window, placed?.window ?? StyleSheet.absoluteFill, hidden && styles.hidden]}>
        <View style={placed?.picture ?? StyleSheet.absoluteFill}>
          {video && <Video uri={video.uri} {...playback.video} />}
        </View>
      </View>
      {video === undefined && downloaded !== null && (
        <FixedScheme value="dark">
          <View style={StyleSheet.absoluteFill}>
            <Loading progress={downloaded} />
          </View>
        </FixedScheme>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#000000' },
  window: { overflow: 'hidden' },
  hidden: { opacity: 0 },
});
