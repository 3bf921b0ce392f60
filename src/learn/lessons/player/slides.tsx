import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { describeLesions } from '../../chooser/describe';
import { readLesions } from '../../physiology/lesions';
import { testFor } from '../../physiology/tellingTests';
import { TestPlayer } from '../../signs/TestPlayer';
import type { PatientSlide } from '../slide';
import { textOf, type Words } from '../words';

const COLUMN_PX = 680;

function Page({ zoom, children }: { zoom: number; children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, { maxWidth: COLUMN_PX * zoom, gap: 12 * zoom }]}>
      {children}
    </ScrollView>
  );
}

function Heading({ words, zoom }: { words: Words; zoom: number }): ReactNode {
  const text = textOf(words);
  return (
    <Text role="heading" aria-level={2} aria-live="polite" variant={text.length > 80 ? 'title' : 'display'} zoom={zoom}>
      {text}
    </Text>
  );
}

export function Rule({ zoom }: { zoom: number }): ReactNode {
  return <View style={{ width: 48 * zoom, height: 2 * zoom, backgroundColor: useColours().accent }} />;
}

/** Many words are set smaller, since a clicker cannot scroll. */
const variantFor = (text: string) => (text.length > 220 || text.split('\n').length > 5 ? 'body' : 'title');

export function TextSlide({ heading, text, zoom }: { heading: Words; text: Words; zoom: number }): ReactNode {
  const words = textOf(text);
  const variant = variantFor(words);
  return (
    <Page zoom={zoom}>
      <Heading words={heading} zoom={zoom} />
      <Rule zoom={zoom} />
      <View style={{ gap: (variant === 'title' ? 10 : 0) * zoom }}>
        {words.split('\n').map((line, index) => (
          <Text key={index} variant={variant} zoom={zoom}>
            {line}
          </Text>
        ))}
      </View>
    </Page>
  );
}

interface QuestionProps {
  question: Words;
  answer: Words;
  asking: boolean;
  zoom: number;
}

export function QuestionSlide({ question, answer, asking, zoom }: QuestionProps): ReactNode {
  const words = textOf(answer);
  return (
    <Page zoom={zoom}>
      <Heading words={question} zoom={zoom} />
      <Rule zoom={zoom} />
      {/* Room for a usual answer, so that the question stays where it is. */}
      <Text aria-live="polite" variant={variantFor(words)} zoom={zoom} style={{ minHeight: 110 * zoom }}>
        {asking ? '' : words}
      </Text>
    </Page>
  );
}

interface PatientProps {
  slide: PatientSlide;
  asking: boolean;
  paused: boolean;
  zoom: number;
}

/** The patient under a test. Their condition is named, and their findings are written, once the room has been asked. */
export function PatientSlideView({ slide, asking, paused, zoom }: PatientProps): ReactNode {
  const { t } = useTranslation();
  const lesions = useMemo(() => readLesions(slide.lesions), [slide.lesions]);
  const test = useMemo(() => testFor(slide.test, slide.side), [slide.test, slide.side]);
  const instruction = textOf(slide.instruction);
  const { landscape, heightPx, textScale } = useLayout();
  // Where large words would leave the face too little height, the slide scrolls.
  const fill = landscape && heightPx > 300 * textScale;
  const healthy = lesions.length === 0;
  const heading = asking ? instruction || t('lessons.whatIsWrong') : describeLesions(lesions);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.patient}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="title" centred zoom={zoom}>
        {heading}
      </Text>
      {!slide.ask && instruction ? (
        <Text centred zoom={zoom}>
          {instruction}
        </Text>
      ) : null}
      <View style={fill && styles.picture}>
        {/* The answer plays the test again from its start. */}
        <TestPlayer
          key={String(asking)}
          fill={fill}
          {...{ lesions, test, zoom, paused }}
          face={slide.face}
          findings={asking || healthy ? 'spoken' : true}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', alignSelf: 'center', justifyContent: 'center' },
  patient: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  picture: { flexGrow: 1 },
});
