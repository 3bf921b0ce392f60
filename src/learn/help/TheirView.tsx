import Grid from 'lucide-react-native/icons/grid-3x3';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { EYES_AS_CHARTED } from '@/optics/eye';

import type { Size } from '@/optics/geometry';
import { Button, IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { TOUCH_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { type Lesion, type Site, SITE_GROUPS } from '../physiology/lesions';
import type { Pose } from '../physiology/pose';
import { pictureIn, zoomOf } from './Panel';
import { SeenChart } from './SeenChart';
import { TwoImages } from './TwoImages';
import { nameOfEye } from './words';

const SIGHT: readonly Site[] = SITE_GROUPS.sight;
const GAP_PX = 6;
/** In less width than this, the images leave room only for a button that opens the charts. */
const BOTH_PX = 300;

function Charts({ lesions, sidePx, zoom }: { lesions: readonly Lesion[]; sidePx: number; zoom?: number }): ReactNode {
  return (
    <Direction ltr style={styles.charts}>
      {EYES_AS_CHARTED.map((eye) => (
        <View key={eye} style={{ width: sidePx }}>
          <SeenChart {...{ lesions, eye, sidePx }} />
          <Text aria-hidden variant="caption" tone="muted" centred zoom={zoom}>
            {nameOfEye(eye)}
          </Text>
        </View>
      ))}
    </Direction>
  );
}

/** Each eye's Amsler chart, as large as the screen allows. */
export function ChartsDialog({ lesions, onClose }: { lesions: readonly Lesion[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const screen = useLayout();
  const dialogPx = Math.min(400, screen.widthPx - 72);
  // Side by side, they leave room for the eyes' names.
  const besidePx = Math.min((dialogPx - GAP_PX) / 2, 0.38 * screen.heightPx);
  const largePx = Math.floor(screen.landscape ? besidePx : Math.min(dialogPx, 0.28 * screen.heightPx));
  return (
    <Dialog
      title={t('help.theirView')}
      onClose={onClose}
      actions={<Button label={t('common.close')} onPress={onClose} />}
    >
      <Charts lesions={lesions} sidePx={largePx} />
    </Dialog>
  );
}

function Fields({ lesions, ...size }: Size & { lesions: readonly Lesion[] }): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const enlarge = () => setEnlarged(true);
  const sidePx = Math.floor(Math.min(pictureIn(size).heightPx, (size.widthPx - GAP_PX) / 2));
  return (
    <>
      {size.widthPx > TOUCH_PX ? (
        <Pressable role="button" aria-label={t('help.enlarge')} onPress={enlarge} style={{ width: size.widthPx }}>
          <Charts {...{ lesions, sidePx }} zoom={zoomOf(size)} />
        </Pressable>
      ) : (
        <IconButton kind="outlined" glyph={Grid} label={t('help.enlarge')} onPress={enlarge} />
      )}
      {enlarged && <ChartsDialog lesions={lesions} onClose={() => setEnlarged(false)} />}
    </>
  );
}

/** The two images, or each eye's Amsler chart when sight is harmed, or both when other lesions are there too. */
export function TheirView({
  pose,
  lesions,
  ...size
}: Size & { pose: DerivedValue<Pose>; lesions: readonly Lesion[] }): ReactNode {
  const ofSight = lesions.filter(({ site }) => SIGHT.includes(site)).length;
  if (ofSight === 0) return <TwoImages pose={pose} {...size} />;
  if (ofSight === lesions.length) return <Fields lesions={lesions} {...size} />;
  const chartsPx = size.widthPx >= BOTH_PX ? Math.floor(size.widthPx / 2) : TOUCH_PX;
  return (
    <View style={styles.both}>
      <TwoImages pose={pose} {...size} widthPx={size.widthPx - chartsPx - GAP_PX} />
      <Fields lesions={lesions} {...size} widthPx={chartsPx} />
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flexDirection: 'row', alignItems: 'center', gap: GAP_PX },
  charts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: GAP_PX },
});
