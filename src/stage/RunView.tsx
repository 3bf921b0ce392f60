import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeys } from '@/device/controls/useKeys';
import { display } from '@/device/screen/display';
import { useOnBackground } from '@/device/useOnBackground';
import type { Key } from '@/i18n/language';
import { Figures } from '@/stimulus/Figures';
import type { Scene } from '@/stimulus/scene';
import { SceneView } from '@/stimulus/SceneView';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { ControlPanel } from './ControlPanel';
import { PauseChoices } from './PauseChoices';
import { placesFor } from './placement';
import { StageSurface } from './StageSurface';
import { Steering } from './Steering';
import { useChime } from './useChime';
import { useControls } from './useControls';
import type { Run } from './useRun';
import { WrittenCue } from './WrittenCue';

/** How to pause, steer and leave a running scene, with what this device has. */
function hintFor({ tapSteps, steering, guard }: Scene): Key {
  if (display.desktop) return steering ? 'stage.hintArrows' : 'stage.hintKeys';
  if (guard) return 'stage.hintGuard';
  return tapSteps ? 'stage.hintStep' : steering === 'turn' ? 'stage.hintTurn' : 'stage.hint';
}

interface Props {
  run: Run;
  onExit: () => void;
  /** The children hold something that the examiner must see, so the controls stay. */
  caution?: boolean;
  /** The screen already faces the person, so the controls wait for a pause. */
  turnedAway?: boolean;
  /** Enlarges the cues and the panel, for a projector. */
  zoom?: number;
  buttons: ReactNode;
  /** Go at the top of the controls. */
  children: ReactNode;
}

/** A run on the whole screen: its picture, written cue and controls, and the touches and keys that steer it. */
export function RunView({ run, onExit, caution = false, turnedAway, zoom = 1, buttons, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scene, geometry, phase, paused, cue, steer, togglePause } = run;
  useOnBackground(run.pause);

  const textScale = zoom * useLayout().textScale;
  const stopped = paused || phase === 'ended';
  const controls = useControls(stopped || caution, !turnedAway);
  useChime(Boolean(scene.chime) && phase === 'showing' && !paused);
  const places = placesFor(scene, geometry, { stopped, atS: run.markS, textScale });
  // Where the target's path leaves no room for the controls, whatever calls for them pauses it.
  useKeys(places.panel ? {} : { Tab: run.pause });
  const makeRoom = useEffectEvent(() => places.panel || run.pause());
  useEffect(() => void (caution && makeRoom()), [caution]);

  const tapSteps = scene.tapSteps && phase === 'showing' && !paused;
  const turnOrStep = (turn: 'L' | 'R' | 'U' | 'D', step: 'next' | 'previous') => () =>
    steer(scene.steering === 'turn' ? turn : step);
  useKeys({
    ' ': togglePause,
    ArrowLeft: turnOrStep('L', 'previous'),
    ArrowRight: turnOrStep('R', 'next'),
    ArrowUp: turnOrStep('U', 'previous'),
    ArrowDown: turnOrStep('D', 'next'),
    PageUp: turnOrStep('L', 'previous'),
    PageDown: turnOrStep('R', 'next'),
  });

  const words = cue && t(cue.key, { count: cue.count });
  return (
    <>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scene.background }]} />
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, scene.target && styles.target, phase === 'leadIn' && styles.unseen]}
      >
        <SceneView
          scene={scene.target ? { ...scene, background: 'transparent' } : scene}
          clock={run.clock}
          size={geometry}
        />
      </View>
      {phase === 'leadIn' ? (
        <View style={[StyleSheet.absoluteFill, styles.leadIn]}>
          <Text aria-live="polite" variant="display" centred style={styles.count}>
            {words}
          </Text>
          <Text tone="muted" centred>
            {t('stage.turnRound')}
          </Text>
        </View>
      ) : (
        <WrittenCue text={stopped ? null : words} area={places.cue} textScale={textScale} always={scene.writesCues} />
      )}
      <StageSurface
        label={t(tapSteps ? 'stage.tapToStep' : paused ? 'stage.tapToResume' : 'stage.tapToPause')}
        onTap={tapSteps ? () => steer('next') : togglePause}
        repeats={tapSteps}
        guarded={scene.guard}
        onLongPress={run.pause}
        onSwipe={(direction) => (direction === 'D' ? onExit() : steer(direction))}
      />
      <ControlPanel
        area={places.panel}
        controls={controls}
        zoom={zoom}
        buttons={
          <>
            {stopped && <Steering run={run} />}
            {!(scene.guard && controls.lingering) && buttons}
          </>
        }
      >
        {children}
        {paused && <PauseChoices run={run} />}
        {stopped && words && phase !== 'leadIn' ? (
          <Text aria-live="polite" variant="heading" zoom={zoom}>
            {words}
          </Text>
        ) : null}
        {stopped ? (
          <Figures figures={run.figures()} />
        ) : (
          <Text variant="caption" tone="muted" centred>
            {t(hintFor(scene))}
          </Text>
        )}
      </ControlPanel>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  leadIn: { justifyContent: 'center', padding: 32, backgroundColor: colours.paper, pointerEvents: 'none' },
  count: { fontSize: 96, lineHeight: 120 },
  // The rest keeps clear of it, but only from the render after it has moved. On top, it shows in that frame too.
  target: { zIndex: 2, pointerEvents: 'none' },
  unseen: { opacity: 0 },
}));
