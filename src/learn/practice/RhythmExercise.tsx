import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useKeys } from '@/device/controls/useKeys';
import { useOnBackground } from '@/device/useOnBackground';
import { formatIn, SECONDS } from '@/i18n/units';
import { EYES } from '@/optics/eye';
import { createClock } from '@/time/clock';
import { useFrameSeconds } from '@/time/useFrameSeconds';
import { Direction } from '@/ui/Direction';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { SIDE_WORDS } from '../demonstrations/demo';
import { lightAt, litBy } from '../demonstrations/light';
import { Face, EyeLabels } from '../face/Face';
import type { Held } from '../face/paintFace';
import { HEALTHY } from '../physiology/lesions';
import { usePatient } from '../physiology/usePatient';
import { Exercise } from './Exercise';
import { adviceOn, type Attempt, type Dwell, DWELLS, dwellsOf, eyeAt, isOver, lightChanges, withSwing } from './rhythm';

/** Each stay of the light, under the eye that had it. */
function Dwells({ dwells }: { dwells: Dwell[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Direction ltr style={styles.eyes}>
      {EYES.map((eye) => (
        <View
          key={eye}
          role="group"
          aria-label={t(`model.eye.${SIDE_WORDS[eye]}`)}
          aria-live="polite"
          style={styles.eye}
        >
          <Text variant="label" centred>
            {t(`model.eye.${SIDE_WORDS[eye]}`)}
          </Text>
          {dwells
            .filter((dwell) => dwell.eye === eye)
            .map(({ seconds, pace }, index) => (
              <View key={index} style={styles.dwell}>
                {pace === 'good' && <Icon glyph={Check} size={16} />}
                <Text centred tone={pace === 'good' ? 'ink' : 'accent'} style={styles.words}>
                  {t(`practice.rhythm.pace.${pace}`, { time: formatIn(SECONDS, seconds) })}
                </Text>
              </View>
            ))}
        </View>
      ))}
    </Direction>
  );
}

export function RhythmExercise(): ReactNode {
  const { t } = useTranslation();
  const [clock] = useState(createClock);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const seconds = useFrameSeconds(clock);
  const changes = useMemo(() => (attempt ? lightChanges(attempt) : []), [attempt]);
  const inputsAt = useCallback(
    (atS: number) => {
      'worklet';
      return litBy(lightAt(changes, atS));
    },
    [changes],
  );
  const pose = usePatient(HEALTHY, inputsAt, seconds);
  const held = useDerivedValue<Held>(() => ({ torchX: lightAt(changes, seconds.get()).x }));

  function start() {
    clock.set(1, 0);
    setAttempt({ first: EYES[Math.floor(Math.random() * EYES.length)], swingsS: [] });
  }
  // A rhythm cannot be taken up again where it was left.
  useOnBackground(() => attempt && !isOver(attempt) && setAttempt(null));

  const nextDwell = (attempt?.swingsS.length ?? 0) + 1;
  const action =
    attempt && !isOver(attempt)
      ? {
          label: t(nextDwell === DWELLS ? 'reflex.cue.off' : `reflex.cue.swing.${eyeAt(attempt, nextDwell)}`),
          onPress: () => setAttempt(withSwing(attempt, clock.now())),
        }
      : { glyph: Play, label: t(attempt ? 'common.retry' : 'setUp.start'), onPress: start };
  useKeys({ ' ': action.onPress });

  const dwells = attempt ? dwellsOf(attempt) : [];
  const advice = attempt && isOver(attempt) ? adviceOn(dwells) : null;
  return (
    <Exercise
      title={t('practice.rhythm.name')}
      picture={(widthPx) => (
        <>
          <Face {...{ widthPx, pose, held }} />
          <EyeLabels widthPx={widthPx} />
        </>
      )}
      prompt={t('practice.rhythm.prompt')}
      feedback={
        advice && {
          good: advice === 'steady',
          title: t(`practice.rhythm.result.${advice}`),
          reasons: [t('practice.rhythm.rule')],
        }
      }
      action={action}
    >
      {attempt ? <Dwells dwells={dwells} /> : <Text tone="muted">{t('practice.rhythm.how')}</Text>}
    </Exercise>
  );
}

const styles = StyleSheet.create({
  eyes: { flexDirection: 'row', gap: 8 },
  eye: { flex: 1, gap: 2 },
  dwell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  words: { flexShrink: 1 },
});
