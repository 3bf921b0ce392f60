import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clamp } from '@/optics/geometry';
import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { Face, FACE_ASPECT, EyeLabels } from '../face/Face';
import type { FaceId } from '../face/faces';
import { Caption, SpokenCaption } from '../help/Caption';
import { TheirView } from '../help/TheirView';
import { Trace } from '../help/Trace';
import type { Lesion } from '../physiology/lesions';
import { FaceGrip } from './FaceGrip';
import { LidButtons } from './LidButtons';
import type { Running } from './useExamination';

export const HELP = ['caption', 'trace', 'theirView'] as const;

export type Help = (typeof HELP)[number];

/** The shapes between which the face fills its room: from forehead to nostrils, and the eyes from temple to temple. */
const [TALLEST_ASPECT, FLATTEST_ASPECT] = [1.1, 1.1 * FACE_ASPECT];
const PANEL_PX = 104;
const COLUMN_MIN_PX = 230;
const GAP_PX = 8;

function Transport({ running: { examiner, playing } }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const { hands } = examiner;
  const rates = [
    { value: 1, label: t('model.fullSpeed') },
    { value: 0.25, label: t('model.quarterSpeed') },
  ];
  return (
    <View style={styles.transport}>
      <IconButton
        glyph={playing ? Pause : Play}
        label={t(playing ? 'stage.pause' : 'model.play')}
        onPress={() => hands.setState({ playing: !playing })}
      />
      <Choice
        hideLabel
        label={t('setUp.speed')}
        options={rates}
        value={useStore(hands, (state) => state.rate)}
        onChange={(rate) => hands.setState({ rate })}
      />
    </View>
  );
}

interface Props {
  running: Running;
  lesions: readonly Lesion[];
  face: FaceId;
  help: readonly Help[];
  /** Written under the face. */
  title?: string;
  words: boolean;
  controls: boolean;
  zoom: number;
}

/** The face, in all the room that the side labels and the help leave it. */
export function PatientView({ running, lesions, face, help, title, words, controls, zoom }: Props): ReactNode {
  const { pose, held, examiner } = running;
  const { textScale, largeText } = useLayout();
  const [room, onLayout] = useMeasured();
  const size = room && {
    widthPx: Math.floor(Math.min(room.widthPx, room.heightPx * FLATTEST_ASPECT)),
    heightPx: Math.floor(Math.min(room.heightPx, room.widthPx / TALLEST_ASPECT)),
  };
  const [captioned, trace, theirView] = HELP.map((kind) => words && help.includes(kind));
  const panels = Number(trace) + Number(theirView);
  // Where there is room the caption joins the panels in one row, which leaves the face more height.
  const oneRow = !!room && panels > 0 && room.widthPx > (panels + 1) * COLUMN_MIN_PX * zoom * textScale;
  const columns = Math.max(1, panels + Number(oneRow && captioned));
  const panel = room && {
    widthPx: Math.floor(clamp((room.widthPx - GAP_PX) / columns - GAP_PX, 0, 440 * zoom)),
    heightPx: Math.round(PANEL_PX * zoom),
  };
  const transport = controls && <Transport running={running} />;
  const caption = captioned && <Caption pose={pose} zoom={zoom} />;
  return (
    <View style={styles.view}>
      <View style={styles.room} onLayout={onLayout}>
        {size && (
          <Direction ltr style={[styles.face, { bottom: words ? 0 : (room.heightPx - size.heightPx) / 2 }]}>
            <Face {...{ pose, held, face }} {...size} />
            <FaceGrip {...{ running, size }} showsTarget={!controls} />
            {controls && (
              <LidButtons {...{ lesions, examiner }} small={textScale > 1 || size.widthPx > 1.6 * size.heightPx} />
            )}
          </Direction>
        )}
      </View>
      {size && words && (
        <EyeLabels widthPx={size.widthPx} zoom={zoom}>
          {!largeText && transport}
        </EyeLabels>
      )}
      {largeText && <View style={styles.ownLine}>{transport}</View>}
      {words && title ? (
        <Text variant="title" centred zoom={zoom} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {words && !caption && <SpokenCaption pose={pose} />}
      {!oneRow && caption}
      {panel && panels > 0 && (
        <View style={styles.panels}>
          {oneRow && caption && <View style={{ width: panel.widthPx }}>{caption}</View>}
          {trace && <Trace pose={pose} {...panel} />}
          {theirView && <TheirView {...{ pose, lesions }} {...panel} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
  room: { flexGrow: 1, minHeight: 110 },
  // Out of the flow, so that the room can shrink under it.
  face: { position: 'absolute', alignSelf: 'center' },
  ownLine: { alignItems: 'center', paddingTop: 4 },
  title: { marginBottom: 6, paddingHorizontal: 8 },
  transport: { flexDirection: 'row', alignItems: 'center', marginTop: -6, marginBottom: -4 },
  panels: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: GAP_PX, paddingBottom: 4 },
});
