import Columns4 from 'lucide-react-native/icons/columns-4';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pipette from 'lucide-react-native/icons/pipette';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { pressOnSpace } from '@/device/controls/access';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles, TOUCH_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { type Examiner, inUse, type Tool, TOOLS } from './examiner';

const GLYPHS = {
  target: LocateFixed,
  cover: EyeOff,
  torch: Flashlight,
  drops: Pipette,
  head: UserRound,
  drum: Columns4,
};

function ToolButton({ tool, examiner }: { tool: Tool; examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useLayout();
  const chosen = useStore(examiner.hands, (state) => state.tool === tool);
  const acting = useStore(examiner.hands, (state) => state.tool !== tool && inUse(tool, state));
  const name = t(`patient.tool.${tool}`);
  const take = () => examiner.take(tool);
  const tone = chosen ? 'paper' : 'ink';
  return (
    <Pressable
      role="radio"
      aria-label={acting ? t('patient.inUse', { tool: name }) : name}
      aria-checked={chosen}
      onPress={take}
      {...pressOnSpace(take)}
      style={({ pressed, hovered }) => [styles.tool, (pressed || hovered) && styles.pressed, chosen && styles.chosen]}
    >
      <Icon glyph={GLYPHS[tool]} tone={tone} />
      {!largeText && (
        <Text variant="caption" tone={tone} centred>
          {name}
        </Text>
      )}
      {acting && <View style={styles.dot} />}
    </Pressable>
  );
}

/** The six tools. A dot marks one that still acts on the patient while another is in hand. */
export function ToolBar({ examiner }: { examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('patient.tools')} style={useStyles().bar}>
      {TOOLS.map((tool) => (
        <ToolButton key={tool} {...{ tool, examiner }} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderTopWidth: 1, borderColor: colours.rule },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_PX,
    minHeight: 50,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS_PX,
  },
  pressed: { backgroundColor: colours.sunken },
  chosen: { backgroundColor: colours.ink },
  dot: {
    position: 'absolute',
    top: 4,
    end: '18%',
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colours.accent,
  },
}));
