import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenGeometry } from '@/optics/geometry';
import { Control, type Form } from '@/presets/Control';
import type { Preset } from '@/presets/specs';
import { useChange } from '@/presets/usePreset';
import { useUnits } from '@/presets/useUnits';
import { Preview } from '@/setUp/Preview';
import { Figures } from '@/stimulus/Figures';
import type { ToolId } from '@/tools/entries';
import { TOOL_MODULES } from '@/tools/modules';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import { cautionFor, describeSetUp, plainFigures } from '../describeStep';
import { rulesOf, sceneOn } from '../lesson';

interface Props {
  tool: ToolId;
  preset: Preset;
  geometry: ScreenGeometry;
}

/** A moving stimulus's preview, and the figures of any set-up. */
function Delivered({ tool, preset, geometry }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits(geometry);
  const { stimulus } = TOOL_MODULES[tool];
  const scene = useMemo(
    () => sceneOn({ tool, preset: { ...preset, ...stimulus?.previewAs } }, geometry),
    [tool, preset, stimulus, geometry],
  );
  const caution = cautionFor(scene);
  return (
    <>
      {scene && (
        <View style={styles.preview}>
          <Preview key={tool} scene={scene} />
        </View>
      )}
      <Figures
        figures={stimulus?.figures(preset, geometry, units) ?? plainFigures({ tool, preset }, geometry, units)}
      />
      {caution && <Note caution text={caution} />}
    </>
  );
}

interface SummaryProps extends Props {
  onChange: () => void;
  /** Given while the step's set-up is not the tool's current one. */
  onTakeCurrent?: () => void;
}

/** What a step will show, and the ways to change it. */
export function StepSetUp({ onChange, onTakeCurrent, ...step }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('lessons.setUp')}>
      <Text style={styles.summary}>{describeSetUp(step, step.geometry).join(' · ') || t(`${step.tool}.name`)}</Text>
      <Delivered {...step} />
      <View style={styles.buttons}>
        <Button glyph={SlidersHorizontal} label={t('lessons.changeSetUp')} onPress={onChange} style={styles.button} />
        {onTakeCurrent && <Button label={t('lessons.takeCurrent')} onPress={onTakeCurrent} style={styles.button} />}
      </View>
    </Section>
  );
}

interface PageProps extends Props {
  onChange: (preset: Preset) => void;
  onDone: () => void;
}

/** The tool's controls, on the step's own settings. The tool's set-up is never touched. */
export function StepSetUpPage({ onChange, onDone, ...step }: PageProps): ReactNode {
  const { t } = useTranslation();
  const { tool, preset, geometry } = step;
  const { stimulus } = TOOL_MODULES[tool];
  const rules = rulesOf(tool);
  const form: Form<Preset> = {
    rules: rules.narrowed?.(preset) ?? rules,
    preset,
    geometry,
    units: useUnits(geometry),
    change: useChange(rules, preset, geometry, onChange),
  };
  return (
    <Screen>
      <Header title={t(`${tool}.name`)} />
      <Column>
        {stimulus ? (
          <>
            <Delivered {...step} />
            <stimulus.Controls form={form} />
            {stimulus.MoreControls && <stimulus.MoreControls form={form} />}
          </>
        ) : (
          Object.keys(rules.specs).map((name) => <Control key={name} form={form} name={name} />)
        )}
      </Column>
      <Footer>
        <Button kind="primary" label={t('common.done')} onPress={onDone} />
      </Footer>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  summary: { paddingVertical: 8 },
  preview: { height: 120, borderRadius: RADIUS_PX, overflow: 'hidden', borderWidth: 1, borderColor: colours.rule },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
}));
