import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { unit } from '@/i18n/units';
import { Choice } from '@/ui/Choice';
import { NumberControl } from '@/ui/NumberControl';
import { Toggle } from '@/ui/Toggle';

import type { Prism } from '../../physiology/inputs';
import type { Examiner } from '../examiner';
import type { Running } from '../useExamination';
import { InputChoice, useEitherOrBoth, useEyeOptions } from './InputChoice';

const BASES = ['in', 'out', 'up', 'down'] as const;
const FIRST_PRISM = { base: 'out', dioptres: 10 } as const;
const PRISM_DIOPTRES = unit('prismDioptres');

function PrismControls({ examiner }: { examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  const prism = useStore(examiner.hands, (state) => state.inputs.prism);
  const put = (next: Prism | null) => examiner.act({ prism: next });
  return (
    <>
      <Choice
        ltr
        hideLabel
        label={t('patient.prism.name')}
        options={useEyeOptions()}
        value={prism?.eye ?? null}
        onChange={(eye) => put(eye && { ...(prism ?? FIRST_PRISM), eye })}
      />
      {prism && (
        <>
          <Choice
            hideLabel
            label={t('patient.prism.base')}
            options={BASES.map((value) => ({ value, label: t(`patient.prism.${value}`) }))}
            value={prism.base}
            onChange={(base) => put({ ...prism, base })}
          />
          <NumberControl
            label={t('patient.prism.strength')}
            {...{ value: prism.dioptres, min: 1, max: 60, step: 1, unit: PRISM_DIOPTRES }}
            onChange={(dioptres) => put({ ...prism, dioptres })}
          />
        </>
      )}
    </>
  );
}

function OccluderControls({ examiner }: { examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  const seeThrough = useStore(examiner.hands, (state) => state.seeThrough);
  return (
    <>
      <InputChoice ltr input="cover" label={t('patient.cover')} options={useEitherOrBoth()} examiner={examiner} />
      <Toggle
        label={t('patient.seeThrough')}
        value={seeThrough}
        onChange={(wanted) => examiner.hands.setState({ seeThrough: wanted })}
      />
    </>
  );
}

/** The occluder can be dragged over the face with either in view, as a prism cover test needs. */
export function CoverControls({ running: { examiner } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const [prisms, setPrisms] = useState(() => examiner.hands.getState().inputs.prism !== null);
  const options = [
    { value: false, label: t('patient.occluder') },
    { value: true, label: t('patient.prism.name') },
  ];
  return (
    <View style={styles.panel}>
      <Choice hideLabel label={t('patient.tool.cover')} options={options} value={prisms} onChange={setPrisms} />
      {prisms ? <PrismControls examiner={examiner} /> : <OccluderControls examiner={examiner} />}
    </View>
  );
}

// As high as it ever gets, so that the choice at its top stays put.
const styles = StyleSheet.create({ panel: { minHeight: 236 } });
