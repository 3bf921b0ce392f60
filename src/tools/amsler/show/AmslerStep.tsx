import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepProps } from '@/stimulus/kit';
import { useScale } from '@/storage/calibration';
import { useMeasured } from '@/ui/useLayout';

import { ChartArea } from '../chart/ChartArea';
import { layOut } from '../chart/layout';
import type { AmslerPreset } from '../preset';

/** A chart as a lesson's step, in whatever room the lesson gives it. */
export function AmslerStep(props: StepProps): ReactNode {
  const preset = props.preset as AmslerPreset;
  const scale = useScale();
  const [area, onLayout] = useMeasured();
  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      {area && <ChartArea look={preset} layout={layOut(area, preset.whole, scale)} />}
    </View>
  );
}
