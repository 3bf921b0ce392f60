import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { PanelRoom } from '@/stage/ControlPanel';
import { Button, IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { nameOfStep } from '../describeStep';
import type { Step } from '../lesson';

/** A step's place in its lesson, and the ways out of it. */
export interface LessonPosition<S extends Step = Step> {
  step: S;
  index: number;
  count: number;
  /** Goes to a neighbouring step. A lesson that is paused stays so. */
  move(by: 1 | -1, paused: boolean): void;
  exit(): void;
}

/** One mark a step, and where the lesson stands in words. */
export function Progress({
  place: { step, index, count },
  zoom = 1,
}: {
  place: LessonPosition;
  zoom?: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = { number: formatNumber(index + 1), total: formatNumber(count), tool: nameOfStep(step) };
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.marks}>
        {Array.from({ length: count }, (_, i) => (
          <View
            key={i}
            style={[styles.mark, { height: 3 * zoom }, i < index && styles.done, i === index && styles.current]}
          />
        ))}
      </View>
      <Text role="heading" aria-level={1} variant="caption" tone="muted" zoom={zoom}>
        {t('lessons.place', words)}
      </Text>
    </View>
  );
}

/** The first two buttons of every step, for a row. */
export function ExitAndPrevious({ place, onPrevious }: { place: LessonPosition; onPrevious: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton kind="outlined" glyph={X} label={t('stage.exit')} onPress={place.exit} />
      <IconButton
        kind="outlined"
        glyph={SkipBack}
        mirrors
        label={t('lessons.previous')}
        disabled={place.index === 0}
        onPress={onPrevious}
      />
    </>
  );
}

interface Props {
  place: LessonPosition;
  paused: boolean;
  /** Missing when the step cannot be shown. */
  onToggle?: () => void;
}

export function StepButtons({ place, paused, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useLayout();
  const room = use(PanelRoom);
  return (
    <View style={styles.transport}>
      <ExitAndPrevious place={place} onPrevious={() => place.move(-1, paused)} />
      <Button
        kind="primary"
        glyph={paused ? Play : Pause}
        label={t(paused ? 'stage.resume' : 'stage.pause')}
        iconOnly={room ? room === 'mainOnly' || room === 'icons' : largeText}
        disabled={!onToggle}
        onPress={() => onToggle?.()}
        style={styles.main}
      />
      <IconButton
        kind="outlined"
        glyph={SkipForward}
        mirrors
        label={t('lessons.next')}
        onPress={() => place.move(1, paused)}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  progress: { gap: 6 },
  marks: { flexDirection: 'row', gap: 3 },
  mark: { flex: 1, backgroundColor: colours.rule },
  done: { backgroundColor: colours.edge },
  current: { backgroundColor: colours.accent },
  transport: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  main: { flexGrow: 1 },
}));
