import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';
import { formatNumber } from '@/i18n/numbers';
import { formatIn, MM } from '@/i18n/units';
import { useScale } from '@/storage/calibration';
import { SIZES_MM } from '@/tools/gauge/layout';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { COLOURS, FixedScheme, RADIUS_PX, TOUCH_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { EYE_MM, StillEye } from '../face/StillEye';
import { Exercise } from './Exercise';
import { sizeQuestion } from './questions';
import { useQuiz } from './useQuiz';

/** The gauge is a printed card, so its circles are as black as a pupil in either theme. */
const CARD = COLOURS.light;
/** The width of the card that is held beside the eye. */
const HELD_MM = 12;
/** Without a calibration nothing is true to size, so the drawing is simply made easy to see. */
const EASY_PX_PER_MM = 10;

function Circle({ diameterPx }: { diameterPx: number }): ReactNode {
  return <View style={[styles.circle, { width: diameterPx, height: diameterPx, borderRadius: diameterPx / 2 }]} />;
}

interface GaugeProps {
  pxPerMm: number;
  chosen: number | null;
  onChoose: (mm: number) => void;
}

function GaugeCard({ pxPerMm, chosen, onChoose }: GaugeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FixedScheme value="light">
      <Direction ltr role="radiogroup" aria-label={t('gauge.name')} style={styles.card}>
        {SIZES_MM.map((mm) => (
          <Pressable
            key={mm}
            role="radio"
            aria-label={formatIn(MM, mm)}
            aria-checked={mm === chosen}
            onPress={() => onChoose(mm)}
            {...pressOnSpace(() => onChoose(mm))}
            style={({ pressed }) => [styles.slot, (pressed || mm === chosen) && styles.chosen]}
          >
            <View style={styles.middle}>
              <Circle diameterPx={mm * pxPerMm} />
            </View>
            <Text variant="label" centred>
              {formatNumber(mm)}
            </Text>
          </Pressable>
        ))}
      </Direction>
    </FixedScheme>
  );
}

export function SizeExercise(): ReactNode {
  const { t } = useTranslation();
  const quiz = useQuiz(sizeQuestion);
  const { pupilMm, answer } = quiz.question;
  const [chosen, setChosen] = useState<number | null>(null);

  // Eye and circles always share one scale, so the answer holds whether or not that is the true one.
  const { pxPerMm: truePxPerMm, calibrated } = useScale();
  const { widthPx, heightPx } = useLayout();
  const roomPx = (widthPx > heightPx ? widthPx / 2 : widthPx) - 40;
  const pxPerMm = Math.min(calibrated ? truePxPerMm : EASY_PX_PER_MM, roomPx / (EYE_MM.width + HELD_MM));

  const picture = () => (
    <Direction ltr style={styles.pair}>
      <View style={[styles.held, { width: HELD_MM * pxPerMm }]}>
        {chosen !== null && <Circle diameterPx={chosen * pxPerMm} />}
      </View>
      <StillEye pupilMm={pupilMm} pxPerMm={pxPerMm} />
    </Direction>
  );

  const { given } = quiz;
  const good = given === answer;
  const miss = given === null || good ? [] : [t(given > answer ? 'practice.size.large' : 'practice.size.small')];
  const feedback = {
    good,
    title: t(good ? 'practice.right' : 'practice.wrong', { answer: formatIn(MM, answer) }),
    reasons: [t('practice.size.drawn', { size: formatIn(MM, pupilMm) }), ...miss, t('practice.size.rule')],
  };

  function check() {
    quiz.answer(chosen!);
    setChosen(answer);
  }
  function next() {
    quiz.next();
    setChosen(null);
  }
  return (
    <Exercise
      title={t('practice.size.name')}
      picture={picture}
      prompt={t('practice.size.prompt')}
      feedback={given === null ? null : feedback}
      score={quiz.score}
      action={
        given === null
          ? { label: t('practice.check'), disabled: chosen === null, onPress: check }
          : { label: t('practice.next'), onPress: next }
      }
    >
      <GaugeCard pxPerMm={pxPerMm} chosen={chosen} onChoose={setChosen} />
      {!(calibrated && pxPerMm === truePxPerMm) && (
        <Text variant="caption" tone="muted">
          {t('practice.size.scale')}
        </Text>
      )}
    </Exercise>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', borderRadius: RADIUS_PX, overflow: 'hidden', borderWidth: 1, borderColor: CARD.rule },
  held: { alignItems: 'center', justifyContent: 'center', backgroundColor: CARD.card },
  circle: { backgroundColor: '#000000' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADIUS_PX,
    borderWidth: 1,
    borderColor: CARD.rule,
    backgroundColor: CARD.card,
  },
  slot: {
    flexGrow: 1,
    // Five small circles on one line, and four large on the next.
    flexBasis: '18%',
    minWidth: TOUCH_PX,
    padding: 4,
    gap: 2,
    borderRadius: RADIUS_PX,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: CARD.accent },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
