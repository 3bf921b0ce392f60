import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EYES_AS_CHARTED } from '@/optics/eye';
import type { Size } from '@/optics/geometry';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { RADIUS_PX } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { Face, EyeLabels } from '../face/Face';
import type { FaceId } from '../face/faces';
import { Caption, SpokenCaption } from '../help/Caption';
import { SeenChart } from '../help/SeenChart';
import { nameOfEye } from '../help/words';
import type { Lesion } from '../physiology/lesions';
import type { TellingTest } from '../physiology/tellingTests';
import { usePatient } from '../physiology/usePatient';
import { TestBar } from './TestBar';
import { type TestRun, useTestRun } from './useTestRun';

/** The picture's shape. A tilted head needs the taller one to keep both eyes in it. */
const [ASPECT, TILTED_ASPECT] = [2.1, 1.65];
const GAP_PX = 8;

interface PatientProps {
  lesions: readonly Lesion[];
  face?: FaceId;
  /** Enlarges the words for a projector. */
  zoom?: number;
  /** Writes what the eyes are doing, or tells only a screen reader. It names signs, and never a condition. */
  findings?: boolean | 'spoken';
  /** Fits the parent's height as well as its width. */
  fill?: boolean;
}

function Charts({ lesions, size }: { lesions: readonly Lesion[]; size: Size }): ReactNode {
  const sidePx = Math.floor(Math.min(size.heightPx, (size.widthPx - GAP_PX) / 2));
  return (
    <Direction ltr style={[styles.charts, { width: size.widthPx }]}>
      {EYES_AS_CHARTED.map((eye) => (
        <SeenChart key={eye} {...{ lesions, eye, sidePx }} />
      ))}
    </Direction>
  );
}

function ChartLabels({ widthPx, zoom }: { widthPx: number; zoom?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Direction ltr aria-hidden style={[styles.chartLabels, { width: widthPx }]}>
        {EYES_AS_CHARTED.map((eye) => (
          <Text key={eye} variant="caption" tone="muted" centred zoom={zoom} style={styles.fill}>
            {nameOfEye(eye)}
          </Text>
        ))}
      </Direction>
      <Text variant="label" centred zoom={zoom}>
        {t('help.theirView')}
      </Text>
    </>
  );
}

/** One patient who undergoes a running test. In a test of the fields, it shows their two Amsler charts. */
export function TestedPatient({
  run,
  lesions,
  face,
  zoom,
  findings,
  fill,
}: PatientProps & { run: TestRun }): ReactNode {
  const pose = usePatient(lesions, run.inputsAt, run.seconds, run.script);
  const [room, onLayout] = useMeasured();
  const aspect = run.test.steps.some(({ tiltDeg }) => tiltDeg) ? TILTED_ASPECT : ASPECT;
  const widthPx = room ? Math.floor(Math.min(room.widthPx, room.heightPx * aspect)) : 0;
  const size = { widthPx, heightPx: Math.floor(widthPx / aspect) };
  return (
    <View style={fill && styles.fill}>
      <View style={fill ? styles.room : { aspectRatio: aspect }} onLayout={onLayout}>
        {room && (
          <View style={styles.picture}>
            {run.ofFields ? <Charts {...{ lesions, size }} /> : <Face {...{ pose, face }} {...size} />}
          </View>
        )}
      </View>
      {room && (run.ofFields ? <ChartLabels {...{ widthPx, zoom }} /> : <EyeLabels {...{ widthPx, zoom }} />)}
      {findings &&
        !run.ofFields &&
        (findings === 'spoken' ? <SpokenCaption pose={pose} /> : <Caption {...{ pose, zoom }} />)}
    </View>
  );
}

interface Props extends PatientProps {
  test: TellingTest;
  /** Where this is given, the player has no buttons of its own. */
  paused?: boolean;
}

/** A patient who undergoes a test by themselves, again and again. Nothing in it names a condition. */
export function TestPlayer({ test, paused, ...patient }: Props): ReactNode {
  const run = useTestRun(test, paused);
  return (
    <View style={patient.fill && styles.fill}>
      <TestedPatient run={run} {...patient} />
      <TestBar run={run} zoom={patient.zoom} buttons={paused === undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { flex: 1, minHeight: 96 },
  // Out of the flow, so that the room can shrink under it.
  picture: { position: 'absolute', bottom: 0, alignSelf: 'center', borderRadius: RADIUS_PX, overflow: 'hidden' },
  charts: { flexDirection: 'row', justifyContent: 'space-around' },
  chartLabels: { flexDirection: 'row', alignSelf: 'center', paddingTop: 4 },
});
