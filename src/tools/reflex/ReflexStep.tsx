import { type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filming } from '@/capture/recorder';
import { createStageLog } from '@/capture/stageLog';
import { useCameraAccess } from '@/capture/useCameraAccess';
import { useRecording } from '@/capture/useRecording';
import type { StepProps } from '@/feature/featureModule';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Column, Footer } from '@/ui/Screen';
import { useColours } from '@/ui/theme';

import { Cue } from './light/Cue';
import { Flash } from './light/Flash';
import { ScreenOffer, useScreenMeanwhile } from './light/ScreenOffer';
import { SequenceTrace } from './light/SequenceTrace';
import { sourceStore, useLamp } from './light/source';
import { TorchPreview } from './light/TorchPreview';
import { type LightRun, useLight } from './light/useLight';
import type { ReflexPreset } from './preset';

/** Half a sequence shows nothing, so after a pause it starts again from its countdown. */
function useSequence({ preset, paused, onEnd, filming }: StepProps, ready: boolean): LightRun {
  const [log] = useState(createStageLog);
  const light = useLight(filming?.log ?? log, useScreenGeometry('stage'), onEnd);
  const follow = useEffectEvent((running: boolean) => (running ? light.run(preset as ReflexPreset) : light.stop()));
  useLayoutEffect(() => follow(ready && !paused), [ready, paused]);
  return light;
}

function ScreenStep(step: StepProps): ReactNode {
  return <Flash light={useSequence(step, true)} />;
}

function TorchStep(step: StepProps): ReactNode {
  const [log] = useState(createStageLog);
  const recorder = useRecording({ tool: 'reflex', log, facing: 'back' });
  const access = useCameraAccess().state;
  const waiting = !useScreenMeanwhile() && access === 'unanswered';
  const lamp = useLamp(recorder, access);
  const light = useSequence(step, lamp.ready && !waiting);
  if (waiting) {
    return (
      <Column>
        <ScreenOffer />
      </Column>
    );
  }
  return (
    <>
      <View style={styles.picture}>
        {access === 'granted' && <TorchPreview recorder={recorder} lamp={lamp} light={light} />}
        {lamp.source === 'torch' && <Cue cue={light.cue} />}
      </View>
      {lamp.source === 'screen' ? (
        <Flash light={light} />
      ) : (
        light.programme && (
          <Footer>
            <SequenceTrace phases={light.programme.phases} clock={light.programme.clock} />
          </Footer>
        )
      )}
    </>
  );
}

/** Over the picture of an examination's rear camera, with its torch. The cue is at the top, clear of the eyes. */
function FilmedStep(step: StepProps & { filming: Filming }): ReactNode {
  const { paper } = useColours();
  const light = useSequence(step, true);
  const [{ lit }, { torch }] = [light, step.filming];
  useLayoutEffect(() => {
    const unsubscribe = lit.subscribe((on) => torch.setState(on));
    return () => {
      unsubscribe();
      torch.setState(false);
    };
  }, [lit, torch]);
  return (
    <>
      <View style={styles.step}>
        <Cue cue={light.cue} />
      </View>
      {light.programme && (
        <View style={{ backgroundColor: paper }}>
          <Footer>
            <SequenceTrace phases={light.programme.phases} clock={light.programme.clock} />
          </Footer>
        </View>
      )}
    </>
  );
}

/** A sequence as a lesson's step. With the screen as the light, it never asks for the camera. */
export function ReflexStep(step: StepProps): ReactNode {
  const source = sourceStore.use((state) => state.source);
  const { filming } = step;
  function light() {
    if (filming?.facing === 'back') return <FilmedStep {...step} filming={filming} />;
    return source === 'torch' && !filming ? <TorchStep {...step} /> : <ScreenStep {...step} />;
  }
  return <View style={styles.step}>{light()}</View>;
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  picture: { flex: 1, justifyContent: 'flex-end', paddingBottom: 16 },
});
