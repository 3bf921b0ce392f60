import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { clamp, type Size } from '@/optics/geometry';
import { SceneView } from '@/stimulus/SceneView';
import { useFrameSeconds } from '@/time/useFrameSeconds';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { Face, FACE_ASPECT } from '../face/Face';
import type { Held } from '../face/paintFace';
import { usePatient } from '../physiology/usePatient';
import { EyeCaption, Phases, Title } from './Captions';
import { TorchGrip } from './TorchGrip';
import type { DemoPlayback } from './useDemoPlayback';

/** The height of the title and the phases, and of an eye's name over two muscles. */
const CAPTIONS_PX = 66;
const NOTES_PX = 58;

/** Depends on the room alone, so that no change of words ever has the eyes painted again. */
function arrange({ widthPx, heightPx }: Size, textScale: number) {
  const zoom = clamp(Math.min(widthPx / 640, heightPx / 440) / textScale, 1, 2.4);
  const pictureHeightPx = heightPx - CAPTIONS_PX * zoom * textScale;
  const upright = heightPx > 0.8 * widthPx;
  const facePx = Math.floor(Math.min(widthPx, Math.max(upright ? widthPx : 240, 0.66 * pictureHeightPx * FACE_ASPECT)));
  const stacked = widthPx < (heightPx < 340 ? 370 : 420) * textScale;
  const roomPx = pictureHeightPx - facePx / FACE_ASPECT - (stacked ? NOTES_PX * textScale : 0) - 30 * zoom;
  return {
    zoom,
    facePx,
    stacked,
    fieldPx: Math.floor(clamp(roomPx, stacked ? 112 : 72, (stacked ? 0.6 : 0.3) * facePx)),
  };
}

type Shown = Pick<DemoPlayback, 'id' | 'demo' | 'clock' | 'torch' | 'lesions' | 'face'>;

/** The eyes, the stimulus that they answer and the captions, fitted to a size. */
export function DemoView({ player, size }: { player: Shown; size: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useLayout();
  const { zoom, facePx, fieldPx, stacked } = arrange(size, textScale);

  const { demo, clock, torch, lesions, face } = player;
  const { momentOf } = demo;
  const seconds = useFrameSeconds(clock);
  const pose = usePatient(lesions, demo.inputsAt, seconds, player.id);
  const moment = useDerivedValue(() => momentOf(pose.get()));
  const held = useDerivedValue<Held>(() => ({ torchX: moment.get().torchX }));
  const scene = useMemo(() => demo.scene?.(fieldPx), [demo, fieldPx]);

  const layout = `${player.id} ${size.widthPx} ${zoom}`;
  const captions = { demo, moment, zoom };
  const field = scene && (
    <View accessible role="img" aria-label={t('model.field')} testID="field" style={styles.field}>
      <SceneView key={player.id} mirrored scene={scene} clock={clock} size={{ widthPx: fieldPx, heightPx: fieldPx }} />
    </View>
  );
  const notes = {
    width: Math.max(facePx, Math.min(size.widthPx, 440)),
    minHeight: demo.notes && NOTES_PX * zoom * textScale,
  };
  return (
    <View style={[styles.view, { gap: 4 * zoom }]}>
      <Direction ltr>
        <Face {...{ pose, held, face }} widthPx={facePx} />
        {torch && <TorchGrip torch={torch} widthPx={facePx} />}
      </Direction>
      <Direction ltr style={[styles.notes, notes]}>
        <View style={styles.eye}>
          <EyeCaption key={layout} eye="R" {...captions} />
        </View>
        {stacked ? null : (field ?? <View style={{ width: facePx / 5 }} />)}
        <View style={styles.eye}>
          <EyeCaption key={layout} eye="L" {...captions} />
        </View>
      </Direction>
      {stacked && field}
      {(torch || (scene && size.heightPx > 340)) && (
        <Text aria-hidden variant="caption" tone="muted" centred zoom={Math.max(1, 0.7 * zoom)}>
          {t(torch ? 'model.drag' : 'model.field')}
        </Text>
      )}
      <Title {...captions} />
      <Phases {...captions} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  view: { alignItems: 'center' },
  notes: { flexDirection: 'row' },
  eye: { flex: 1, paddingHorizontal: 4 },
  field: { alignSelf: 'center', borderWidth: 1, borderColor: colours.edge },
}));
