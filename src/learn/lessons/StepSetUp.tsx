import { useIsFocused } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenGeometry } from '@/optics/geometry';
import { presetToLink } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import { useUnits } from '@/presets/useUnits';
import { Preview } from '@/setUp/Preview';
import { Figures } from '@/stimulus/Figures';
import type { ToolId } from '@/tools/entries';
import { TOOL_MODULES } from '@/tools/modules';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import { cautionFor, describeSetUp, plainFigures } from './describeStep';
import { presetOn, sceneOn } from './lesson';

/** A tool's set-up as it stands now. It is read again on coming back from the tool. */
export function useCurrentSetUp(tool: ToolId, geometry: ScreenGeometry): Preset {
  const focused = useIsFocused();
  return useMemo(
    () => presetOn({ tool, preset: TOOL_MODULES[tool].setUp!.lastUsed() }, geometry),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the tool's own screen may have changed it meanwhile
    [tool, geometry, focused],
  );
}

interface Props {
  tool: ToolId;
  preset: Preset;
  geometry: ScreenGeometry;
  /** Given while the step's set-up is not the tool's current one. */
  onTakeCurrent?: () => void;
}

/** What a step will show, and the way to change it. */
export function StepSetUp({ tool, preset, geometry, onTakeCurrent }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const units = useUnits(geometry);
  const { stimulus } = TOOL_MODULES[tool];
  const scene = useMemo(
    () => sceneOn({ tool, preset: { ...preset, ...stimulus?.previewAs } }, geometry),
    [tool, preset, stimulus, geometry],
  );
  const caution = cautionFor(scene);

  /** Opens the tool on this step's settings, and takes whatever is changed there. */
  function changeInTool() {
    const { rules, lastUsed } = TOOL_MODULES[tool].setUp!;
    const before = JSON.stringify(lastUsed());
    const stop = navigator.addListener('focus', () => {
      stop();
      if (JSON.stringify(lastUsed()) !== before) onTakeCurrent?.();
    });
    navigator.navigate(tool, onTakeCurrent && presetToLink(rules, preset));
  }

  return (
    <Section title={t('lessons.setUp')}>
      <Text style={styles.summary}>{describeSetUp({ tool, preset }, geometry).join(' · ') || t(`${tool}.name`)}</Text>
      {scene && (
        <View style={styles.preview}>
          <Preview key={tool} scene={scene} />
        </View>
      )}
      <Figures
        figures={stimulus?.figures(preset, geometry, units) ?? plainFigures({ tool, preset }, geometry, units)}
      />
      {caution && <Note caution text={caution} />}
      <View style={styles.buttons}>
        <Button
          glyph={SlidersHorizontal}
          label={t('lessons.changeSetUp')}
          onPress={changeInTool}
          style={styles.button}
        />
        {onTakeCurrent && <Button label={t('lessons.takeCurrent')} onPress={onTakeCurrent} style={styles.button} />}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  summary: { paddingVertical: 8 },
  preview: { height: 120, borderRadius: RADIUS_PX, overflow: 'hidden', borderWidth: 1, borderColor: colours.rule },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
}));
