import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { isHandCard } from '../../technique/cards';
import { hasAnswer, type Slide } from '../slide';
import { CardSlide, SignSlide } from './referenceSlides';
import { Sheet } from './Sheet';
import { PatientSlideView, QuestionSlide, TextSlide } from './slides';
import { ExitAndPrevious, type LessonPosition, Progress } from './StepButtons';
import { useClicker } from './useClicker';
import { usePause } from './useStepClock';
import { useTextZoom } from './useTextZoom';

interface Props {
  place: LessonPosition<Slide>;
  builtIn: boolean;
}

/** A step that runs no tool. A click shows its answer, if it has one, and the next click moves on. */
export function SlideView({ place, builtIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { step: slide } = place;
  const zoom = useTextZoom();
  const { wide, largeText } = useLayout();
  const [paused, toggle] = usePause(useReducedMotion());
  const [answered, setAnswered] = useState(false);
  const asking = hasAnswer(slide) && !answered;

  // A slide waits anyway, so its pause holds only its own picture.
  const move = (by: 1 | -1) => place.move(by, false);
  const next = () => (asking ? setAnswered(true) : move(1));
  const previous = () => (answered ? setAnswered(false) : move(-1));
  useClicker(next, previous);

  const moves = slide.kind === 'patient' || (slide.kind === 'card' && isHandCard(slide.card));
  const glyph = asking ? Eye : ArrowRight;
  const kitsWords = builtIn || slide.kind === 'sign' || slide.kind === 'card';
  return (
    <Sheet>
      <View style={[styles.slide, { paddingHorizontal: MARGIN_PX * zoom }]}>
        <Progress place={place} zoom={zoom} />
        <View testID="slide" style={styles.fill}>
          {slide.kind === 'patient' && <PatientSlideView {...{ slide, zoom, paused, asking }} />}
          {slide.kind === 'sign' && <SignSlide {...slide} zoom={zoom} />}
          {slide.kind === 'card' && <CardSlide {...slide} {...{ zoom, paused }} />}
          {slide.kind === 'text' && <TextSlide {...slide} zoom={zoom} />}
          {slide.kind === 'question' && <QuestionSlide {...slide} {...{ zoom, asking }} />}
        </View>
        <View style={wide ? styles.row : styles.stacked}>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} zoom={zoom} style={wide && styles.fill}>
            {kitsWords ? t('lessons.about') : ''}
          </Text>
          <View style={styles.row}>
            <ExitAndPrevious place={place} onPrevious={() => move(-1)} />
            {moves && (
              <IconButton
                kind="outlined"
                glyph={paused ? Play : Pause}
                label={t(paused ? 'stage.resume' : 'stage.pause')}
                onPress={toggle}
              />
            )}
            <Button
              kind="primary"
              glyph={wide || largeText ? glyph : undefined}
              mirrors
              iconOnly={largeText}
              label={t(asking ? 'lessons.showAnswer' : 'lessons.next')}
              onPress={next}
              style={wide ? styles.main : styles.fill}
            />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, paddingVertical: 12, gap: 8 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stacked: { gap: 8 },
  main: { minWidth: 180 },
});
