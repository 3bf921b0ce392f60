import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/device/controls/Slider';
import { formatNumber } from '@/i18n/numbers';
import { type Crop, fitted, UNCROPPED } from '@/optics/crop';
import { clamp, type Size } from '@/optics/geometry';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { CropBox } from '../player/CropBox';
import { Still } from './Grid';
import type { Dwell } from './proposal';
import type { Stills } from './useFrames';

const STEP_S = 0.1;

interface PlaceProps {
  still: Stills[string];
  /** The video's. */
  shape: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

/** The whole frame, with its crop to drag. */
export function FramePlace({ still, shape, crop, onChange }: PlaceProps): ReactNode {
  const [room, onLayout] = useMeasured();
  return (
    <View style={styles.picture} onLayout={onLayout}>
      <View style={styles.middle}>
        {room && still && <Still still={still} crop={UNCROPPED} size={fitted(shape, room)} />}
      </View>
      <CropBox {...{ shape, crop, onChange }} />
    </View>
  );
}

interface TimeProps {
  atS: number;
  durationS: number;
  dwells: Dwell[];
  onChange: (atS: number) => void;
}

/** A frame's time, and the position that was being called for then. */
export function FrameTime({ atS, durationS, dwells, onChange }: TimeProps): ReactNode {
  const { t } = useTranslation();
  const { ink, edge } = useColours();
  const dwell = dwells.find(({ fromS, toS }) => fromS <= atS && atS < toS);
  const place = t('player.place', { at: formatNumber(atS, 1, 1), length: formatNumber(durationS, 1, 1) });
  const words = dwell ? `${place} · ${t(`gaze.look.${dwell.position.name}`)}` : place;
  const seek = (toS: number) => onChange(clamp(toS, 0, durationS));
  return (
    <View>
      <Direction ltr style={styles.row}>
        <IconButton repeats glyph={ChevronLeft} label={t('sheet.earlier')} onPress={() => seek(atS - STEP_S)} />
        <View style={styles.fill}>
          <Slider
            label={t('player.position')}
            valueText={words}
            value={atS}
            min={0}
            max={Math.max(STEP_S, durationS)}
            step={STEP_S}
            colour={ink}
            trackColour={edge}
            onChange={seek}
          />
        </View>
        <IconButton repeats glyph={ChevronRight} label={t('sheet.later')} onPress={() => seek(atS + STEP_S)} />
      </Direction>
      <Text aria-hidden variant="caption" tone="muted" centred style={styles.figures}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, backgroundColor: '#000000' },
  middle: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
