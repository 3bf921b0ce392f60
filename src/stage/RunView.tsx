import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeys } from '@/device/controls/useKeys';
import { useOnBackground } from '@/device/useOnBackground';
import type { Size } from '@/optics/geometry';
import { SceneView } from '@/stimulus/SceneView';
import { useFrameSeconds } from '@/time/useFrameSeconds';
import { LiveRegion } from '@/ui/LiveRegion';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import { StageSurface } from './StageSurface';
import type { Run } from './useRun';

interface Props {
  run: Run;
  size: Size;
  onExit: () => void;
}

/** A run on the whole screen: its picture and written cue, and the touches and keys that steer it. */
export function RunView({ run, size, onExit }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = useFrameSeconds(run.clock);
  const { scene, phase, paused, cue, steer } = run;
  useOnBackground(run.pause);

  const togglePause = paused ? run.resume : run.pause;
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
      <View style={StyleSheet.absoluteFill}>
        <SceneView scene={scene} seconds={seconds} size={size} />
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
        <LiveRegion text={words} style={styles.cueBand}>
          {words ? (
            <Text centred style={styles.cue}>
              {words}
            </Text>
          ) : null}
        </LiveRegion>
      )}
      <StageSurface
        label={t(tapSteps ? 'stage.tapToStep' : paused ? 'stage.tapToResume' : 'stage.tapToPause')}
        onTap={tapSteps ? () => steer('next') : togglePause}
        onLongPress={run.pause}
        onSwipe={(direction) => (direction === 'D' ? onExit() : steer(direction))}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  leadIn: { justifyContent: 'center', padding: 32, backgroundColor: colours.paper, pointerEvents: 'none' },
  count: { fontSize: 96, lineHeight: 120 },
  // Between the top and middle rows of gaze positions, where neither a target nor the controls ever stand.
  cueBand: {
    position: 'absolute',
    top: '14%',
    height: '28%',
    width: '100%',
    paddingHorizontal: 24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  cue: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS_PX,
    overflow: 'hidden',
    color: colours.muted,
    backgroundColor: colours.paper,
  },
}));
