import type { ReactNode } from 'react';

import type { StepProps } from '@/stimulus/kit';
import { useField } from '@/stimulus/useField';

import { ChartArea } from '../chart/ChartArea';
import type { AmslerPreset } from '../preset';
import { useFullLayout } from './useFullLayout';

/** A chart as a lesson's step. */
export function AmslerStep(props: StepProps): ReactNode {
  const preset = props.preset as AmslerPreset;
  return <ChartArea look={preset} layout={useFullLayout(useField('stage'), preset.whole)} />;
}
