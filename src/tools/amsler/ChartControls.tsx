import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { EYES_AS_CHARTED } from '@/optics/eye';
import { Control } from '@/presets/Control';
import { ScaleNote } from '@/setUp/ScaleNote';
import { useScale } from '@/storage/calibration';
import { Choice } from '@/ui/Choice';
import type { Glyph } from '@/ui/Icon';

import { useDrafts } from './draw/drafts';
import { type AmslerPreset, lookOf, type Pattern } from './preset';

type AmslerForm = ComponentProps<typeof Control<AmslerPreset>>['form'];

/** A chart in miniature, on the 24 × 24 grid of the other icons. */
function miniature(inside: string, strokeWidth = 1, colour?: string): Glyph {
  function Miniature({ color, size }: { color: string; size: number }) {
    return (
      <Svg width={size + 4} height={size + 4} viewBox="0 0 24 24" fill="none" strokeLinecap="round">
        <Path d="M2 2h20v20H2z" stroke={colour ?? color} />
        <Path d={inside} stroke={colour ?? color} strokeWidth={strokeWidth} />
      </Svg>
    );
  }
  return Miniature as unknown as Glyph;
}

const TOGGLES = ['vertical', 'inverted', 'whole'] as const;

const GRID = 'M7 2v20M12 2v20M17 2v20M2 7h20M2 12h20M2 17h20';

const MINIATURES: Record<Pattern, Glyph> = {
  grid: miniature(GRID),
  diagonals: miniature('M12 2v20M2 12h20M2 2l20 20M22 2 2 22'),
  red: miniature(GRID, 1.75, '#E5322D'),
  dots: miniature('M6 7h.1M12 5.5h.1M18 7.5h.1M7 13h.1M12 12h.1M17.5 13h.1M6 18.5h.1M13 17.5h.1M18 18h.1', 2),
  lines: miniature('M2 7h20M2 12h20M2 17h20'),
  reading: miniature('M2 6h20M2 10h20M2 12h20M2 14h20M2 18h20'),
  fine: miniature('M7 2v20M17 2v20M2 7h20M2 17h20M9.5 7v10M12 7v10M14.5 7v10M7 9.5h10M7 12h10M7 14.5h10'),
};

/** Left is on the left in every language. An eye's unsaved drawing brings back the chart that it was made on. */
export function EyeChoice({ form: { preset, change } }: { form: AmslerForm }): ReactNode {
  const { t } = useTranslation();
  const options = EYES_AS_CHARTED.map((value) => ({ value, label: t(`amsler.eye.${value}`) }));
  return (
    <Choice
      ltr
      hideLabel
      label={t('amsler.eye.label')}
      options={options}
      value={preset.eye}
      onChange={(eye) => change({ eye, ...lookOf(useDrafts.getState()[eye].draft ?? preset) })}
    />
  );
}

/** Which chart, and how it is shown. */
export function ChartControls({ form }: { form: AmslerForm }): ReactNode {
  const { projector, fault } = useScale();
  const applies = { vertical: form.preset.pattern === 'lines', inverted: true, whole: !projector };
  return (
    <>
      <Control form={form} name="pattern" glyphs={MINIATURES} hideLabel />
      <View style={styles.toggles}>
        {TOGGLES.filter((name) => applies[name]).map((name) => (
          <View key={name} style={styles.toggle}>
            <Control form={form} name={name} />
          </View>
        ))}
      </View>
      {fault === 'notCalibrated' && <ScaleNote />}
    </>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  toggle: { flexGrow: 1, maxWidth: '100%' },
});
