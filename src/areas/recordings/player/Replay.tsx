import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import type { FeatureModule } from '@/feature/featureModule';
import { fitted } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import type { SceneInput, Stimulus } from '@/stimulus/scene';
import { SceneView } from '@/stimulus/SceneView';
import { type Clock, createClock } from '@/time/clock';
import { themedStyles } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { inLeadIn, type ReplayState, stimulusSeconds } from './replayStates';

interface Props {
  feature: FeatureModule;
  sceneInput: SceneInput<Preset> | null;
  replayState: ReplayState;
  videoClock: Clock;
  /** On a black page, where only a hairline sets it off. */
  bare?: boolean;
}

type MotionProps = Omit<Props, 'feature' | 'bare'> & { stimulus: Stimulus; sceneInput: SceneInput<Preset>; size: Size };

function Motion({ stimulus, sceneInput, replayState, videoClock, size }: MotionProps): ReactNode {
  const [clock] = useState(() => createClock(stimulusSeconds(replayState, videoClock.now())));
  useEffect(() => {
    const follow = () =>
      clock.set(
        replayState.state === 'running' ? videoClock.rate() : 0,
        stimulusSeconds(replayState, videoClock.now()),
      );
    follow();
    return videoClock.subscribe(follow);
  }, [clock, replayState, videoClock]);
  const scene = useMemo(() => stimulus.scene(sceneInput), [stimulus, sceneInput]);
  return (
    <SceneView mirrored scene={scene} clock={clock} size={size} scale={size.widthPx / sceneInput.geometry.widthPx} />
  );
}

/** A miniature of the screen that the person saw, drawn from the examiner's side so that it moves with their eyes. */
export function Replay({ feature, sceneInput, replayState, videoClock, bare }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, onLayout] = useMeasured();

  function picture() {
    if (!room || !sceneInput || inLeadIn(replayState)) return null;
    const { geometry } = sceneInput;
    const edgesPx = bare ? 4 : 0;
    const size = fitted(geometry, { widthPx: room.widthPx - edgesPx, heightPx: room.heightPx - edgesPx });
    if (feature.stimulus)
      return <Motion stimulus={feature.stimulus} {...{ sceneInput, replayState, videoClock, size }} />;
    return (
      <View style={styles.mirrored}>
        <Painting drawing={feature.still!(sceneInput, size)} />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('player.stimulus')}
      style={[styles.pane, !bare && styles.ground]}
      onLayout={onLayout}
    >
      <View style={styles.centre}>
        <View style={bare && styles.hairline}>{picture()}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pane: { flex: 1, overflow: 'hidden' },
  ground: { backgroundColor: colours.sunken },
  hairline: { borderWidth: 1, borderColor: colours.rule },
  centre: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
