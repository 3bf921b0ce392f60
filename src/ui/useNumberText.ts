import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber, parseNumber } from '@/i18n/numbers';
import { formatIn, type Unit } from '@/i18n/units';
import { clamp } from '@/optics/geometry';

export interface NumberRule {
  value: number;
  min: number;
  max: number;
  unit: Unit;
  /** Refuses fractions, for counts. */
  whole?: boolean;
  /** Also takes 0, though it is under `min`. */
  orZero?: boolean;
  onChange: (value: number) => void;
  /** For a form with a Save: why what was typed is not the value, or null when it is. */
  onRefusal?: (reason: string | null) => void;
}

interface NumberText {
  value: string;
  error: string | null;
  inputMode: 'decimal';
  returnKeyType: 'done';
  selectTextOnFocus: true;
  onChangeText: (text: string) => void;
  onEndEditing: () => void;
  onBlur: () => void;
}

/**
 * The props of an input for a number. A good value applies as it is typed, so no "Done" is needed. A bad one is
 * refused with the range named, and the value from before the typing stays.
 */
export function useNumberText({ value, min, max, unit, whole, orZero, onChange, onRefusal }: NumberRule): NumberText {
  const { t } = useTranslation();
  const [typing, setTyping] = useState<{ text: string; before: number; applied: number } | null>(null);
  const [refusedAt, setRefusedAt] = useState<number | null>(null);
  // A slider or a button may change the value while the field still has the focus.
  const typed = typing && Math.abs(typing.applied - value) < 1e-9 ? typing : null;

  // The limits count as they are shown, so that typing either one is accepted.
  const [lowest, highest] = [min, max].map((limit) => Number(unit.toShown(limit).toFixed(unit.decimals)));
  const isGood = (shown: number | null): shown is number =>
    shown !== null &&
    (shown >= lowest || (shown === 0 && orZero === true)) &&
    shown <= highest &&
    (!whole || Number.isInteger(shown));

  function onChangeText(text: string) {
    const before = typed?.before ?? value;
    const shown = parseNumber(text);
    const applied = isGood(shown) ? shown && clamp(unit.fromShown(shown), min, max) : before;
    // Too small may be the start of a longer number. Too large, or letters, cannot become good.
    const hopeless = shown === null ? /\p{L}/u.test(text) : shown > highest;
    setTyping({ text, before, applied });
    setRefusedAt(hopeless ? applied : null);
    if (applied !== value) onChange(applied);
  }

  function finish() {
    if (typed && !isGood(parseNumber(typed.text))) setRefusedAt(value);
    setTyping(null);
  }

  const rule = orZero ? 'common.zeroOrRange' : whole ? 'common.wholeRange' : 'common.range';
  const range = { min: formatIn(unit, min), max: formatIn(unit, max) };
  const refusal = refusedAt === value || (typed && !isGood(parseNumber(typed.text))) ? t(rule, range) : null;
  const report = useEffectEvent((reason: string | null) => onRefusal?.(reason));
  useEffect(() => {
    report(refusal);
    return () => report(null);
  }, [refusal]);

  return {
    value: typed?.text ?? formatNumber(unit.toShown(value), unit.decimals),
    error: refusedAt === value ? t(rule, range) : null,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    onChangeText,
    onEndEditing: finish,
    onBlur: finish,
  };
}
