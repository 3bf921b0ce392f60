import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useNavigator, useParams } from '@/ui/navigation';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { Column, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { COLUMN_PX, RADIUS_PX } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { Face, FACE_ASPECT } from './face/Face';
import { LinkedLesson } from './lessons/LinkedLesson';
import { AT_REST } from './physiology/pose';

/** Each part's route, name and summary. */
const PARTS = [
  ['patient', 'learn.examine', 'patient.summary'],
  ['cases', 'learn.cases', 'learn.casesDetail'],
  ['signs', 'signs.name', 'signs.summary'],
  ['technique', 'learn.technique', 'learn.techniqueDetail'],
  ['lessons', 'lessons.title', 'learn.lessonsDetail'],
] as const;

const TWO_COLUMNS_PX = 920;

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { lesson } = useParams<'learn'>();
  const { wide, landscape, largeText } = useLayout();
  const beside = wide && landscape && !largeText;
  const [picture, onLayout] = useMeasured();
  const pose = useSharedValue(AT_REST);
  return (
    <Screen>
      <Header title={t('learn.name')} />
      <Column maxWidth={beside ? TWO_COLUMNS_PX : COLUMN_PX}>
        <View style={beside && styles.sideBySide}>
          {/* The first row does the same, and is the one that a screen reader or a keyboard reaches. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => navigator.navigate('patient')}
            style={[styles.picture, beside && styles.half]}
          >
            <View style={styles.fill} onLayout={onLayout}>
              {picture && <Face pose={pose} widthPx={picture.widthPx} />}
            </View>
          </Pressable>
          <View style={beside ? styles.rest : styles.under}>
            {PARTS.map(([route, name, summary]) => (
              <Row
                key={route}
                prominent
                label={t(name)}
                detail={t(summary)}
                onPress={() => navigator.navigate(route)}
              />
            ))}
          </View>
        </View>
        {lesson !== undefined && <LinkedLesson code={lesson} />}
        <Text variant="caption" tone="muted" style={styles.under}>
          {t('patient.illustration')}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  picture: { aspectRatio: FACE_ASPECT, borderRadius: RADIUS_PX, overflow: 'hidden' },
  half: { width: '42%' },
  rest: { flex: 1 },
  under: { marginTop: 8 },
});
