import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraRefused } from '@/capture/CameraRefused';
import { Elapsed } from '@/capture/Elapsed';
import type { Recorder } from '@/capture/recorder';
import type { useCameraAccess } from '@/capture/useCameraAccess';
import type { Key } from '@/i18n/language';
import { Note } from '@/ui/Note';
import { Column } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { MARGIN_PX, themedStyles } from '@/ui/theme';

import { Cue } from './light/Cue';
import type { Lamp } from './light/source';
import type { Light } from './light/useLight';
import { Magnifier } from './Magnifier';
import type { ReflexPreset } from './preset';

interface Props {
  access: ReturnType<typeof useCameraAccess>;
  recorder: Recorder;
  lamp: Lamp;
  light: Light;
  type: ReflexPreset['type'];
}

/** The magnifier with the cue and any advice over it, or else why there is no camera. */
export function Viewfinder({ access, recorder, lamp, light, type }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const noStill = recorder.use(({ phase, camera }) => phase === 'recording' && !camera?.canTakeStill);
  const byTorch = lamp.source === 'torch';

  if (access.state === 'asking') return null;
  if (access.state !== 'granted') {
    return (
      <Column>
        <CameraRefused state={access.state} onRetry={access.ask} />
        <Note title={t('reflex.noTorch')} text={t('reflex.screenNotice')} />
      </Column>
    );
  }

  const advice: Key[] = [];
  if (lamp.screenOnly) advice.push('reflex.noTorch');
  if (!byTorch) advice.push('reflex.screenNotice');
  else advice.push(type === 'consensual' || type === 'alternating' ? 'reflex.watchDirectly' : 'reflex.aim');
  if (noStill) advice.push('estimate.whileRecording');

  return (
    <Magnifier recorder={recorder} torch={light.on && byTorch}>
      <View style={[StyleSheet.absoluteFill, styles.over]}>
        {light.programme?.kind !== 'sequence' && (
          <View style={styles.advice}>
            {advice.map((key) => (
              <Text key={key} variant="caption" centred>
                {t(key)}
              </Text>
            ))}
          </View>
        )}
        <View style={styles.elapsed}>
          <Elapsed recorder={recorder} />
        </View>
        {(byTorch || !light.programme) && <Cue cue={light.cue} />}
      </View>
    </Magnifier>
  );
}

const useStyles = themedStyles((colours) => ({
  over: { paddingBottom: 10, pointerEvents: 'none' },
  advice: { paddingHorizontal: MARGIN_PX, paddingVertical: 6, backgroundColor: `${colours.paper}CC` },
  elapsed: { flex: 1, alignItems: 'flex-end', paddingHorizontal: 8, paddingTop: 8 },
}));
