import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import type { Size } from '@/optics/geometry';
import { type Clock, createClock } from '@/stimulus/clock';
import type { Kit } from '@/stimulus/kit';
import type { Showing, Stimulus } from '@/stimulus/scene';
import { SceneView } from '@/stimulus/SceneView';
import type { Preset } from '@/stimulus/specs';
import { useFrameSeconds } from '@/stimulus/useFrameSeconds';
import { themedStyles } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { inLeadIn, type Moment, stimulusSeconds } from './moments';

interface Props {
  kit: Kit;
  showing: Showing<Preset> | null;
  moment: Moment;
  videoClock: Clock;
}

type MotionProps = Omit<Props, 'kit'> & { stimulus: Stimulus; showing: Showing<Preset>; size: Size };

function Motion({ stimulus, showing, moment, videoClock, size }: MotionProps): ReactNode {
  const [clock] = useState(() => createClock(stimulusSeconds(moment, videoClock.now())));
  useEffect(() => {
    const follow = () =>
      clock.set(moment.state === 'running' ? videoClock.rate() : 0, stimulusSeconds(moment, videoClock.now()));
    follow();
    return videoClock.subscribe(follow);
  }, [clock, moment, videoClock]);
  const seconds = useFrameSeconds(clock);
  const scene = useMemo(() => stimulus.scene(showing), [stimulus, showing]);
  return (
    <SceneView mirrored scene={scene} seconds={seconds} size={size} scale={size.widthPx / showing.field.widthPx} />
  );
}

/** A miniature of the screen that the person saw, drawn from the examiner's side so that it moves with their eyes. */
export function Replay({ kit, showing, moment, videoClock }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, onLayout] = useMeasured();

  function picture() {
    if (!room || !showing || inLeadIn(moment)) return null;
    const { field } = showing;
    const scale = Math.min(room.widthPx / field.widthPx, room.heightPx / field.heightPx);
    const size = { widthPx: field.widthPx * scale, heightPx: field.heightPx * scale };
    if (kit.stimulus) return <Motion stimulus={kit.stimulus} {...{ showing, moment, videoClock, size }} />;
    return (
      <View style={styles.mirrored}>
        <Painting drawing={kit.still!(showing, size)} />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={t('player.stimulus')} style={styles.pane} onLayout={onLayout}>
      <View style={styles.centre}>{picture()}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colours.sunken },
  centre: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
