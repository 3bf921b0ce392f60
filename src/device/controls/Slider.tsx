import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

export interface SliderProps {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  colour: string;
  trackColour: string;
  /** While it has the focus, the screen's own keys go on working in place of the slider's. */
  passesKeys?: boolean;
  onChange: (value: number) => void;
}

/** The platform's own slider. */
export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  colour,
  trackColour,
  onChange,
}: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={{ height: 44 }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colour}
      maximumTrackTintColor={trackColour}
      thumbTintColor={colour}
      onValueChange={onChange}
    />
  );
}
