import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/device/controls/Slider';
import { formatIn, symbolOf } from '@/i18n/units';

import { Text } from './Text';
import { FieldError, Input } from './TextField';
import { useColours } from './theme';
import { useLayout } from './useLayout';
import { type NumberRule, useNumberText } from './useNumberText';

interface Props extends NumberRule {
  label: string;
  /** The slider's step, in the stored unit. */
  step: number;
}

/** A number that can be slid or typed. */
export function NumberControl({ label, step, ...rule }: Props): ReactNode {
  const colours = useColours();
  const { textScale, largeText } = useLayout();
  const text = useNumberText(rule);
  const { value, min, max, unit, onChange } = rule;
  // Beside the field, a word in large text would break.
  const above = largeText;
  const name = (
    <Text aria-hidden style={!above && styles.label}>
      {label}
    </Text>
  );
  return (
    <View style={styles.control}>
      {above && name}
      <View style={styles.line}>
        <View style={styles.slider}>
          {!above && name}
          <Slider
            {...{ label, value, max, step }}
            min={rule.orZero ? 0 : min}
            valueText={formatIn(unit, value)}
            colour={colours.ink}
            trackColour={colours.edge}
            // Native sliders report in single precision.
            onChange={(slid) => onChange(Number(slid.toFixed(3)))}
          />
        </View>
        <Input label={label} {...text} style={[styles.input, { width: 20 + 46 * textScale }]} />
        <Text aria-hidden variant="caption" tone="muted" style={[styles.symbol, { minWidth: 28 * textScale }]}>
          {symbolOf(unit)}
        </Text>
      </View>
      <FieldError text={text.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, marginEnd: 14 },
  label: { marginBottom: -6, pointerEvents: 'none' },
  input: { textAlign: 'center', paddingHorizontal: 2 },
  symbol: { marginStart: 6 },
});
