import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Dot from 'lucide-react-native/icons/dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Choice } from '@/ui/Choice';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { type Examiner, HEAD_DEG } from '../examiner';
import type { Running } from '../useExamination';
import { InputChoice, useEitherOrBoth } from './InputChoice';

/** Each movement's name and pictures, for 1, 0 and -1 of its angle. */
const MOVEMENTS = {
  tiltDeg: { name: 'tilt', glyphs: [RotateCcw, Dot, RotateCw] },
  turnDeg: { name: 'turn', glyphs: [ArrowLeft, Dot, ArrowRight] },
  chinDeg: { name: 'chin', glyphs: [ArrowUp, Dot, ArrowDown] },
} as const;
const WAYS = ['plus', 'straight', 'minus'] as const;

function Movement({ angle, examiner }: { angle: keyof typeof MOVEMENTS; examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  const { name, glyphs } = MOVEMENTS[angle];
  const way = useStore(examiner.hands, (state) => (state.headFree ? null : Math.sign(state.inputs[angle])));
  const label = t(`patient.head.${name}.name`);
  return (
    <View style={styles.movement}>
      <Text aria-hidden style={styles.name}>
        {label}
      </Text>
      <View style={styles.ways}>
        <Choice<number | null>
          ltr
          hideLabel
          label={label}
          options={WAYS.map((key, i) => ({ value: 1 - i, label: t(`patient.head.${name}.${key}`), glyph: glyphs[i] }))}
          value={way}
          onChange={(sign) => examiner.act({ [angle]: sign! * HEAD_DEG[angle] }, { headFree: false })}
        />
      </View>
    </View>
  );
}

export function HeadControls({ running: { examiner } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const headFree = useStore(examiner.hands, (state) => state.headFree);
  return (
    <>
      <Movement angle="tiltDeg" examiner={examiner} />
      <Movement angle="turnDeg" examiner={examiner} />
      <Movement angle="chinDeg" examiner={examiner} />
      <Toggle
        label={t('patient.head.free')}
        value={headFree}
        onChange={(free) => examiner.act({ tiltDeg: 0, turnDeg: 0, chinDeg: 0 }, { headFree: free })}
      />
      <InputChoice ltr input="lift" label={t('patient.lid.name')} options={useEitherOrBoth()} examiner={examiner} />
    </>
  );
}

const styles = StyleSheet.create({
  movement: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, marginVertical: -4 },
  name: { flexGrow: 1 },
  ways: { width: '64%', minWidth: 140 },
});
