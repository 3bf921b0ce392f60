import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Camera } from '@/device/camera/Camera';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { useChosenCameras } from './CameraChoice';

const LONG_PX = 104;

/** What the front camera will record, to aim by before the run. Show it only with permission. */
export function Framing(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { landscape } = useLayout();
  const cameraId = useChosenCameras((ids) => ids.front);
  const [failed, setFailed] = useState<{ cameraId?: string } | null>(null);
  const broken = failed !== null && failed.cameraId === cameraId;
  const focused = useIsFocused();
  const size = landscape ? { width: LONG_PX, height: LONG_PX * 0.75 } : { width: LONG_PX * 0.75, height: LONG_PX };
  return (
    <View style={styles.row}>
      <View style={[styles.frame, size]}>
        {focused && !broken && (
          <Camera
            facing="front"
            cameraId={cameraId}
            mode="video"
            sound={false}
            torch={false}
            zoom={0}
            onReady={() => {}}
            onError={() => setFailed({ cameraId })}
            style={styles.fill}
          />
        )}
      </View>
      <Text variant="caption" tone="muted" style={styles.fill}>
        {t(broken ? 'capture.unavailable.title' : 'capture.framing')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  frame: { overflow: 'hidden', borderRadius: RADIUS_PX, backgroundColor: colours.sunken },
  fill: { flex: 1 },
}));
