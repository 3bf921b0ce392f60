import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/optics/geometry';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { type Lesion, type Site, SITE_GROUPS } from '../physiology/lesions';
import type { Pose } from '../physiology/pose';
import { pictureIn, zoomOf } from './Panel';
import { SeenChart } from './SeenChart';
import { TwoImages } from './TwoImages';
import { nameOfEye } from './words';

const SIGHT: readonly Site[] = SITE_GROUPS.sight;
const GAP_PX = 6;
/** As the patient has them: the left eye's is on the left. */
const AS_CHARTED = ['L', 'R'] as const;

function Charts({ lesions, sidePx, zoom }: { lesions: readonly Lesion[]; sidePx: number; zoom?: number }): ReactNode {
  return (
    <Direction ltr style={styles.charts}>
      {AS_CHARTED.map((eye) => (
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

function Fields({ lesions, ...size }: Size & { lesions: readonly Lesion[] }): ReactNode {
  const { t } = useTranslation();
  const screen = useLayout();
  const [enlarged, setEnlarged] = useState(false);
  const close = () => setEnlarged(false);
  const sidePx = Math.floor(Math.min(pictureIn(size).heightPx, (size.widthPx - GAP_PX) / 2));
  const dialogPx = Math.min(400, screen.widthPx - 72);
  const largePx = Math.floor(screen.landscape ? (dialogPx - GAP_PX) / 2 : Math.min(dialogPx, 0.28 * screen.heightPx));
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('help.enlarge')}
        onPress={() => setEnlarged(true)}
        style={{ width: size.widthPx }}
      >
        <Charts {...{ lesions, sidePx }} zoom={zoomOf(size)} />
      </Pressable>
      {enlarged && (
        <Dialog
          title={t('help.theirView')}
          onClose={close}
          actions={<Button label={t('common.close')} onPress={close} />}
        >
          <Charts lesions={lesions} sidePx={largePx} />
        </Dialog>
      )}
    </>
  );
}

/** Each eye's Amsler chart when sight is harmed, and otherwise the two images. With both, a cover shows the charts. */
export function TheirView({
  pose,
  lesions,
  ...size
}: Size & { pose: DerivedValue<Pose>; lesions: readonly Lesion[] }): ReactNode {
  const [covered, setCovered] = useState(false);
  useAnimatedReaction(
    () => pose.get().inputs.cover !== null,
    (now, before) => {
      if (now !== before) scheduleOnRN(setCovered, now);
    },
  );
  const ofSight = lesions.filter(({ site }) => SIGHT.includes(site)).length;
  const charts = ofSight > 0 && (covered || ofSight === lesions.length);
  return charts ? <Fields lesions={lesions} {...size} /> : <TwoImages pose={pose} {...size} />;
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: GAP_PX },
});
