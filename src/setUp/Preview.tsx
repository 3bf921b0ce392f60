import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '@/stimulus/scene';
import { scaleToFit, SceneView } from '@/stimulus/SceneView';
import { createClock } from '@/time/clock';
import { playSequence } from '@/time/sequence';
import { useAutoplay } from '@/time/useAutoplay';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

/** The scene at its true size and speed, or in miniature when its motion is larger than the view. */
export function Preview({ scene }: { scene: Scene }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, onLayout] = useMeasured();
  const [clock] = useState(createClock);

  const { playing, setPlaying } = useAutoplay(scene.photosensitiveRisk);
  const focused = useIsFocused();
  useEffect(() => clock.set(playing && focused ? 1 : 0), [clock, playing, focused]);

  const { endS } = scene;
  const [round, setRound] = useState(0);
  useEffect(() => {
    if (endS === null) return;
    return playSequence(clock, [{ atS: endS }], () => {
      clock.set(clock.rate(), 0);
      setRound(round + 1);
    });
  }, [clock, endS, round]);

  const scale = size ? scaleToFit(scene, size) : 1;
  return (
    <View style={styles.preview} onLayout={onLayout}>
      <View accessible role="img" aria-label={t('setUp.preview')} style={StyleSheet.absoluteFill}>
        {size && <SceneView scene={scene} clock={clock} size={size} scale={scale} />}
      </View>
      {scale < 0.995 && (
        <Text variant="caption" style={styles.tag}>
          {t('setUp.reduced')}
        </Text>
      )}
      <IconButton
        kind="outlined"
        glyph={playing ? Pause : Play}
        label={t(playing ? 'setUp.pausePreview' : 'setUp.playPreview')}
        onPress={() => setPlaying(!playing)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  preview: { flex: 1, minHeight: 72, overflow: 'hidden' },
  tag: {
    position: 'absolute',
    start: 8,
    top: 8,
    paddingHorizontal: 6,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.paper,
  },
  button: { position: 'absolute', end: 8, bottom: 8, backgroundColor: colours.paper },
}));
