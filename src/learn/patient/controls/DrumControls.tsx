import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LivePainting } from '@/device/drawing/LivePainting';
import type { Painter } from '@/device/drawing/painter';
import type { Option } from '@/ui/Choice';
import { themedStyles } from '@/ui/theme';

import type { Direction } from '../../physiology/inputs';
import type { Pose } from '../../physiology/pose';
import type { Running } from '../useExamination';
import { InputChoice } from './InputChoice';

const SIDE_PX = 92;
/** The square spans this much of the patient's field, and a pair of stripes this much. */
const [FIELD_DEG, PAIR_DEG] = [60, 15];
const ARROWS = [
  ['R', ArrowLeft],
  ['L', ArrowRight],
  ['U', ArrowUp],
  ['D', ArrowDown],
] as const;

function paintDrum(painter: Painter, { inputs: { drum, drumDegS }, seconds }: Pose) {
  'worklet';
  const travelDeg = drum ? (seconds * drumDegS) % PAIR_DEG : 0;
  painter.fill({ x: 0, y: 0, width: SIDE_PX, height: SIDE_PX }, '#FFFFFF');
  painter.translate(SIDE_PX / 2, SIDE_PX / 2);
  painter.scale(SIDE_PX / FIELD_DEG, SIDE_PX / FIELD_DEG);
  painter.rotate(({ L: 0, D: 1, R: 2, U: 3 }[drum ?? 'L'] * Math.PI) / 2);
  for (let x = travelDeg - FIELD_DEG / 2 - PAIR_DEG; x < FIELD_DEG / 2; x += PAIR_DEG) {
    painter.fill({ x, y: -FIELD_DEG / 2, width: PAIR_DEG / 2, height: FIELD_DEG }, '#1F1B16');
  }
}

export function DrumControls({ running: { examiner, pose } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const options: Option<Direction | null>[] = [
    ...ARROWS.map(([value, glyph]) => ({ value, glyph, label: t(`patient.drum.${value}`) })),
    { value: null, label: t('patient.drum.stop') },
  ];
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('model.field')} testID="drum" style={styles.drum}>
        <LivePainting value={pose} paint={paintDrum} widthPx={SIDE_PX} heightPx={SIDE_PX} />
      </View>
      <View style={styles.ways}>
        <InputChoice ltr hideLabel input="drum" columns={4} label={t('patient.tool.drum')} {...{ options, examiner }} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  drum: { borderWidth: 1, borderColor: colours.edge },
  ways: { flex: 1 },
}));
