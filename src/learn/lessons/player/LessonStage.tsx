import i18next from 'i18next';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { speak } from '@/i18n/speech';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { TOOL_MODULES } from '@/tools/modules';
import { Button } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Text } from '@/ui/Text';
import { MARGIN_PX, themedStyles } from '@/ui/theme';

import { type Lesson, presetOn, sceneOn, textOf } from '../lesson';
import { lightOf } from '../light';
import { Briefing } from './Briefing';
import { MovingStep } from './MovingStep';
import type { LessonPosition } from './StepButtons';
import { ToolStep } from './ToolStep';

function Sheet({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  return <View style={[styles.sheet, clear]}>{children}</View>;
}

interface StepViewProps {
  place: LessonPosition;
  language: string;
  steps: Lesson['steps'];
  /** The lesson was paused when it moved here. */
  paused: boolean;
}

/** One step, from its instruction to its end. Leaving it unmounts whatever it had going. */
function StepView({ place, language, steps, paused }: StepViewProps): ReactNode {
  const { step } = place;
  const { stimulus, Step } = TOOL_MODULES[step.tool];
  const geometry = useScreenGeometry('stage');
  const reducedMotion = useReducedMotion();
  // Defaults are taken once, so that turning the device does not change a step that is under way.
  const [preset] = useState(() => presetOn(step, geometry));
  const scene = useMemo(() => sceneOn({ tool: step.tool, preset }, geometry), [step.tool, preset, geometry]);
  const [restsBefore] = useState(() => lightOf(steps, geometry).restsBefore[place.index]);

  const [phase, setPhase] = useState<'briefing' | 'showing' | 'lostRoom'>('briefing');
  if (phase === 'showing' && scene?.fits === false) setPhase('lostRoom');

  if (phase !== 'showing') {
    const startPaused =
      paused || reducedMotion || restsBefore || phase === 'lostRoom' || Boolean(scene?.photosensitiveRisk);
    return (
      <Sheet>
        <Briefing {...{ place, language, scene, restsBefore, startPaused }} onBegin={() => setPhase('showing')} />
      </Sheet>
    );
  }
  if (stimulus) return <MovingStep {...{ place, stimulus, preset, geometry }} />;
  return <Sheet>{Step && <ToolStep {...{ place, Step, preset }} />}</Sheet>;
}

function Finished({ name, onAgain, onExit }: { name: string; onAgain: () => void; onExit: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => speak({ key: 'lessons.finished' }), []);
  return (
    <Sheet>
      <View style={styles.ending}>
        <Text role="heading" aria-level={1} aria-live="polite" variant="display" centred>
          {t('lessons.finished')}
        </Text>
        <Text tone="muted" centred>
          {name}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button glyph={Play} label={t('stage.again')} onPress={onAgain} style={styles.button} />
        <Button kind="primary" label={t('common.done')} onPress={onExit} style={styles.button} />
      </View>
    </Sheet>
  );
}

/** Plays a lesson on the whole screen. */
export function LessonStage(): ReactNode {
  const exit = useStageExit();
  const { name, steps, language = i18next.language } = useParams<'lessonStage'>().lesson;
  const [{ index, paused }, goTo] = useState({ index: 0, paused: false });

  const place: LessonPosition = {
    step: steps[index],
    index,
    count: steps.length,
    // A step's time and its own end may fall together, and must still move on by one.
    move: (by, stayPaused) => goTo({ index: Math.max(0, index + by), paused: stayPaused }),
    exit,
  };
  return (
    <StageFrame>
      {index < steps.length ? (
        <StepView key={index} {...{ place, language, steps, paused }} />
      ) : (
        <Finished name={textOf(name)} onAgain={() => goTo({ index: 0, paused: false })} onExit={exit} />
      )}
    </StageFrame>
  );
}

const useStyles = themedStyles((colours) => ({
  sheet: { flex: 1, backgroundColor: colours.paper },
  ending: { flex: 1, justifyContent: 'center', gap: 8, padding: MARGIN_PX },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: MARGIN_PX,
  },
  button: { flexGrow: 1 },
}));
