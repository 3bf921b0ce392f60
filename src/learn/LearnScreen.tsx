import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { TOOLS } from '@/tools/entries';
import { useNavigator } from '@/ui/navigation';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { Column, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { RADIUS_PX } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { Face, FACE_ASPECT } from './face/Face';
import { LessonsSection } from './lessons/LessonsSection';
import { AT_REST } from './physiology/pose';
import { PracticeSection } from './practice/PracticeSection';

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const layout = useLayout();
  const twoColumns = layout.wide && !layout.largeText;
  const [picture, onLayout] = useMeasured();
  const pose = useSharedValue(AT_REST);
  const openPatient = () => navigator.navigate('patient');
  return (
    <Screen>
      <Header title={t('learn.name')} />
      <Column>
        <View style={twoColumns && styles.sideBySide}>
          {/* The row beside it does the same, and is the one that a screen reader or a keyboard reaches. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={openPatient}
            style={[styles.picture, twoColumns && styles.half]}
          >
            <View style={styles.fill} onLayout={onLayout}>
              {picture && <Face pose={pose} widthPx={picture.widthPx} />}
            </View>
          </Pressable>
          <View style={twoColumns && styles.half}>
            <Row prominent label={t('patient.name')} detail={t('patient.summary')} onPress={openPatient} />
            <Row
              prominent
              label={t('model.name')}
              detail={t('model.summary')}
              onPress={() => navigator.navigate('model')}
            />
            <Text variant="caption" tone="muted" style={styles.disclaimer}>
              {t('patient.illustration')}
            </Text>
          </View>
        </View>
        <Section title={t('learn.technique')}>
          <View style={styles.cards}>
            {TOOLS.map(({ id, Picture }) => (
              <View key={id} style={twoColumns ? styles.half : styles.whole}>
                <Row
                  prominent
                  label={t(`${id}.name`)}
                  leading={<Picture />}
                  onPress={() => navigator.navigate('guide', { tool: id })}
                />
              </View>
            ))}
          </View>
        </Section>
        <LessonsSection />
        <PracticeSection />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
  picture: { aspectRatio: FACE_ASPECT, borderRadius: RADIUS_PX, overflow: 'hidden' },
  disclaimer: { marginTop: 8 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  whole: { width: '100%' },
  half: { width: '48%' },
});
