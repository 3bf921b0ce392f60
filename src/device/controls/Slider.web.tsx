import type { CSSProperties, ReactNode } from 'react';

import type { SliderProps } from './Slider';

/** A range input, which has the keyboard and screen-reader support that the native slider's web version lacks. */
export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  colour,
  trackColour,
  passesKeys,
  onChange,
}: SliderProps): ReactNode {
  // public/index.html draws the track and the thumb from these.
  const look = {
    '--colour': colour,
    '--track': trackColour,
    '--filled': `${(100 * (value - min)) / (max - min || 1)}%`,
  };
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      data-passes-keys={passesKeys}
      {...{ value, min, max, step }}
      style={look as CSSProperties}
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
