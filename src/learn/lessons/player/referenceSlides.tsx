// A sign and a technique card, cut down to what a room can read.
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Eye } from '@/optics/eye';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { type ConditionId, lesionsOf } from '../../physiology/conditions';
import type { Lesion } from '../../physiology/lesions';
import { TESTS } from '../../physiology/tellingTests';
import { Pathways } from '../../signs/Pathways';
import { wordsOfSign } from '../../signs/signs';
import { TestPlayer } from '../../signs/TestPlayer';
import { type CardId, isHandCard, nameOfCard } from '../../technique/cards';
import { Positioning } from '../../technique/Positioning';
import { Rule } from './slides';

const CARD_PARTS = ['say', 'watch', 'normal'] as const;
const HEALTHY: Lesion[] = [];

function useBeside(): boolean {
  const { landscape, largeText } = useLayout();
  return landscape && !largeText;
}

function Title({ text, zoom }: { text: string; zoom: number }): ReactNode {
  return (
    <>
      <Text role="heading" aria-level={2} aria-live="polite" variant="title" zoom={1.15 * zoom}>
        {text}
      </Text>
      <Rule zoom={zoom} />
    </>
  );
}

function LabelledText({ label, text, zoom }: { label: string; text: string; zoom: number }): ReactNode {
  return (
    <View>
      <Text role="heading" aria-level={3} variant="label" tone="muted" zoom={zoom}>
        {label}
      </Text>
      <Text zoom={zoom}>{text}</Text>
    </View>
  );
}

export function SignSlide({ condition, side, zoom }: { condition: ConditionId; side: Eye; zoom: number }): ReactNode {
  const beside = useBeside();
  const lesions = useMemo(() => lesionsOf(condition, side, 'complete'), [condition, side]);
  const { name, look, urgency, why } = wordsOfSign(condition);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, beside && styles.row, { gap: 20 * zoom }]}>
      <View style={[styles.words, beside && styles.half, { gap: 12 * zoom }]}>
        <Title text={name} zoom={zoom} />
        <Text zoom={zoom}>{look}</Text>
        <LabelledText label={urgency} text={why} zoom={zoom} />
      </View>
      <View style={beside && styles.diagram}>
        <Pathways {...{ lesions, zoom }} fill={beside} />
      </View>
    </ScrollView>
  );
}

export function CardSlide({ card, zoom, paused }: { card: CardId; zoom: number; paused: boolean }): ReactNode {
  const { t } = useTranslation();
  const beside = useBeside();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, beside && styles.row, { gap: 20 * zoom }]}>
      <View style={[styles.words, beside && styles.half, { gap: 12 * zoom }]}>
        <Title text={nameOfCard(card)} zoom={zoom} />
        <Text zoom={zoom}>{t(`card.${card}.purpose`)}</Text>
        {isHandCard(card) ? (
          <TestPlayer lesions={HEALTHY} test={TESTS[card]} fill={beside} {...{ zoom, paused }} />
        ) : (
          <Positioning tool={card} zoom={zoom} />
        )}
      </View>
      <View style={[styles.words, beside && styles.larger, { gap: 10 * zoom }]}>
        {CARD_PARTS.map((part) => (
          <LabelledText key={part} label={t(`card.${part}`)} text={t(`card.${card}.${part}`)} zoom={zoom} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  words: { justifyContent: 'center' },
  half: { flex: 1 },
  larger: { flex: 1.4 },
  diagram: { flex: 1.1, minHeight: 260 },
});
